import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useWords } from '@/components/core/Appearance';
import { Blank, Unread } from '@/components/feedback/Placeholders';
import { useParams } from '@/components/layout/useParams';
import { Screen } from '@/components/layout/Screen';
import { useStored } from '@/hooks/useStored';
import { core } from '@/services/core/live';
import { readItems } from '@/services/items/reading';
import { Composer } from '../components/Composer';

export function FollowUpScreen(): ReactElement {
  const { t } = useWords();
  const { id } = useParams<'FollowUp'>();
  const query = useStored(['follow-up', id], () => readItems(core, [id]));
  const item = query.data?.[0];
  if (item) return <Composer key={id} item={item} />;
  return (
    <Screen kind="form" title={t('followUp.title')}>
      {query.data ? <Blank glyph={Trash} title={t('followUp.gone')} /> : <Unread query={query} />}
    </Screen>
  );
}

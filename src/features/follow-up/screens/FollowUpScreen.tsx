import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useWords } from '@/components/Appearance';
import { Blank, ReadFailure, Waiting } from '@/components/Placeholders';
import { useParams } from '@/components/routes';
import { Screen } from '@/components/Screen';
import { useStored } from '@/hooks/useStored';
import { core } from '@/services/core/live';
import { readItems } from '@/services/items/reading';
import { Composer } from '../components/Composer';

export function FollowUpScreen(): ReactElement {
  const { t } = useWords();
  const { id } = useParams<'FollowUp'>();
  const { data, isError, refetch } = useStored(['follow-up', id], () => readItems(core, [id]));
  return (
    <Screen kind="form" title={t('followUp.title')}>
      {!data && (isError ? <ReadFailure onRetry={refetch} /> : <Waiting />)}
      {data && (data[0] ? <Composer key={id} item={data[0]} /> : <Blank glyph={Trash} title={t('followUp.gone')} />)}
    </Screen>
  );
}

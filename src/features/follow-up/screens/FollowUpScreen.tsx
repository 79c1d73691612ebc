import type { ReactElement } from 'react';
import { useWords } from '@/components/core/Appearance';
import { useParams } from '@/components/layout/useParams';
import { StoredComposer } from '../components/StoredComposer';

export function FollowUpScreen(): ReactElement {
  const { t } = useWords();
  const { id } = useParams<'FollowUp'>();
  return <StoredComposer path={`follow-up/${encodeURIComponent(id)}`} itemIds={[id]} blank={t('followUp.gone')} />;
}

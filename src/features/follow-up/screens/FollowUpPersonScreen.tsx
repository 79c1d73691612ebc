import type { ReactElement } from 'react';
import { useWords } from '@/components/core/Appearance';
import { useParams } from '@/components/layout/useParams';
import { idsOf } from '@/domain/common/collections';
import { useCore } from '@/hooks/useCore';
import { StoredComposer } from '../components/StoredComposer';

/** Nobody reads a longer list in one message. Ledger order keeps the late and the soonest. */
const MOST_PROMISES = 30;

export function FollowUpPersonScreen(): ReactElement {
  const { t } = useWords();
  const { id } = useParams<'FollowUpPerson'>();
  const open = useCore((state) => state.open).filter(({ personId }) => personId === id);
  return (
    <StoredComposer
      path={`person/${encodeURIComponent(id)}/follow-up`}
      itemIds={idsOf(open.slice(0, MOST_PROMISES))}
      blank={t('followUp.nothingOpen')}
    />
  );
}

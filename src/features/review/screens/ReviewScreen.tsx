import type { ComponentProps, ReactElement } from 'react';
import { useWords } from '@/components/core/Appearance';
import { GroupedList } from '@/components/lists/GroupedList';
import { ReadFailure } from '@/components/feedback/Placeholders';
import { Screen } from '@/components/layout/Screen';
import type { Wait } from '@/domain/today/waits';
import { PastRow } from '@/features/item';
import { ProGate } from '@/features/pro';
import { useCore } from '@/hooks/useCore';
import { plainDue } from '@/i18n/wording/dates';
import { movedText } from '@/i18n/wording/item';
import { countedTitle } from '@/i18n/wording/punctuation';
import { WaitRow } from '../components/WaitRow';
import { WeekSummary } from '../components/WeekSummary';
import { useReview } from '../hooks/useReview';

function Review(): ReactElement {
  const words = useWords();
  const { t } = words;
  const model = useReview();
  const today = useCore((state) => state.today);
  const { mostPostponed = [], slipped = [], waits = [] } = model.review ?? {};
  // Each row tells of the week under review, not of where its promise stands today.
  const postponed = mostPostponed.map(({ item, times }) => ({ id: item.id, item, remark: movedText(words, times) }));
  const slips = slipped.map(({ id, item, dueAt }) => ({
    id,
    item,
    remark: dueAt ? t('review.wasDue', { day: plainDue(words, dueAt, today) }) : undefined,
  }));
  return (
    <Screen title={t('review.title')} scrolls={false}>
      {model.failed ? (
        <ReadFailure onRetry={model.retry} />
      ) : (
        <GroupedList<{ id: string } & (Wait | ComponentProps<typeof PastRow>)>
          header={<WeekSummary {...model} />}
          groups={[
            { title: t('review.mostPostponed'), rows: postponed },
            { title: t('review.longestWaits'), rows: waits.map((wait) => ({ ...wait, id: wait.personId })) },
            {
              title: countedTitle(words, t('review.slipped'), slipped.length),
              rows: slips,
            },
          ]}
          renderRow={(row) =>
            'days' in row ? <WaitRow wait={row} /> : <PastRow item={row.item} remark={row.remark} />
          }
        />
      )}
    </Screen>
  );
}

export function ReviewScreen(): ReactElement {
  return (
    <ProGate title={useWords().t('review.title')}>
      <Review />
    </ProGate>
  );
}

import type { ReactElement } from 'react';
import { useWords } from '@/components/core/Appearance';
import { GroupedList } from '@/components/lists/GroupedList';
import { ReadFailure } from '@/components/feedback/Placeholders';
import { Screen } from '@/components/layout/Screen';
import type { Item } from '@/domain/records/types';
import type { Wait } from '@/domain/today/waits';
import { ItemRow } from '@/features/item';
import { ProGate } from '@/features/pro';
import { countedTitle } from '@/i18n/wording/punctuation';
import { WaitRow } from '../components/WaitRow';
import { WeekSummary } from '../components/WeekSummary';
import { useReview } from '../hooks/useReview';

function Review(): ReactElement {
  const words = useWords();
  const { t } = words;
  const model = useReview();
  const { mostPostponed = [], slipped = [] } = model.review ?? {};
  const waits = model.review ? model.review.waits.map((wait) => ({ ...wait, id: wait.personId })) : [];
  return (
    <Screen title={t('review.title')} scrolls={false}>
      {model.failed ? (
        <ReadFailure onRetry={model.retry} />
      ) : (
        <GroupedList<Item | (Wait & { id: string })>
          header={<WeekSummary {...model} />}
          groups={[
            { title: t('review.mostPostponed'), rows: mostPostponed.map(({ item }) => item) },
            { title: t('review.longestWaits'), rows: waits },
            {
              title: countedTitle(words, t('review.slipped'), slipped.length),
              rows: slipped.flatMap(({ item }) => item ?? []),
            },
          ]}
          renderRow={(row) => ('days' in row ? <WaitRow wait={row} /> : <ItemRow item={row} />)}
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

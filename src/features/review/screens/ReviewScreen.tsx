import type { ReactElement } from 'react';
import { useWords } from '@/components/Appearance';
import { GroupedList } from '@/components/GroupedList';
import { ReadFailure } from '@/components/Placeholders';
import { Screen } from '@/components/Screen';
import type { Item } from '@/domain/records';
import type { Wait } from '@/domain/waits';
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
  const waits = model.review ? model.waits.map((wait) => ({ ...wait, id: wait.personId })) : [];
  return (
    <Screen title={t('review.title')} scrolls={false}>
      {model.failed ? (
        <ReadFailure onRetry={model.retry} />
      ) : (
        <GroupedList<Item | (Wait & { id: string })>
          header={<WeekSummary {...model} />}
          groups={[
            { title: t('review.mostPostponed'), rows: mostPostponed },
            { title: t('review.longestWaits'), rows: waits },
            { title: countedTitle(words, t('review.slipped'), slipped.length), rows: slipped },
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

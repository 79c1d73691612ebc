import type { ReactElement } from 'react';
import { useWords } from '@/components/core/Appearance';
import { Card } from '@/components/core/Card';
import { Figures } from '@/components/charts/Figures';
import { Stepper } from '@/components/forms/Stepper';
import { Text } from '@/components/core/Text';
import { addDays } from '@/domain/time/days';
import { percentText } from '@/i18n/wording/people';
import type { ReviewModel } from '../hooks/useReview';
import { WeekBars } from './WeekBars';

const UNREAD = '…';

export function WeekSummary({ weeks, counts, chosen, firstDay, review, choose }: ReviewModel): ReactElement {
  const words = useWords();
  const { t, date, digits } = words;
  const isLatest = chosen === weeks.length - 1;
  return (
    <>
      <Card>
        <Stepper
          title={
            isLatest
              ? t('review.thisWeek')
              : t('review.range', { first: date(firstDay), last: date(addDays(firstDay, 6)) })
          }
          previous={{ label: t('review.earlier'), disabled: chosen === 0, onPress: () => choose(chosen - 1) }}
          next={{ label: t('review.later'), disabled: isLatest, onPress: () => choose(chosen + 1) }}
        />
        <Figures
          figures={[
            { label: t('people.closed'), value: review ? digits(review.closed) : UNREAD, tone: 'accent' },
            { label: t('people.onTime'), value: review ? percentText(words, review.onTimePercent) : UNREAD },
            {
              label: t('review.slipped'),
              value: review ? digits(review.slipped.length) : UNREAD,
              tone: review?.slipped.length ? 'late' : 'text',
            },
          ]}
        />
      </Card>
      {counts && (
        <Card>
          <Text variant="label" tone="muted">
            {t('review.chart')}
          </Text>
          <WeekBars weeks={weeks} counts={counts} chosen={chosen} />
        </Card>
      )}
    </>
  );
}

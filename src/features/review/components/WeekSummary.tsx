import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWords } from '@/components/Appearance';
import { Card } from '@/components/Card';
import { Figures } from '@/components/Figures';
import { RoundButton } from '@/components/RoundButton';
import { Text } from '@/components/Text';
import { addDays } from '@/domain/days';
import { percentText } from '@/i18n/wording/people';
import { space } from '@/theme/metrics';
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
        <View style={styles.picker}>
          <RoundButton
            label={t('review.earlier')}
            glyph={ChevronLeft}
            directional
            disabled={chosen === 0}
            onPress={() => choose(chosen - 1)}
          />
          <Text variant="heading" centered aria-live="polite" style={styles.week}>
            {isLatest
              ? t('review.thisWeek')
              : t('review.range', { first: date(firstDay), last: date(addDays(firstDay, 6)) })}
          </Text>
          <RoundButton
            label={t('review.later')}
            glyph={ChevronRight}
            directional
            disabled={isLatest}
            onPress={() => choose(chosen + 1)}
          />
        </View>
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

const styles = StyleSheet.create({
  picker: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  week: { flex: 1 },
});

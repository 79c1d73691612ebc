import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { useColors, useWords } from '@/components/core/Appearance';
import { Text } from '@/components/core/Text';
import type { Day } from '@/domain/time/days';
import { space } from '@/theme/metrics';

const WIDTH = 22;
const TALLEST = 96;
const SHORTEST = 4;

interface Props {
  weeks: Day[];
  counts: number[];
  chosen: number;
}

export function WeekBars({ weeks, counts, chosen }: Props): ReactElement {
  const { t, date, digits, list, month } = useWords();
  const colors = useColors();
  const most = Math.max(1, ...counts);
  const bars = weeks.map((day, index) => ({ day, closed: counts[index] ?? 0, isChosen: index === chosen }));
  const spoken = list(bars.map(({ day, closed }) => t('review.bar', { day: date(day), closed })));
  return (
    <View accessible role="img" aria-label={spoken} style={styles.chart}>
      {bars.map(({ day, closed, isChosen }, index) => {
        const height = Math.max(SHORTEST, (TALLEST * closed) / most);
        const startsMonth = day.slice(0, 7) !== weeks[index - 1]?.slice(0, 7);
        const label = { variant: 'tab', tone: isChosen ? 'accent' : 'muted', centered: true } as const;
        return (
          <View key={day} style={styles.week}>
            <Text {...label}>{digits(closed)}</Text>
            <Svg width={WIDTH} height={height}>
              <Rect
                width={WIDTH}
                height={height}
                rx={Math.min(7, height / 2)}
                fill={colors.accent}
                opacity={isChosen ? 1 : 0.35}
              />
            </Svg>
            <Text {...label}>{digits(Number(day.slice(8)))}</Text>
            <Text {...label} numberOfLines={1} style={styles.month}>
              {startsMonth ? month(Number(day.slice(5, 7)), 'short') : '\u00a0'}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', alignItems: 'flex-end' },
  week: { flex: 1, alignItems: 'center', gap: space.xs },
  month: { minWidth: 48, marginTop: -space.sm },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { useWords } from '@/components/core/Appearance';
import { Arc } from '@/components/charts/Arc';
import { Text } from '@/components/core/Text';
import { weekdayOf, type Day } from '@/domain/time/days';
import type { DayRing } from '@/domain/today/dayView';
import { ringShare } from '@/domain/today/rings';

const SIDE = 24;
const WIDTH = 4.5;

function MiniRing({ day, share, isToday }: { day: Day; share: number; isToday: boolean }): ReactElement {
  return (
    <View style={styles.day}>
      <Svg width={SIDE} height={SIDE}>
        <Arc centre={SIDE / 2} radius={(SIDE - WIDTH) / 2} width={WIDTH} hue="accent" share={share} />
      </Svg>
      <Text variant="tab" tone={isToday ? 'accent' : 'muted'} centered>
        {useWords().weekday(weekdayOf(day), 'letter')}
      </Text>
    </View>
  );
}

export function WeekStrip({ days, today }: { days: DayRing[]; today: Day }): ReactElement {
  const { t, weekday, list } = useWords();
  const spoken = days.map(({ day, done, total }) => `${weekday(weekdayOf(day))} ${t('today.share', { done, total })}`);
  return (
    <View accessible role="img" aria-label={t('today.pastWeek', { days: list(spoken) })} style={styles.strip}>
      {days.map((ring) => (
        <MiniRing key={ring.day} day={ring.day} share={ringShare(ring)} isToday={ring.day === today} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', justifyContent: 'space-between', paddingHorizontal: 2 },
  day: { alignItems: 'center', gap: 2 },
});

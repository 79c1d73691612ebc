import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { Arc } from '@/components/charts/Arc';
import { useWords } from '@/components/core/Appearance';
import { Text } from '@/components/core/Text';
import { Touchable } from '@/components/core/Touchable';
import { weekdayOf, type Day } from '@/domain/time/days';
import { ringShare, type Ring } from '@/domain/today/rings';
import { readPastRings, rewritesThePast } from '@/services/history/pastRings';
import { space } from '@/theme/metrics';
import { useReread } from '../hooks/useReread';
import { Section } from './Section';

const SIDE = 28;
const WIDTH = 5;

/** A day that is over and missed something has a red track, so that it cannot pass for an empty one. */
function DayButton({ day, done, total, isToday }: Ring & { day: Day; isToday?: boolean }): ReactElement {
  const { t, weekday } = useWords();
  const navigation = useNavigation();
  const missed = !isToday && done < total;
  return (
    <Touchable
      label={t('today.daySpoken', { day: weekday(weekdayOf(day)), done, total })}
      onPress={() => navigation.navigate('Day', { day })}
      style={styles.day}
    >
      <Svg aria-hidden width={SIDE} height={SIDE}>
        <Arc
          centre={SIDE / 2}
          radius={(SIDE - WIDTH) / 2}
          width={WIDTH}
          hue="accent"
          track={missed ? 'late' : 'accent'}
          share={ringShare({ done, total })}
        />
      </Svg>
      <Text variant="tab" tone={isToday ? 'accent' : missed ? 'late' : 'muted'} centered>
        {weekday(weekdayOf(day), 'letter')}
      </Text>
    </Touchable>
  );
}

/** The last six days as they ended, and today so far. */
export function WeekStrip({ today, done, total }: Ring & { today: Day }): ReactElement | null {
  const { t } = useWords();
  const past = useReread(readPastRings, rewritesThePast);
  if (!past || !(total || past.some((ring) => ring.total))) return null;
  return (
    <Section title={t('today.pastWeek')}>
      <View style={styles.strip}>
        {past.map((ring) => (
          <DayButton key={ring.day} {...ring} />
        ))}
        <DayButton day={today} done={done} total={total} isToday />
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row' },
  day: { flex: 1, minWidth: 0, alignItems: 'center', gap: 2, paddingTop: space.md, paddingBottom: space.sm },
});

import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { useLargeText, useNarrow, useWords } from '@/components/core/Appearance';
import { Card } from '@/components/core/Card';
import { RING_NAMES } from '@/domain/today/rings';
import { radius, space } from '@/theme/metrics';
import type { TodayModel } from '../hooks/useToday';
import { BriefOpening } from './BriefOpening';
import { RingLabel } from './RingLabel';
import { RingStack } from './RingStack';
import { WeekStrip } from './WeekStrip';

/** From here the card's own column has room for larger rings. */
const ROOMY_FROM = 1000;

export function RingsCard({ model }: { model: TodayModel }): ReactElement {
  const { t } = useWords();
  const { today, rings, moved, mood, pastWeek } = model;
  const stacked = useLargeText();
  const narrow = useNarrow() && !stacked;
  const fullSize = useWindowDimensions().width >= ROOMY_FROM ? 208 : 148;
  return (
    <Card style={styles.card}>
      <View style={[styles.top, !stacked && styles.across, narrow && styles.tight]}>
        <RingStack key={today} rings={rings} size={narrow ? 112 : fullSize} finished={mood === 'finished'} />
        <View style={stacked ? styles.whole : styles.fill}>
          {RING_NAMES.map((name) => (
            <RingLabel
              key={name}
              name={name}
              {...rings[name]}
              note={name === 'dueToday' && moved ? t('today.moved', { count: moved }) : undefined}
            />
          ))}
        </View>
      </View>
      <BriefOpening model={model} />
      <Divider style={styles.line} />
      <WeekStrip days={pastWeek} today={today} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: space.lg + 2, paddingBottom: space.md, borderRadius: radius.headline },
  top: { alignItems: 'center', columnGap: space.xl, rowGap: space.md },
  across: { flexDirection: 'row' },
  tight: { columnGap: space.md },
  fill: { flex: 1 },
  whole: { alignSelf: 'stretch' },
  line: { height: 1 },
});

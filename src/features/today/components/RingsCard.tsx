import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useLargeText, useNarrow } from '@/components/core/Appearance';
import { Card } from '@/components/core/Card';
import type { Ending } from '@/domain/today/briefing';
import { hasProgress, RING_NAMES, type Rings } from '@/domain/today/rings';
import { radius, space } from '@/theme/metrics';
import { Brief } from './Brief';
import { RingLabel } from './RingLabel';
import { RingStack } from './RingStack';

/** From here the card's own column has room for larger rings. */
const ROOMY_FROM = 1000;
const SIZES = { tiny: 40, small: 52, narrow: 112, full: 132, roomy: 208 };

interface Props {
  rings: Rings;
  ending: Ending | null;
  /** Other cards stand between this one and the promises. */
  crowded: boolean;
}

/** The rings stay small until they have something to show. */
export function RingsCard({ rings, ending, crowded }: Props): ReactElement {
  const largeText = useLargeText();
  const narrow = useNarrow();
  const roomy = useWindowDimensions().width >= ROOMY_FROM;
  const small = crowded || !hasProgress(rings);
  const stacked = largeText && !small;
  const size = small ? (narrow ? 'tiny' : 'small') : narrow ? 'narrow' : roomy ? 'roomy' : 'full';
  return (
    <Card style={styles.card}>
      <View style={[styles.top, !stacked && styles.across, narrow ? styles.tight : !small && styles.loose]}>
        <RingStack rings={rings} size={SIZES[size]} finished={ending === 'finished'} />
        <View style={[stacked ? styles.whole : styles.fill, small && styles.labelsAcross]}>
          {RING_NAMES.map((name) => (
            <RingLabel key={name} name={name} done={rings[name].done} total={rings[name].total} small={small} />
          ))}
        </View>
      </View>
      <Brief ending={ending} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: space.md, paddingBottom: space.xs, gap: space.md - 2, borderRadius: radius.card },
  top: { alignItems: 'center', gap: space.lg },
  across: { flexDirection: 'row' },
  tight: { columnGap: space.md },
  loose: { columnGap: space.xl },
  fill: { flex: 1 },
  whole: { alignSelf: 'stretch' },
  labelsAcross: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
});

import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { Animated, StyleSheet } from 'react-native';
import { useColors } from '@/components/core/Appearance';
import { ringsClosedSince, type RingName, type Rings } from '@/domain/today/rings';
import { feelSuccess } from '@/platform/haptics';
import { RING_HUES } from '@/theme/colors';
import { glide } from '../glide';

const SPARKS = 14;
const BURST_MS = 1100;

function Burst({ closed, reach }: { closed: RingName[]; reach: number }): ReactElement[] {
  const colors = useColors();
  const navigation = useNavigation();
  const [progress] = useState(() => new Animated.Value(0));
  useEffect(() => {
    if (!navigation.isFocused()) return;
    feelSuccess();
    progress.setValue(0);
    void glide(progress, 1, BURST_MS);
  }, [closed, navigation, progress]);

  const opacity = progress.interpolate({ inputRange: [0, 0.4, 0.95, 1], outputRange: [0, 1, 1, 0] });
  return Array.from({ length: SPARKS }, (_, index) => {
    const distance = progress.interpolate({
      inputRange: [0, 1],
      outputRange: [reach, reach + (index % 2 ? 8 : 14)],
    });
    const backgroundColor = colors[RING_HUES[closed[index % closed.length] ?? 'dueToday']];
    const transform = [{ rotate: `${(360 * index) / SPARKS}deg` }, { translateY: distance }];
    return <Animated.View key={index} testID="spark" style={[styles.spark, { opacity, backgroundColor, transform }]} />;
  });
}

/** Sparks in the colours of the rings that just closed. */
export function Celebration({ rings, reach }: { rings: Rings; reach: number }): ReactElement | null {
  const [seen, setSeen] = useState<{ rings: Rings; closed: RingName[] | null }>({ rings, closed: null });
  if (seen.rings !== rings) {
    const closed = ringsClosedSince(seen.rings, rings);
    setSeen({ rings, closed: closed.length ? closed : seen.closed });
  }
  return seen.closed && <Burst closed={seen.closed} reach={reach} />;
}

const styles = StyleSheet.create({ spark: { position: 'absolute', width: 4, height: 8, borderRadius: 2 } });

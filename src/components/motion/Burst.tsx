import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

const SPARKS = 16;
/** It waits for the ring's two ends to meet. */
const WAIT_MS = 300;
const FLIGHT = { duration: 800, easing: Easing.out(Easing.quad) };

/** Sparks that fly once from a circle of radius `reach`. With less motion asked for, they never show. */
export function Burst({ colors, reach }: { colors: string[]; reach: number }): ReactElement {
  const progress = useSharedValue(0);
  useEffect(() => progress.set(withDelay(WAIT_MS, withTiming(1, FLIGHT))), [progress]);
  const flying = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.15, 0.75, 1], [0, 1, 1, 0]),
    transform: [{ scale: 0.95 + 0.2 * progress.get() }, { rotate: `${12 * progress.get()}deg` }],
  }));
  return (
    <Animated.View testID="sparks" style={[StyleSheet.absoluteFill, styles.centred, flying]}>
      {Array.from({ length: SPARKS }, (_, index) => {
        const transform = [{ rotate: `${(360 * index) / SPARKS}deg` }, { translateY: reach + (index % 2 ? 1 : 6) }];
        return (
          <View key={index} style={[styles.spark, { backgroundColor: colors[index % colors.length], transform }]} />
        );
      })}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  centred: { alignItems: 'center', justifyContent: 'center' },
  spark: { position: 'absolute', width: 4, height: 8, borderRadius: 2 },
});

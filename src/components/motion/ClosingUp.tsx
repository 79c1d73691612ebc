import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { CLOSE_UP_MS, TICK_SHOWN_MS } from '@/theme/metrics';

/** Holds its content for a moment, then fades it and gives up its room. */
export function ClosingUp({ children }: { children: ReactNode }): ReactElement {
  const still = useReducedMotion();
  const height = useSharedValue(0);
  const gone = useSharedValue(0);
  const shrinking = useAnimatedStyle(() => ({ opacity: 1 - gone.get(), marginBottom: -height.get() * gone.get() }));
  return (
    <View style={styles.frame}>
      <Animated.View
        style={shrinking}
        onLayout={({ nativeEvent }) => {
          if (still || height.get()) return;
          height.set(nativeEvent.layout.height);
          gone.set(withDelay(TICK_SHOWN_MS, withTiming(1, { duration: CLOSE_UP_MS })));
        }}
      >
        {children}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden' } });

import { useEffect, useState } from 'react';
import { Animated } from 'react-native';
import { glide } from '../glide';

const FILL_MS = 450;

/** Starts at `target`, and eases to each new one. */
export function useEased(target: number): number {
  const [shown, setShown] = useState(target);
  const [value] = useState(() => new Animated.Value(target));
  useEffect(() => {
    const listener = value.addListener((frame) => setShown(frame.value));
    return () => value.removeListener(listener);
  }, [value]);
  useEffect(() => void glide(value, target, FILL_MS), [value, target]);
  return shown;
}

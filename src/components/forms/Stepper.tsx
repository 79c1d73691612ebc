import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/theme/metrics';
import { RoundButton } from '../core/RoundButton';
import { Text } from '../core/Text';

interface Step {
  label: string;
  onPress: () => void;
  disabled?: boolean;
}

/** Names a period, between buttons that lead to the one before and the one after. */
export function Stepper({ title, previous, next }: { title: string; previous: Step; next: Step }): ReactElement {
  return (
    <View style={styles.stepper}>
      <RoundButton {...previous} glyph={ChevronLeft} directional repeats />
      <Text variant="heading" centered aria-live="polite" style={styles.title}>
        {title}
      </Text>
      <RoundButton {...next} glyph={ChevronRight} directional repeats />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  title: { flex: 1 },
});

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chips } from '@/components/core/Chip';
import { Text } from '@/components/core/Text';
import { space } from '@/theme/metrics';

interface Props {
  message?: string;
  /** The app is unsure, and the user should look. */
  warns?: boolean;
  /** It stands under a field, on the field's card. */
  inset?: boolean;
  /** Chips. */
  children?: ReactNode;
}

/** A remark on the reading, with the answers that one tap gives. */
export function Prompt({ message, warns, inset, children }: Props): ReactElement {
  return (
    <View style={inset ? styles.inset : styles.plain}>
      {!!message && (
        <Text variant="caption" tone={warns ? 'warning' : 'muted'}>
          {message}
        </Text>
      )}
      <Chips>{children}</Chips>
    </View>
  );
}

const styles = StyleSheet.create({
  plain: { paddingHorizontal: space.xs },
  inset: { paddingHorizontal: space.lg, paddingBottom: space.xs },
});

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLargeText } from '@/components/core/Appearance';
import { BareInput, type InputProps } from '@/components/forms/Field';
import { Icon, type Glyph } from '@/components/core/Icon';
import { Text } from '@/components/core/Text';
import { space } from '@/theme/metrics';

interface Props {
  glyph: Glyph;
  name: string;
  /** What it holds cannot be saved. */
  faulty?: boolean;
  children: ReactNode;
}

/** One field of a draft: an icon, its name, and its control. */
export function DraftLine({ glyph, name, faulty, children }: Props): ReactElement {
  const largeText = useLargeText();
  const tone = faulty ? 'late' : 'muted';
  return (
    <View style={[styles.line, largeText ? styles.stacked : styles.across]}>
      {!largeText && <Icon glyph={glyph} tone={tone} />}
      <View style={largeText ? styles.whole : styles.fill}>
        <Text variant="caption" tone={tone}>
          {name}
        </Text>
        {children}
      </View>
    </View>
  );
}

/** It reaches up over the line's name, so that a tap there also starts typing. */
export const DraftInput = (props: InputProps): ReactElement => (
  <BareInput variant="strong" {...props} style={styles.input} />
);

const styles = StyleSheet.create({
  line: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  across: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  stacked: { alignItems: 'flex-start' },
  fill: { flex: 1 },
  whole: { alignSelf: 'stretch' },
  input: { marginTop: -space.xl, paddingTop: space.xl },
});

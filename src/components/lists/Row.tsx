import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';
import { DARK, type Tone } from '@/theme/colors';
import { space } from '@/theme/metrics';
import { useColors, useLargeText, useWords } from '../core/Appearance';
import { Icon, type Glyph } from '../core/Icon';
import { Text } from '../core/Text';
import { Touchable } from '../core/Touchable';

interface Props {
  title: string;
  /** The title is the user's own text. */
  typed?: boolean;
  hint?: string;
  tone?: Tone;
  glyph?: Glyph;
  /** In place of a glyph, such as an `Avatar`. */
  leading?: ReactNode;
  /** The current setting, shown at the end. */
  value?: string;
  /** A control or tag of its own at the end, outside the row's pressable part. */
  trailing?: ReactNode;
  /** It is small enough to stay at the end beside large text. */
  slimTrailing?: boolean;
  onPress?: () => void;
}

function RowContent({ title, typed, hint, tone, glyph, leading, value }: Props): ReactElement {
  const largeText = useLargeText();
  const shownValue = value !== undefined && (
    <Text tone="muted" style={!largeText && styles.value}>
      {value}
    </Text>
  );
  return (
    <>
      {leading ?? (glyph && !largeText && <Icon glyph={glyph} tone={tone} />)}
      <View style={styles.words}>
        <Text variant="strong" tone={tone} typed={typed}>
          {title}
        </Text>
        {!!hint && (
          <Text variant="caption" tone="muted">
            {hint}
          </Text>
        )}
        {largeText && shownValue}
      </View>
      {!largeText && shownValue}
    </>
  );
}

export function Row(props: Props): ReactElement {
  const { title, hint, value, trailing, slimTrailing, onPress } = props;
  const { t } = useWords();
  const stacked = useLargeText() && !slimTrailing;
  return (
    <View style={!stacked && styles.line}>
      {onPress ? (
        <Touchable
          label={[title, value, hint].filter(Boolean).join(t('common.comma'))}
          onPress={onPress}
          style={styles.row}
        >
          <RowContent {...props} />
          {!trailing && <Icon glyph={ChevronRight} size={18} directional />}
        </Touchable>
      ) : (
        <View style={styles.row}>
          <RowContent {...props} />
        </View>
      )}
      {!!trailing && <View style={stacked ? styles.below : styles.trailing}>{trailing}</View>}
    </View>
  );
}

interface SwitchProps extends Pick<Props, 'title' | 'hint' | 'glyph'> {
  on: boolean;
  onChange: (on: boolean) => void;
  disabled?: boolean;
}

export function SwitchRow({ on, onChange, disabled, ...content }: SwitchProps): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.line, styles.switchLine]}>
      {/* A tap on the words flips it too. Screen readers use the switch itself. */}
      <Pressable accessible={false} tabIndex={-1} onPress={() => disabled || onChange(!on)} style={styles.row}>
        <RowContent {...content} />
      </Pressable>
      <Switch
        aria-label={content.title}
        value={on}
        onValueChange={onChange}
        disabled={disabled}
        color={colors.accent}
        theme={{ dark: colors === DARK }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center' },
  switchLine: { paddingEnd: space.lg },
  row: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  words: { flex: 1 },
  value: { maxWidth: '45%' },
  trailing: { paddingEnd: space.md },
  below: { alignItems: 'flex-start', paddingHorizontal: space.lg, paddingBottom: space.sm },
});

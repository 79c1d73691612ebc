import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { Hue } from '@/theme/colors';
import { BUSY_AFTER_MS, radius, space } from '@/theme/metrics';
import { useColors, useWords } from '../core/Appearance';
import { Button } from '../core/Button';
import { Icon, type Glyph } from '../core/Icon';
import { Text } from '../core/Text';

interface Props {
  glyph: Glyph;
  title: string;
  hint?: string;
  hue?: Hue;
  /** What to do next. */
  children?: ReactNode;
}

/** Stands where content would be. */
export function Blank({ glyph, title, hint, hue = 'accent', children }: Props): ReactElement {
  return (
    <View style={styles.blank}>
      <View style={[styles.disc, { backgroundColor: useColors()[`${hue}Soft`] }]}>
        <Icon glyph={glyph} size={30} tone={hue} />
      </View>
      <Text variant="heading" centered>
        {title}
      </Text>
      {!!hint && (
        <Text tone="muted" centered>
          {hint}
        </Text>
      )}
      {children}
    </View>
  );
}

/** The system's spinner, since Paper's turns in JavaScript and holds up the very read that it waits for. */
export function Waiting(): ReactElement | null {
  const { t } = useWords();
  const { accent } = useColors();
  const [isSlow, setSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSlow(true), BUSY_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);
  return isSlow ? <ActivityIndicator aria-label={t('common.loading')} color={accent} style={styles.blank} /> : null;
}

/** A failed read must never look like an empty list. */
export function ReadFailure({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useWords();
  return (
    <Blank glyph={TriangleAlert} hue="late" title={t('common.readFailed')}>
      <Button look="soft" label={t('common.tryAgain')} onPress={onRetry} />
    </Blank>
  );
}

/** Stands for what a query has yet to read. */
export const Unread = ({ query }: { query: { isError: boolean; refetch: () => unknown } }): ReactElement =>
  query.isError ? <ReadFailure onRetry={() => void query.refetch()} /> : <Waiting />;

const styles = StyleSheet.create({
  blank: { alignItems: 'center', gap: space.md, paddingHorizontal: space.lg, paddingVertical: 48 },
  disc: { padding: 20, borderRadius: radius.pill },
});

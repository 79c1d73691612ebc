import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Divider } from 'react-native-paper';
import type { Tone } from '@/theme/colors';
import { radius, space } from '@/theme/metrics';
import { useColors } from './Appearance';
import { Text } from './Text';

interface Props {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A padded surface. */
export function Card({ children, style }: Props): ReactElement {
  return <View style={[styles.card, { backgroundColor: useColors().card }, style]}>{children}</View>;
}

/** A few rows on one surface, with lines between them. Long lists use `ListCell` in a `FlashList`. */
export function RowGroup({ children, style }: Props): ReactElement {
  return (
    <View style={[styles.cell, styles.first, styles.last, { backgroundColor: useColors().card }, style]}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={isValidElement(row) ? row.key : index}>
          {index > 0 && <Divider style={styles.line} />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

/** One row's share of a `RowGroup`'s look. */
export function ListCell({
  first,
  last,
  children,
}: {
  first: boolean;
  last: boolean;
  children: ReactNode;
}): ReactElement {
  return (
    <View style={[styles.cell, first && styles.first, last && styles.last, { backgroundColor: useColors().card }]}>
      {!first && <Divider style={styles.line} />}
      {children}
    </View>
  );
}

/** The heading over a card. */
export function SectionTitle({ tone, children }: { tone?: Tone; children: string }): ReactElement {
  return (
    <Text role="heading" aria-level={2} variant="heading" tone={tone} style={styles.title}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.lg, gap: space.md, borderRadius: radius.card },
  cell: { overflow: 'hidden' },
  first: { borderTopLeftRadius: radius.list, borderTopRightRadius: radius.list },
  last: { borderBottomLeftRadius: radius.list, borderBottomRightRadius: radius.list },
  line: { height: 1 },
  title: { paddingHorizontal: space.xs, paddingTop: space.sm },
});

import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { radius } from '@/theme/metrics';
import { painted } from '@/theme/painted';
import { useColors } from '../core/Appearance';

interface Props {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

const Line = (): ReactElement => <View style={[styles.line, painted('backgroundColor', useColors().line)]} />;

/** A few rows on one surface, with lines between them. Long lists use `GroupedList`. */
export function RowGroup({ children, style }: Props): ReactElement {
  return (
    <View style={[styles.cell, styles.first, styles.last, painted('backgroundColor', useColors().card), style]}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={isValidElement(row) ? row.key : index}>
          {index > 0 && <Line />}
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
  const { card, line } = useColors();
  return (
    <View
      style={[
        styles.cell,
        first ? styles.first : styles.ruled,
        last && styles.last,
        painted('backgroundColor', card),
        painted('borderColor', line),
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { overflow: 'hidden' },
  first: { borderTopLeftRadius: radius.list, borderTopRightRadius: radius.list },
  last: { borderBottomLeftRadius: radius.list, borderBottomRightRadius: radius.list },
  line: { height: 1 },
  ruled: { borderTopWidth: 1 },
});

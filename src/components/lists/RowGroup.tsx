import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { radius } from '@/theme/metrics';
import { useColors } from '../core/Appearance';

interface Props {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

const Line = (): ReactElement => <View style={[styles.line, { backgroundColor: useColors().line }]} />;

/** A few rows on one surface, with lines between them. Long lists use `GroupedList`. */
export function RowGroup({ children, style }: Props): ReactElement {
  return (
    <View style={[styles.cell, styles.first, styles.last, { backgroundColor: useColors().card }, style]}>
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
  return (
    <View style={[styles.cell, first && styles.first, last && styles.last, { backgroundColor: useColors().card }]}>
      {!first && <Line />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { overflow: 'hidden' },
  first: { borderTopLeftRadius: radius.list, borderTopRightRadius: radius.list },
  last: { borderBottomLeftRadius: radius.list, borderBottomRightRadius: radius.list },
  line: { height: 1 },
});

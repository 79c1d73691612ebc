import { useIsFocused } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/theme/metrics';
import { ListCell, SectionTitle } from './Card';

interface Props<T> {
  /** Empty groups are left out. */
  groups: { title?: string; rows: readonly T[] }[];
  renderRow: (row: T) => ReactElement;
  header?: ReactNode;
  footer?: ReactElement | null;
  onEndReached?: () => void;
}

type Line<T> = { key: string } & ({ title: string } | { row: T; first: boolean; last: boolean });

const LINES_PER_STEP = 24;

/** Any number of rows on titled cards, for a `Screen` that does not scroll by itself. */
export function GroupedList<T extends { id: string }>({
  groups,
  renderRow,
  header,
  footer,
  onEndReached,
}: Props<T>): ReactElement {
  const lines = groups.flatMap(({ title, rows }, group): Line<T>[] => [
    ...(title && rows.length ? [{ key: `${group}`, title }] : []),
    ...rows.map((row, index) => ({
      key: `${group} ${row.id}`,
      row,
      first: index === 0,
      last: index === rows.length - 1,
    })),
  ]);
  // On the web a covered list measures its rows as flat and draws all that it holds, so it is handed them in steps.
  const [reach, setReach] = useState(LINES_PER_STEP);
  const focused = useIsFocused();
  const reachFurther = (): void => {
    if (!focused) return;
    setReach(Math.min(reach, lines.length) + LINES_PER_STEP);
    if (reach >= lines.length) onEndReached?.();
  };
  return (
    <FlashList
      data={lines.slice(0, reach)}
      keyExtractor={({ key }) => key}
      getItemType={(line) => ('row' in line ? 'row' : 'title')}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.list}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ListFooterComponent={footer}
      onEndReached={reachFurther}
      renderItem={({ item: line }) =>
        'row' in line ? (
          <ListCell first={line.first} last={line.last}>
            {renderRow(line.row)}
          </ListCell>
        ) : (
          <View style={styles.title}>
            <SectionTitle>{line.title}</SectionTitle>
          </View>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: space.lg, paddingBottom: space.xl },
  header: { gap: space.md },
  title: { paddingVertical: space.md },
});

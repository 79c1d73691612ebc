import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useLayoutEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '@/theme/colors';
import { space } from '@/theme/metrics';
import { useAfterPaint } from '../layout/AfterPaint';
import { ListCell } from './RowGroup';
import { SectionTitle } from '../layout/SectionTitle';

interface Props<T> {
  /** Empty groups are left out. */
  groups: { title?: string; tone?: Tone; rows: readonly T[] }[];
  /** A row that scrolls away is handed another record, so it should keep no state of its own and take no key. */
  renderRow: (row: T) => ReactElement;
  /** What is being listed, such as a search. When it changes, the list goes back to its top. */
  subject?: string;
  header?: ReactNode;
  footer?: ReactElement | null;
  onEndReached?: () => void;
}

type Line<T> = { key: string } & ({ title: string; tone?: Tone } | { row: T; first: boolean; last: boolean });

/** About two rows beyond each edge. Each one more is drawn again on every search keystroke. */
const DRAW_DISTANCE = 100;
/** Fills the first screen in two or three measurings, not one for each pair of rows. */
const FIRST_DRAW = { initialDrawBatchSize: 12 };

/** Any number of rows on titled cards, for a `Screen` that does not scroll by itself. */
export function GroupedList<T extends { id: string }>({
  groups,
  renderRow,
  subject,
  header,
  footer,
  onEndReached,
}: Props<T>): ReactElement {
  const list = useRef<FlashListRef<Line<T>>>(null);
  useLayoutEffect(() => {
    if (list.current?.getAbsoluteLastScrollOffset()) list.current.scrollToTop();
  }, [subject]);

  const lines = groups.flatMap(({ title, tone, rows }, group): Line<T>[] => [
    ...(title && rows.length ? [{ key: `${group}`, title, tone }] : []),
    ...rows.map((row, index) => ({
      key: `${group} ${row.id}`,
      row,
      first: index === 0,
      last: index === rows.length - 1,
    })),
  ]);
  const hasShownRows = useAfterPaint(lines.length > 0, false);
  return (
    <FlashList
      ref={list}
      data={lines}
      keyExtractor={({ key }) => key}
      getItemType={(line) => ('row' in line ? 'row' : 'title')}
      drawDistance={hasShownRows ? DRAW_DISTANCE : 0}
      overrideProps={FIRST_DRAW}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.list}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ListFooterComponent={footer}
      onEndReached={onEndReached}
      renderItem={({ item: line }) =>
        'row' in line ? (
          <ListCell first={line.first} last={line.last}>
            {renderRow(line.row)}
          </ListCell>
        ) : (
          <View style={styles.title}>
            <SectionTitle tone={line.tone}>{line.title}</SectionTitle>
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

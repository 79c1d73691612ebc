import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors, useWords } from '@/components/core/Appearance';
import { Button } from '@/components/core/Button';
import { Chip, Chips } from '@/components/core/Chip';
import { Text } from '@/components/core/Text';
import { SectionTitle } from '@/components/layout/SectionTitle';
import { ListCell } from '@/components/lists/RowGroup';
import type { PreviewRow } from '@/services/capture/preview';
import { space } from '@/theme/metrics';
import type { CaptureForm } from '../hooks/useCaptureForm';
import type { CaptureActions } from '../hooks/useCaptureText';
import { RowFields } from './RowFields';
import { RowLine } from './RowLine';

/** The text field must stay in place as a sentence becomes a list, so the rows come in pages rather than recycled. */
const FIRST_PAGE = 12;
const NEXT_PAGE = 25;

function OpenRow({ row, actions }: { row: PreviewRow; actions: CaptureActions }): ReactElement {
  const { t } = useWords();
  const toggleNew = (): void => actions.choose(row, (choice) => ({ ...choice, isNew: row.isNews }));
  return (
    <View style={[styles.open, { backgroundColor: useColors().page }]}>
      <Text typed variant="caption" tone="muted" numberOfLines={4}>
        {row.row.typed}
      </Text>
      {row.news && (
        <Chips>
          <Chip label={t('capture.news.addAsNew')} selected={!row.isNews} onPress={toggleNew} />
        </Chips>
      )}
      {!row.isNews && <RowFields row={row} actions={actions} />}
    </View>
  );
}

/** Every row in the order of the text. Beside a single promise, it holds only the lines that were not taken. */
export function RowList({ form }: { form: CaptureForm }): ReactElement | null {
  const { t } = useWords();
  const { preview, single, faulty, actions } = form;
  const [opened, setOpened] = useState<string | null>(null);
  const [paged, setPaged] = useState(FIRST_PAGE);
  const all = preview.rows;
  const rows = all.filter((row) => row !== single);
  if (!rows.length) return null;

  // A row that cannot be saved opens by itself, on whichever page it is.
  if (faulty && opened !== faulty.id) setOpened(faulty.id);
  const shown = rows.slice(0, Math.max(paged, rows.findIndex(({ id }) => id === opened) + 1));
  const singleAt = single ? all.indexOf(single) : 0;
  const count = all.filter(({ ticked }) => ticked).length;
  return (
    <>
      <SectionTitle>{single ? t('capture.rows.notTaken') : t('capture.rows.count', { count })}</SectionTitle>
      <View>
        {shown.map((row, at) => {
          const joinsBelow = at < singleAt;
          const isOpen = !single && row.id === opened;
          return (
            <ListCell key={row.id} first={at === 0} last={at === shown.length - 1}>
              <RowLine
                row={row}
                actions={actions}
                joinKey={joinsBelow ? all[at + 1]?.id : row === all[0] ? undefined : row.id}
                joinsBelow={joinsBelow}
                isOpen={isOpen}
                onOpen={setOpened}
              />
              {isOpen && <OpenRow row={row} actions={actions} />}
            </ListCell>
          );
        })}
      </View>
      {shown.length < rows.length && (
        <Button
          look="plain"
          label={t('capture.rows.more', { number: rows.length - shown.length })}
          onPress={() => setPaged(shown.length + NEXT_PAGE)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  open: { gap: space.md, padding: space.sm, margin: space.xs, marginTop: 0, borderRadius: space.lg },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors, useWords } from '@/components/core/Appearance';
import { Card } from '@/components/core/Card';
import { Text } from '@/components/core/Text';
import { BareInput } from '@/components/forms/Field';
import { fold } from '@/domain/common/text';
import type { ItemDraft } from '@/domain/ledger/itemDraft';
import type { Item } from '@/domain/records/types';
import { space, TOUCH } from '@/theme/metrics';
import { useItemSummary } from '../hooks/useItemSummary';
import { SummaryLine } from './SummaryLine';

interface Props {
  item: Item;
  draft: ItemDraft;
  onEdit: (edits: Partial<ItemDraft>) => void;
}

const differsFromTyped = ({ typedText, title, note }: Item): boolean =>
  fold(typedText) !== fold(title) && !note.includes(typedText.trim());

/** Heads Item Detail: the title and the note, edited in place, and where the promise stands. */
export function TitleCard({ item, draft, onEdit }: Props): ReactElement {
  const { t } = useWords();
  const summary = useItemSummary(item);
  return (
    <Card style={styles.card}>
      <BareInput
        label={t('capture.title')}
        placeholder={t('capture.titleHint')}
        variant="figure"
        multiline
        blurOnSubmit
        value={draft.title}
        onChangeText={(title) => onEdit({ title })}
        style={styles.title}
      />
      <SummaryLine direction={item.direction} summary={summary} />
      {differsFromTyped(item) && (
        <View style={styles.typed}>
          <Text variant="caption" tone="muted">
            {t('item.detail.asTyped')}
          </Text>
          <Text typed selectable variant="caption">
            {item.typedText}
          </Text>
        </View>
      )}
      <View style={[styles.line, { backgroundColor: useColors().line }]} />
      <BareInput
        label={t('item.detail.note')}
        placeholder={t('item.detail.addNote')}
        multiline
        value={draft.note}
        onChangeText={(note) => onEdit({ note })}
        style={styles.note}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: space.sm, paddingBottom: space.xs },
  title: { minHeight: TOUCH, paddingTop: space.sm, paddingBottom: space.xs },
  // A whole message can be kept in the note, and must not push the actions out of sight.
  note: { maxHeight: 220, paddingVertical: space.md },
  typed: { marginTop: space.md },
  line: { height: 1, marginTop: space.lg },
});

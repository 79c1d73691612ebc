import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { useWords } from '@/components/Appearance';
import { Card } from '@/components/Card';
import { Tag } from '@/components/Chip';
import { BareInput } from '@/components/Field';
import type { ItemDraft } from '@/domain/itemDraft';
import type { Item } from '@/domain/records';
import { HUES } from '@/theme/colors';
import { space, TOUCH } from '@/theme/metrics';
import { useItemSummary } from '../hooks/useItemSummary';

interface Props {
  item: Item;
  draft: ItemDraft;
  onEdit: (edits: Partial<ItemDraft>) => void;
}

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
        style={styles.input}
      />
      <View style={styles.standing}>
        {summary.map(({ text, tone }) => (
          <Tag key={text} label={text} hue={HUES.find((hue) => hue === tone)} />
        ))}
      </View>
      <Divider style={styles.line} />
      <BareInput
        label={t('item.detail.note')}
        placeholder={t('item.detail.addNote')}
        multiline
        value={draft.note}
        onChangeText={(note) => onEdit({ note })}
        style={[styles.input, styles.note]}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: space.sm, paddingBottom: space.xs },
  input: { minHeight: TOUCH, paddingVertical: space.sm },
  // A whole message can be kept in the note, and must not push the actions out of sight.
  note: { maxHeight: 220, paddingVertical: space.md },
  standing: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, paddingBottom: space.lg },
  line: { height: 1 },
});

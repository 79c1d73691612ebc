import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWords } from '@/components/core/Appearance';
import { RowGroup } from '@/components/lists/RowGroup';
import { Text } from '@/components/core/Text';
import type { Question } from '@/domain/assistant/question';
import { ItemRow } from '@/features/item';
import { useCore } from '@/hooks/useCore';
import { answerTo } from '@/i18n/wording/assistant';
import { space } from '@/theme/metrics';

const MOST_ROWS = 12;

/** Worked out from the ledgers as they are now, so it stays true when a promise is ticked. */
export function AnswerCard({ question }: { question: Question }): ReactElement {
  const words = useWords();
  const open = useCore((state) => state.open);
  const people = useCore((state) => state.people);
  const today = useCore((state) => state.today);
  const { heading, summary, items } = answerTo(words, question, { open, people, today });

  return (
    <RowGroup>
      <View aria-live="polite" style={styles.words}>
        <Text role="heading" aria-level={2} variant="heading">
          {heading}
        </Text>
        <Text tone="muted">{summary}</Text>
      </View>
      {items.slice(0, MOST_ROWS).map((item) => (
        <ItemRow key={item.id} item={item} />
      ))}
      {items.length > MOST_ROWS && (
        <Text variant="caption" tone="muted" style={styles.words}>
          {words.t('assistant.more', { number: items.length - MOST_ROWS })}
        </Text>
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({ words: { gap: space.xs, padding: space.lg } });

import Repeat from 'lucide-react-native/icons/repeat';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWords } from '@/components/core/Appearance';
import { Row } from '@/components/lists/Row';
import { RowGroup } from '@/components/lists/RowGroup';
import { Text } from '@/components/core/Text';
import type { Answer } from '@/domain/assistant/question';
import { ItemRow } from '@/features/item';
import { useCore } from '@/hooks/useCore';
import { useStored } from '@/hooks/useStored';
import { answerHeading, answerSummary } from '@/i18n/wording/assistant';
import { plainDue } from '@/i18n/wording/dates';
import { findAnswer } from '@/services/assistant/answering';
import { core } from '@/services/core/live';
import { space } from '@/theme/metrics';

const ROWS_AT_ONCE = 12;

/** Worked out again after each change, so it stays true when a promise is ticked. */
export function AnswerCard({ id, first }: { id: string; first: Answer }): ReactElement {
  const words = useWords();
  const navigation = useNavigation();
  const people = useCore((state) => state.people);
  const today = useCore((state) => state.today);
  const [shown, show] = useState(ROWS_AT_ONCE);
  const { data } = useStored(['answer', id], () =>
    core.read((db) => findAnswer(db, core.state.getState(), first.question)),
  );
  // Null once the thing that it was about is deleted.
  const answer = data === null ? { ...first, items: [] } : (data ?? first);
  const { items, comingTurns } = answer;
  const summary = answerSummary(words, answer);

  return (
    <RowGroup>
      <View aria-live="polite" style={styles.words}>
        <Text role="heading" aria-level={2} variant="strong">
          {answerHeading(words, answer, { people, today })}
        </Text>
        {!!summary && <Text tone="muted">{summary}</Text>}
      </View>
      {items.slice(0, shown).map((item) => {
        const openTurnId = comingTurns[item.id];
        return openTurnId && item.dueAt ? (
          <Row
            key={item.id}
            typed
            glyph={Repeat}
            title={item.title}
            hint={words.t('assistant.comingTurn', { due: plainDue(words, item.dueAt, today) })}
            onPress={() => navigation.navigate('Item', { id: openTurnId })}
          />
        ) : (
          <ItemRow key={item.id} item={item} />
        );
      })}
      {items.length > shown && (
        <Row
          tone="accent"
          title={words.t('assistant.showMore', { number: items.length - shown })}
          onPress={() => show(shown + ROWS_AT_ONCE)}
        />
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({ words: { gap: space.xs, padding: space.lg } });

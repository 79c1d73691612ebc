import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors, useWords } from '@/components/core/Appearance';
import { Button } from '@/components/core/Button';
import { Card } from '@/components/core/Card';
import { Text } from '@/components/core/Text';
import { AskAi } from '@/features/ai';
import { radius, space } from '@/theme/metrics';
import type { Turn } from '../hooks/useConversation';
import { AnswerCard } from './AnswerCard';
import { Proposal } from './Proposal';

/** What the user said, and the reply. */
export function Exchange({ turn, onReview }: { turn: Turn; onReview: () => void }): ReactElement {
  const { t } = useWords();
  const colors = useColors();
  const { text, meaning, added } = turn;
  const reviewLabel = t(meaning.kind === 'promise' ? 'assistant.review' : 'assistant.asPromise');

  return (
    <>
      <View style={[styles.said, { backgroundColor: colors.accent }]}>
        <Text typed tone="onHue" numberOfLines={8}>
          {text}
        </Text>
      </View>
      {meaning.kind === 'question' ? (
        <AnswerCard question={meaning.question} />
      ) : (
        <Card>
          {meaning.kind === 'promise' ? (
            <Proposal promise={meaning.promise} />
          ) : (
            <Text aria-live="polite">{t('assistant.unclear')}</Text>
          )}
          {added ? (
            <Text variant="strong" tone="accent">
              {t('assistant.added')}
            </Text>
          ) : (
            <Button look={meaning.kind === 'promise' ? 'filled' : 'plain'} label={reviewLabel} onPress={onReview} />
          )}
          {!added && (meaning.kind === 'unclear' || meaning.promise.directionGuessed) && <AskAi question={text} />}
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  said: {
    maxWidth: '85%',
    alignSelf: 'flex-end',
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.list,
  },
});

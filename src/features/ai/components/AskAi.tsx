import { useState, type ReactElement } from 'react';
import { useWords } from '@/components/core/Appearance';
import { Text } from '@/components/core/Text';
import { questionPrompt } from '@/domain/ai/prompts';
import { core } from '@/services/core/live';
import { useAiRequest } from '../hooks/useAiRequest';
import { AiButton } from './AiButton';

/** Offers to put a question to the user's AI, and then shows its answer. */
export function AskAi({ question }: { question: string }): ReactElement {
  const { t } = useWords();
  const [answer, setAnswer] = useState('');
  const request = useAiRequest(setAnswer);

  if (!answer) {
    return (
      <AiButton label={t('ai.ask')} request={request} prompt={() => questionPrompt(question, core.state.getState())} />
    );
  }
  return (
    <>
      <Text typed selectable>
        {answer}
      </Text>
      <Text variant="caption" tone="muted">
        {t('ai.mayBeWrong')}
      </Text>
    </>
  );
}

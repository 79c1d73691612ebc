import type { ReactElement } from 'react';
import { useWords } from '@/components/core/Appearance';
import { Button } from '@/components/core/Button';
import { Card } from '@/components/core/Card';
import { Text } from '@/components/core/Text';
import { AskAi } from '@/features/ai';
import { doubtText } from '@/i18n/wording/assistant';
import type { Said } from '@/services/assistant/conversation';
import { useSaving } from '../hooks/useSaving';
import { Proposal } from './Proposal';

/** The reply to a statement, or to a question that may be one. */
export function SaveCard({ said }: { said: Said }): ReactElement {
  const words = useWords();
  const { t } = words;
  const { rows, stage, needsReview, save, review } = useSaving(said);
  const { meaning, text } = said;

  if (stage !== 'offered')
    return (
      <Card>
        {stage === 'saved' && <Proposal rows={rows} />}
        <Text aria-live="polite" variant="strong" tone="accent">
          {t('assistant.added')}
        </Text>
      </Card>
    );
  if (meaning.kind === 'unsure')
    return (
      <Card>
        <Text aria-live="polite">{doubtText(words, meaning.missing)}</Text>
        <Button look="plain" label={t('assistant.asPromise')} onPress={needsReview ? review : save} />
        <AskAi question={text} />
      </Card>
    );
  return (
    <Card>
      <Text role="heading" aria-level={2} aria-live="polite" variant="heading">
        {t('assistant.proposal')}
      </Text>
      <Proposal rows={rows} />
      <Text variant="caption" tone="muted">
        {t('assistant.waits')}
      </Text>
      {!needsReview && <Button look="filled" label={t('assistant.confirm')} onPress={save} />}
      <Button look={needsReview ? 'filled' : 'plain'} label={t('assistant.review')} onPress={review} />
      {rows.every(({ reading, isNews }) => reading.directionGuessed && !isNews) && <AskAi question={text} />}
    </Card>
  );
}

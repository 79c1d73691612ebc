import { useEffect, useRef, type ReactElement } from 'react';
import { useWords } from '@/components/core/Appearance';
import { showNotice } from '@/components/feedback/notices';
import { rewritePrompt, type Draft } from '@/domain/ai/prompts';
import { useAiRequest } from '../hooks/useAiRequest';
import { AiButton } from './AiButton';

interface Props extends Draft {
  onRewritten: (text: string) => void;
}

export function RewriteButton(props: Props): ReactElement {
  const { t } = useWords();
  const latest = useRef<Props | null>(null);
  useEffect(() => {
    latest.current = props;
    return () => void (latest.current = null);
  }, [props]);

  const request = useAiRequest((rewritten, sent) => {
    if (!latest.current) return;
    // What the user typed while waiting is never written over.
    if (latest.current.text !== sent.text) return showNotice({ message: t('ai.draftChanged') });
    latest.current.onRewritten(rewritten);
    const undo = (): void => latest.current?.onRewritten(sent.text);
    showNotice({ message: t('ai.rewritten'), action: { label: t('common.undo'), onPress: undo } });
  });

  return (
    <AiButton
      label={t('ai.rewrite')}
      request={request}
      prompt={() => rewritePrompt(props)}
      disabled={!props.text.trim()}
    />
  );
}

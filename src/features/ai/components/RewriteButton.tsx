import { useEffect, useRef, type ReactElement } from 'react';
import { useWords } from '@/components/core/Appearance';
import { showNotice } from '@/components/feedback/notices';
import { rewritePrompt, type Draft } from '@/domain/ai/prompts';
import { useAiRequest } from '../hooks/useAiRequest';
import { AiButton } from './AiButton';

interface Props<Version> extends Draft {
  /** Which draft this is. A rewrite and its Undo go to that one, whichever is showing by then. */
  version: Version;
  /** Changes nothing, and gives false, unless that draft still reads `from`. */
  replace: (version: Version, from: string, to: string) => boolean;
}

export function RewriteButton<Version>(props: Props<Version>): ReactElement {
  const { t } = useWords();
  const latest = useRef<Props<Version> | null>(null);
  useEffect(() => {
    latest.current = props;
    return () => void (latest.current = null);
  }, [props]);

  /** What the user has typed since is never written over. */
  function replace(from: string, to: string): boolean {
    const replaced = latest.current?.replace(props.version, from, to);
    if (replaced === false) showNotice({ message: t('ai.draftChanged') });
    return replaced === true;
  }

  const request = useAiRequest((rewritten, sent) => {
    const undo = { label: t('common.undo'), onPress: () => void replace(rewritten, sent.text) };
    if (replace(sent.text, rewritten)) showNotice({ message: t('ai.rewritten'), action: undo });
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

import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import type { ReactNode } from 'react';
import { useWords } from '@/components/core/Appearance';
import { Button } from '@/components/core/Button';
import { Blank } from '@/components/feedback/Placeholders';
import { Screen } from '@/components/layout/Screen';
import { attempt } from '@/hooks/useAttempt';
import { lock } from '@/services/pro/live';
import { useIsLocked } from '../hooks/useIsLocked';

interface Props {
  /** Given when the children are a whole screen, so that the lock draws a frame of its own. */
  title?: string;
  kind?: 'tab' | 'page';
  children: ReactNode;
}

/** Holds its children back while the optional lock is on and shut. */
export function ProLock({ title, kind, children }: Props): ReactNode {
  const { t } = useWords();
  if (!useIsLocked()) return children;

  const shut = (
    <Blank glyph={LockKeyhole} title={t('pro.lock.shut')} hint={t('pro.lock.shutHint')}>
      <Button label={t('pro.lock.open')} onPress={() => void attempt(lock.open, t('pro.lock.failed'))} />
    </Blank>
  );
  if (title === undefined) return shut;
  return (
    <Screen title={title} kind={kind}>
      {shut}
    </Screen>
  );
}

import CirclePause from 'lucide-react-native/icons/circle-pause';
import type { ReactElement } from 'react';
import { useWords } from '@/components/core/Appearance';
import { Banner } from '@/components/feedback/Banner';
import { usePro } from '../hooks/usePro';

/** Without Pro, says what has stopped and offers the unlock. */
export function PausedBanner({ message }: { message: string }): ReactElement | null {
  const { t } = useWords();
  const { unlocked, requirePro } = usePro();
  if (unlocked) return null;
  return <Banner glyph={CirclePause} message={message} actions={[{ label: t('pro.unlock'), onPress: requirePro }]} />;
}

import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useWords } from '@/components/core/Appearance';
import { Banner } from '@/components/feedback/Banner';
import type { StoreCall } from '../hooks/useStoreCall';

export function StoreAnswer({ outcome, repeat }: Pick<StoreCall, 'outcome' | 'repeat'>): ReactElement | null {
  const { t } = useWords();
  if (outcome === null || outcome === 'cancelled') return null;
  const message = t(`pro.outcome.${outcome}`);
  if (outcome === 'purchased' || outcome === 'restored')
    return <Banner message={message} glyph={CircleCheck} hue="accent" />;
  const actions = outcome === 'unreachable' ? [{ label: t('common.tryAgain'), onPress: repeat }] : [];
  return <Banner message={message} glyph={Info} actions={actions} />;
}

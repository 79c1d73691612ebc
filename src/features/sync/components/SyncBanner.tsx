import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useWords } from '@/components/core/Appearance';
import { Banner } from '@/components/feedback/Banner';
import { liveSyncer } from '@/services/sync/live';
import { useSyncStatus } from '../hooks/useSyncStatus';

/** Shows nothing unless sync is paused. */
export function SyncBanner(): ReactElement | null {
  const { t } = useWords();
  const { paused } = useSyncStatus();
  if (!paused) return null;
  return (
    <Banner
      glyph={CloudOff}
      message={t('sync.paused', { reason: t(`sync.troubles.${paused}`) })}
      actions={[{ label: t('common.tryAgain'), onPress: () => void liveSyncer().syncNow() }]}
    />
  );
}

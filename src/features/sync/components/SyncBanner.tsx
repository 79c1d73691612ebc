import { useNavigation } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useWords } from '@/components/core/Appearance';
import { Banner } from '@/components/feedback/Banner';
import { useCore } from '@/hooks/useCore';
import { needsTheUser } from '@/services/sync/status';
import { useSyncStatus } from '../hooks/useSyncStatus';

function Pause({ always }: Props): ReactElement | null {
  const { t } = useWords();
  const navigation = useNavigation();
  const paused = useSyncStatus((status) => status.paused);
  if (!paused || !(always || needsTheUser(paused))) return null;
  return (
    <Banner
      glyph={CloudOff}
      message={t('sync.paused', { reason: t(`sync.troubles.${paused}`) })}
      actions={[{ label: t('sync.openSync'), onPress: () => navigation.navigate('Sync') }]}
    />
  );
}

interface Props {
  /** Shows a pause that will pass by itself too. */
  always?: boolean;
}

/** Shows nothing unless sync is paused. While sync is off, it reads nothing either. */
export function SyncBanner(props: Props): ReactElement | null {
  const isOn = useCore(({ device }) => device.syncEnabled);
  return isOn ? <Pause {...props} /> : null;
}

import { useNavigation } from '@react-navigation/native';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useWords } from '@/components/core/Appearance';
import { Row } from '@/components/lists/Row';
import { useCore } from '@/hooks/useCore';
import { shortMoment } from '@/i18n/wording/dates';
import { useSyncStatus } from '../hooks/useSyncStatus';

/** Leads to Sync from Settings, and says when it last ran. */
export function SyncRow(): ReactElement {
  const words = useWords();
  const { t } = words;
  const navigation = useNavigation();
  const today = useCore((state) => state.today);
  const isOn = useCore(({ device }) => device.syncEnabled);
  const lastSyncAt = useSyncStatus((status) => status.lastSyncAt);
  const last = lastSyncAt === null ? t('sync.never') : shortMoment(words, lastSyncAt, today);
  return (
    <Row
      title={t('sync.title')}
      glyph={RefreshCw}
      value={isOn ? last : t('sync.off')}
      onPress={() => navigation.navigate('Sync')}
    />
  );
}

import Cloud from 'lucide-react-native/icons/cloud';
import FileX from 'lucide-react-native/icons/file-x';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useWords } from '@/components/core/Appearance';
import { Banner } from '@/components/feedback/Banner';
import { Button } from '@/components/core/Button';
import { Row } from '@/components/lists/Row';
import { RowGroup } from '@/components/lists/RowGroup';
import { Text } from '@/components/core/Text';
import { attempt } from '@/hooks/useAttempt';
import { useCore } from '@/hooks/useCore';
import { shortMoment } from '@/i18n/wording/dates';
import { cloudFolder } from '@/platform/syncStore/adapter';
import { liveSyncer } from '@/services/sync/live';
import { useSyncStatus } from '../hooks/useSyncStatus';
import { SyncBanner } from './SyncBanner';

export function SyncProgress(): ReactElement {
  const words = useWords();
  const { t } = words;
  const today = useCore((state) => state.today);
  const { place, running, lastSyncAt, unreadable } = useSyncStatus();
  const onServer = place?.kind === 'webdav';
  return (
    <>
      <SyncBanner />
      {unreadable > 0 && <Banner glyph={FileX} message={t('sync.unreadable', { count: unreadable })} />}
      <RowGroup>
        <Row
          glyph={Cloud}
          title={t(onServer || !cloudFolder ? 'sync.webdav' : `sync.${cloudFolder.kind}`)}
          hint={onServer ? words.quote(place.address) : undefined}
        />
        <Row
          glyph={RefreshCw}
          title={t('sync.lastSync')}
          value={lastSyncAt === null ? t('sync.never') : shortMoment(words, lastSyncAt, today)}
        />
      </RowGroup>
      <Button label={t('sync.syncNow')} busy={running} onPress={() => void liveSyncer().syncNow()} />
      <Button label={t('sync.turnOff')} look="soft" onPress={() => void attempt(liveSyncer().disconnect)} />
      <Text variant="caption" tone="muted" centered>
        {t('sync.turnOffHint')}
      </Text>
    </>
  );
}

import Cloud from 'lucide-react-native/icons/cloud';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import FileX from 'lucide-react-native/icons/file-x';
import KeyRound from 'lucide-react-native/icons/key-round';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState, type ReactElement } from 'react';
import { useWords } from '@/components/core/Appearance';
import { Banner } from '@/components/feedback/Banner';
import { Button } from '@/components/core/Button';
import { Row } from '@/components/lists/Row';
import { RowGroup } from '@/components/lists/RowGroup';
import { Text } from '@/components/core/Text';
import { useIsLocked } from '@/features/pro';
import { attempt } from '@/hooks/useAttempt';
import { useCore } from '@/hooks/useCore';
import { shortMoment } from '@/i18n/wording/dates';
import { cloudFolder } from '@/platform/syncStore/adapter';
import { liveSyncer } from '@/services/sync/live';
import { useSyncStatus } from '../hooks/useSyncStatus';
import { NewPassword } from './NewPassword';

const syncNow = (): void => void liveSyncer().syncNow();

export function SyncProgress(): ReactElement {
  const words = useWords();
  const { t } = words;
  const today = useCore((state) => state.today);
  const { place, running, progress, lastSyncAt, paused, unreadable, tooLarge } = useSyncStatus((status) => status);
  const [changing, setChanging] = useState(false);
  const isLocked = useIsLocked();
  const onServer = place?.kind === 'webdav';
  const isRefused = paused === 'refused';
  return (
    <>
      {paused && (
        <Banner
          glyph={CloudOff}
          message={t('sync.paused', { reason: t(`sync.troubles.${paused}`) })}
          actions={isRefused || paused === 'busy' ? [] : [{ label: t('common.tryAgain'), onPress: syncNow }]}
        />
      )}
      {unreadable > 0 && <Banner glyph={FileX} message={t('sync.unreadable', { count: unreadable })} />}
      {tooLarge.map((title, index) => (
        <Banner
          key={index}
          glyph={FileX}
          message={t('sync.tooLarge', { title: isLocked ? t('pro.lock.hiddenTitle') : words.quote(title) })}
        />
      ))}
      <RowGroup>
        <Row
          glyph={Cloud}
          title={t(onServer || !cloudFolder ? 'sync.webdav' : `sync.${cloudFolder.kind}`)}
          hint={onServer ? words.quote(place.address) : undefined}
        />
        <Row
          glyph={RefreshCw}
          title={t('sync.lastSync')}
          hint={progress ? t(`sync.${progress.stage}`, { done: progress.done, total: progress.total }) : undefined}
          value={lastSyncAt === null ? t('sync.never') : shortMoment(words, lastSyncAt, today)}
        />
        {onServer && !isRefused && (
          <Row glyph={KeyRound} title={t('sync.changePassword')} onPress={() => setChanging(!changing)} />
        )}
      </RowGroup>
      {onServer && (isRefused || changing) && <NewPassword place={place} onChanged={() => setChanging(false)} />}
      {!isRefused && <Button label={t('sync.syncNow')} busy={running} onPress={syncNow} />}
      <Button label={t('sync.turnOff')} look="soft" onPress={() => void attempt(liveSyncer().disconnect)} />
      <Text variant="caption" tone="muted" centered>
        {t('sync.turnOffHint')}
      </Text>
    </>
  );
}

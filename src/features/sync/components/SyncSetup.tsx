import Cloud from 'lucide-react-native/icons/cloud';
import { useState, type ReactElement } from 'react';
import { useWords } from '@/components/core/Appearance';
import { Button } from '@/components/core/Button';
import { Card } from '@/components/core/Card';
import { CodeField } from '@/components/forms/CodeField';
import { showNotice } from '@/components/feedback/notices';
import { Row } from '@/components/lists/Row';
import { RowGroup } from '@/components/lists/RowGroup';
import { SectionTitle } from '@/components/layout/SectionTitle';
import { Text } from '@/components/core/Text';
import type { SyncPlace } from '@/domain/sync/places';
import { asOwner } from '@/features/pro';
import { useAttempt } from '@/hooks/useAttempt';
import { cloudFolder } from '@/platform/syncStore/adapter';
import { liveSyncer } from '@/services/sync/live';
import { troubleIn, type Pause } from '@/services/sync/status';

export function SyncSetup(): ReactElement {
  const { t } = useWords();
  const { busy, run } = useAttempt();
  const [address, setAddress] = useState('');
  const [user, setUser] = useState('');
  const [password, setPassword] = useState('');
  const [trouble, setTrouble] = useState<Pause | null>(null);
  const reason = trouble && t(`sync.troubles.${trouble}`);

  function connectWebDav(): Promise<void> {
    const place: SyncPlace = { kind: 'webdav', address: address.trim(), user: user.trim() };
    setTrouble(null);
    return liveSyncer()
      .connect(place, password)
      .catch((error: unknown) => setTrouble(troubleIn(error)));
  }

  async function connectFolder(): Promise<void> {
    const folder = await cloudFolder?.choose();
    if (!folder) return;
    await liveSyncer()
      .connect({ kind: 'folder', address: folder })
      .catch((error: unknown) => showNotice({ message: t(`sync.troubles.${troubleIn(error)}`), failure: true }));
  }

  // A new place gets a copy of the notes.
  const turnOn = (connect: () => Promise<void>): void => void run(() => asOwner(connect));

  return (
    <>
      <Text tone="muted">{t('sync.about')}</Text>
      {cloudFolder && (
        <RowGroup>
          <Row
            glyph={Cloud}
            title={t(`sync.${cloudFolder.kind}`)}
            hint={t(`sync.${cloudFolder.kind}Hint`)}
            onPress={() => turnOn(connectFolder)}
          />
        </RowGroup>
      )}
      <SectionTitle>{t('sync.webdav')}</SectionTitle>
      <Card>
        <CodeField
          label={t('sync.address')}
          hint={t('sync.addressHint')}
          inputMode="url"
          value={address}
          onChangeText={setAddress}
          error={trouble === 'refused' ? null : reason}
        />
        <CodeField label={t('sync.user')} autoComplete="username" value={user} onChangeText={setUser} />
        <CodeField
          label={t('sync.password')}
          secureTextEntry
          value={password}
          onChangeText={setPassword}
          onSubmitEditing={() => turnOn(connectWebDav)}
          error={trouble === 'refused' ? reason : null}
        />
        <Button label={t('sync.turnOn')} busy={busy} onPress={() => turnOn(connectWebDav)} />
      </Card>
    </>
  );
}

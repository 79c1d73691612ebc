import { useState, type ReactElement } from 'react';
import { useWords } from '@/components/core/Appearance';
import { Button } from '@/components/core/Button';
import { Card } from '@/components/core/Card';
import { CodeField } from '@/components/forms/CodeField';
import type { SyncPlace } from '@/domain/sync/places';
import { useAttempt } from '@/hooks/useAttempt';
import { liveSyncer } from '@/services/sync/live';
import { troubleIn, type Pause } from '@/services/sync/status';

interface Props {
  place: SyncPlace;
  onChanged: () => void;
}

export function NewPassword({ place, onChanged }: Props): ReactElement {
  const { t } = useWords();
  const { busy, run } = useAttempt();
  const [password, setPassword] = useState('');
  const [trouble, setTrouble] = useState<Pause | null>(null);

  function save(): void {
    setTrouble(null);
    void run(() =>
      liveSyncer()
        .changePassword(place, password)
        .then(onChanged, (error: unknown) => setTrouble(troubleIn(error))),
    );
  }

  return (
    <Card>
      <CodeField
        label={t('sync.newPassword')}
        secureTextEntry
        value={password}
        onChangeText={setPassword}
        onSubmitEditing={save}
        error={trouble && t(`sync.troubles.${trouble}`)}
      />
      <Button label={t('sync.savePassword')} busy={busy} onPress={save} />
    </Card>
  );
}

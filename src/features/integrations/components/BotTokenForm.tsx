import type { ReactElement } from 'react';
import { useWords } from '@/components/core/Appearance';
import { Button } from '@/components/core/Button';
import { CodeField } from '@/components/forms/CodeField';
import type { BotToken } from '../hooks/useBotToken';

export function BotTokenForm({ token, fault, busy, type, connect }: BotToken): ReactElement {
  const { t } = useWords();
  return (
    <>
      <CodeField
        secureTextEntry
        label={t('integrations.bot.token')}
        hint={t('integrations.bot.tokenHint')}
        value={token}
        error={fault && t(`integrations.bot.fault.${fault}`)}
        onChangeText={type}
        onSubmitEditing={connect}
      />
      <Button label={t('integrations.bot.connect')} busy={busy} onPress={connect} />
    </>
  );
}

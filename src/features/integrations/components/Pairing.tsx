import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { useWords } from '@/components/core/Appearance';
import { Button } from '@/components/core/Button';
import { Card } from '@/components/core/Card';
import { Text } from '@/components/core/Text';
import { openCode, type BotLink } from '@/domain/integrations/botLink';
import { attempt } from '@/hooks/useAttempt';
import { useCore } from '@/hooks/useCore';

export function Pairing({ link, onNewCode }: { link: BotLink; onNewCode: () => void }): ReactElement {
  const { t, quote } = useWords();
  const code = useCore(({ now }) => openCode(link, now));

  if (code === null) {
    return (
      <Card>
        <Text>{t('integrations.bot.codeExpired')}</Text>
        <Button label={t('integrations.bot.newCode')} onPress={onNewCode} />
      </Card>
    );
  }
  const openTelegram = (): Promise<unknown> => Linking.openURL(`tg://resolve?domain=${link.username}&start=${code}`);
  return (
    <Card>
      <Text>{t('integrations.bot.code', { bot: quote(`@${link.username}`) })}</Text>
      <Text typed selectable centered variant="figure" tone="accent">
        {code}
      </Text>
      <Button
        label={t('integrations.bot.openTelegram')}
        onPress={() => void attempt(openTelegram, t('integrations.bot.noTelegram'))}
      />
    </Card>
  );
}

import type { ReactElement } from 'react';
import { useWords } from '@/components/core/Appearance';
import { Screen } from '@/components/layout/Screen';
import { Text } from '@/components/core/Text';
import { ProGate, UnreadScreen } from '@/features/pro';
import { BotTokenForm } from '../components/BotTokenForm';
import { LinkedBot } from '../components/LinkedBot';
import { useBotToken } from '../hooks/useBotToken';
import { useIntegrationReport } from '../hooks/useIntegrations';

export function BotScreen(): ReactElement {
  const { t } = useWords();
  const title = t('integrations.bot.title');
  const report = useIntegrationReport('bot', ({ bot }) => bot.read());
  const token = useBotToken();
  if (report.data === undefined) return <UnreadScreen title={title} query={report} />;

  return (
    <ProGate title={title} holdsData={report.data !== null}>
      <Screen title={title}>
        <Text tone="muted">{t('integrations.bot.about')}</Text>
        {report.data ? <LinkedBot link={report.data} token={token} /> : <BotTokenForm {...token} />}
      </Screen>
    </ProGate>
  );
}

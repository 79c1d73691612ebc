import BotGlyph from 'lucide-react-native/icons/bot';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement } from 'react';
import { useWords } from '@/components/core/Appearance';
import { Banner } from '@/components/feedback/Banner';
import { Button } from '@/components/core/Button';
import { Row } from '@/components/lists/Row';
import { RowGroup } from '@/components/lists/RowGroup';
import { ConfirmSheet } from '@/components/layout/Sheet';
import { Text } from '@/components/core/Text';
import { PausedBanner, usePro } from '@/features/pro';
import type { BotReport } from '@/services/integrations/bot';
import type { BotToken } from '../hooks/useBotToken';
import { useIntegrationChanges } from '../hooks/useIntegrations';
import { Backlog } from './Backlog';
import { BotTokenForm } from './BotTokenForm';
import { Pairing } from './Pairing';

export function LinkedBot({ link, token }: { link: BotReport; token: BotToken }): ReactElement {
  const { t, quote } = useWords();
  const { unlocked } = usePro();
  const { edit, clear } = useIntegrationChanges();
  const [disconnecting, setDisconnecting] = useState(false);
  const problem = unlocked && link.problem;
  const pairAgain = (): void => edit(({ bot }) => bot.pairAgain());

  return (
    <>
      <PausedBanner message={t('integrations.bot.paused')} />
      {problem && <Banner glyph={TriangleAlert} message={t(`integrations.bot.fault.${problem}`)} />}
      {problem === 'rejected' && <BotTokenForm {...token} />}
      {unlocked && link.chatId === null ? (
        <Pairing link={link} onNewCode={pairAgain} />
      ) : (
        <>
          <RowGroup>
            <Row
              typed
              glyph={BotGlyph}
              title={`@${link.username}`}
              hint={unlocked ? t('integrations.bot.paired', { name: quote(link.chatName) }) : t('integrations.paused')}
            />
          </RowGroup>
          {unlocked && (
            <Text variant="caption" tone="muted">
              {t('integrations.bot.whenItReads')}
            </Text>
          )}
          <Backlog lane={null} {...link.backlog} />
          {unlocked && <Button look="soft" label={t('integrations.bot.pairAgain')} onPress={pairAgain} />}
        </>
      )}
      <Button look="plain" hue="late" label={t('integrations.bot.disconnect')} onPress={() => setDisconnecting(true)} />
      {disconnecting && (
        <ConfirmSheet
          title={t('integrations.bot.disconnect')}
          message={t('integrations.bot.disconnectHint')}
          confirmLabel={t('common.delete')}
          onClose={() => setDisconnecting(false)}
          onConfirm={() => clear(({ bot }) => bot.disconnect())}
        />
      )}
    </>
  );
}

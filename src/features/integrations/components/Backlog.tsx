import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useWords } from '@/components/core/Appearance';
import { Banner } from '@/components/feedback/Banner';
import { Row } from '@/components/lists/Row';
import { RowGroup } from '@/components/lists/RowGroup';
import { Text } from '@/components/core/Text';
import { statusText } from '@/i18n/wording/deliveries';
import { separator } from '@/i18n/wording/punctuation';
import type { Backlog as Calls, Lane } from '@/services/integrations/integrations';
import { useIntegrationChanges } from '../hooks/useIntegrations';

/** The calls of one webhook, or of the bot, that have not gone through. */
export function Backlog({ lane, waiting, failed, latestFailed }: Calls & { lane: Lane }): ReactElement {
  const words = useWords();
  const { t } = words;
  const { edit, clear } = useIntegrationChanges();
  return (
    <>
      {waiting > 0 && (
        <Text variant="caption" tone="muted">
          {t('integrations.queue.waiting', { number: waiting })}
        </Text>
      )}
      {failed > 0 && (
        <>
          <Banner
            glyph={TriangleAlert}
            hue="late"
            message={t('integrations.queue.failed', { number: failed })}
            actions={[
              { label: t('integrations.queue.sendAgain'), onPress: () => edit(({ sendAgain }) => sendAgain(lane)) },
              { label: t('common.discard'), onPress: () => clear(({ discardFailed }) => discardFailed(lane)) },
            ]}
          />
          <RowGroup>
            {latestFailed.map(({ id, label, event, lastStatus }) => (
              <Row
                key={id}
                typed
                title={label}
                hint={[event && words.quote(event), statusText(words, lastStatus)]
                  .filter(Boolean)
                  .join(separator(words))}
              />
            ))}
          </RowGroup>
        </>
      )}
    </>
  );
}

import WebhookGlyph from 'lucide-react-native/icons/webhook';
import { Fragment, type ReactElement } from 'react';
import { useWords } from '@/components/core/Appearance';
import { Button } from '@/components/core/Button';
import { Blank } from '@/components/feedback/Placeholders';
import { Row } from '@/components/lists/Row';
import { RowGroup } from '@/components/lists/RowGroup';
import { Screen } from '@/components/layout/Screen';
import { PausedBanner, ProGate, UnreadScreen, usePro } from '@/features/pro';
import { webhookState } from '@/i18n/wording/deliveries';
import { Backlog } from '../components/Backlog';
import { WebhookSheet } from '../components/WebhookSheet';
import { useIntegrationReport } from '../hooks/useIntegrations';
import { useWebhookEditor } from '../hooks/useWebhookEditor';

/** A long path is often a secret of its own, so the list shows only how it starts. */
const shortAddress = (url: string): string => url.replace(/^https:\/\//, '').replace(/^([^/]*\/.{12}).{2,}$/, '$1…');

export function WebhooksScreen(): ReactElement {
  const words = useWords();
  const { t } = words;
  const title = t('integrations.webhooks.title');
  const report = useIntegrationReport('webhooks', ({ webhooks }) => webhooks.list());
  const { unlocked } = usePro();
  const editor = useWebhookEditor(report.data ?? []);
  if (!report.data) return <UnreadScreen title={title} query={report} />;

  return (
    <ProGate title={title} holdsData={report.data.length > 0}>
      <Screen title={title} footer={<Button label={t('integrations.webhooks.add')} onPress={() => editor.open()} />}>
        <PausedBanner message={t('integrations.webhooks.paused')} />
        {report.data.length === 0 && (
          <Blank
            glyph={WebhookGlyph}
            title={t('integrations.webhooks.empty')}
            hint={t('integrations.webhooks.about')}
          />
        )}
        {report.data.map((webhook) => (
          <Fragment key={webhook.id}>
            <RowGroup>
              <Row
                typed
                glyph={WebhookGlyph}
                title={shortAddress(webhook.url)}
                hint={webhookState(words, webhook, unlocked)}
                onPress={() => editor.open(webhook)}
              />
            </RowGroup>
            <Backlog lane={webhook.id} {...webhook.backlog} />
          </Fragment>
        ))}
        {editor.form && <WebhookSheet form={editor.form} editor={editor} />}
      </Screen>
    </ProGate>
  );
}

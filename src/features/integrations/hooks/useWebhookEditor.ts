import { useState } from 'react';
import { useWords } from '@/components/core/Appearance';
import { showNotice } from '@/components/feedback/notices';
import { ITEM_EVENTS, type Webhook } from '@/domain/integrations/webhooks';
import { usePro } from '@/features/pro';
import type { WebhookFault, WebhookForm, WebhookReport } from '@/services/integrations/webhooks';
import { useIntegrationChanges } from './useIntegrations';

export interface WebhookEditor {
  /** Null while the editor is closed. */
  form: WebhookForm | null;
  stored: WebhookReport | undefined;
  fault: WebhookFault | null;
  busy: boolean;
  /** With no webhook, starts a new one. */
  open(webhook?: Webhook): void;
  close(): void;
  change(changed: Partial<WebhookForm>): void;
  save(): void;
  remove(id: string): void;
}

const NEW_WEBHOOK: WebhookForm = { url: '', events: [...ITEM_EVENTS], enabled: true };

export function useWebhookEditor(webhooks: readonly WebhookReport[]): WebhookEditor {
  const { t } = useWords();
  const { unlocked, requirePro } = usePro();
  const { busy, edit, clear } = useIntegrationChanges();
  const [isOpen, setOpen] = useState(false);
  const [form, setForm] = useState(NEW_WEBHOOK);
  const [fault, setFault] = useState<WebhookFault | null>(null);
  const stored = webhooks.find(({ id }) => id === form.id);

  return {
    form: isOpen ? form : null,
    stored,
    fault,
    busy,
    open(webhook) {
      if (!webhook && !requirePro()) return;
      // The address of a new webhook that was closed unsaved is still there.
      if (webhook || form.id) setForm(webhook ?? NEW_WEBHOOK);
      setFault(null);
      setOpen(true);
    },
    close: () => setOpen(false),
    change(changed) {
      setForm({ ...form, ...changed });
      setFault(null);
    },
    save() {
      // This sheet would cover the unlock sheet.
      if (!unlocked) setOpen(false);
      edit(async (integrations) => {
        const result = await integrations.webhooks.save(form);
        if ('fault' in result) return setFault(result.fault);
        setForm({ ...form, id: result.id });
        // It stays open when there is a new secret to copy.
        if (!result.hasNewSecret) setOpen(false);
        showNotice({ message: t('integrations.webhooks.saved') });
      });
    },
    remove: (id) => clear((integrations) => integrations.webhooks.remove(id).then(() => setOpen(false))),
  };
}

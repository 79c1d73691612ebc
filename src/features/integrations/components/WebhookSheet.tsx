import { useState, type ReactElement } from 'react';
import { useWords } from '@/components/core/Appearance';
import { Button } from '@/components/core/Button';
import { FieldError } from '@/components/forms/Field';
import { SwitchRow } from '@/components/lists/Row';
import { RowGroup } from '@/components/lists/RowGroup';
import { Sheet } from '@/components/layout/Sheet';
import { Text } from '@/components/core/Text';
import { ITEM_EVENTS, type ItemEvent } from '@/domain/integrations/webhooks';
import { CodeField } from '@/components/forms/CodeField';
import type { WebhookForm } from '@/services/integrations/webhooks';
import type { WebhookEditor } from '../hooks/useWebhookEditor';
import { SigningSecret } from './SigningSecret';

const EVENT_NAMES = { 'item.created': 'created', 'item.done': 'done', 'item.late': 'late' } as const;
const SENT_AS = {
  'item.created': 'item.created, item.withdrawn',
  'item.done': 'item.done, item.reopened',
  'item.late': 'item.late',
};

export function WebhookSheet({ form, editor }: { form: WebhookForm; editor: WebhookEditor }): ReactElement {
  const { t } = useWords();
  const { stored, fault, change } = editor;
  const [removing, setRemoving] = useState(false);
  const choose = (event: ItemEvent, on: boolean): void =>
    change({ events: ITEM_EVENTS.filter((each) => (each === event ? on : form.events.includes(each))) });

  // One sheet for both, since iOS cannot put up a second while the first is leaving.
  if (removing && stored) {
    return (
      <Sheet title={t('integrations.webhooks.remove')} onClose={() => setRemoving(false)}>
        <Text tone="muted">{t('integrations.webhooks.removeHint')}</Text>
        <Button hue="late" label={t('common.delete')} onPress={() => editor.remove(stored.id)} />
      </Sheet>
    );
  }

  return (
    <Sheet
      title={t(form.id ? 'integrations.webhooks.one' : 'integrations.webhooks.add')}
      onClose={editor.close}
      footer={<Button label={t('common.save')} busy={editor.busy} onPress={editor.save} />}
    >
      <CodeField
        label={t('integrations.webhooks.url')}
        hint={t('integrations.webhooks.urlHint')}
        placeholder="https://example.com/hook"
        inputMode="url"
        value={form.url}
        error={fault && fault !== 'events' ? t(`integrations.webhooks.fault.${fault}`) : null}
        onChangeText={(url) => change({ url })}
      />
      {!!stored?.secret && <SigningSecret key={stored.secret} secret={stored.secret} />}
      <RowGroup>
        {ITEM_EVENTS.map((event) => (
          <SwitchRow
            key={event}
            title={t(`integrations.webhooks.events.${EVENT_NAMES[event]}`)}
            hint={SENT_AS[event]}
            on={form.events.includes(event)}
            onChange={(on) => choose(event, on)}
          />
        ))}
      </RowGroup>
      {fault === 'events' && <FieldError>{t('integrations.webhooks.fault.events')}</FieldError>}
      {stored && (
        <>
          <RowGroup>
            <SwitchRow
              title={t('integrations.webhooks.enabled')}
              on={form.enabled}
              onChange={(enabled) => change({ enabled })}
            />
          </RowGroup>
          <Button look="plain" hue="late" label={t('integrations.webhooks.remove')} onPress={() => setRemoving(true)} />
        </>
      )}
    </Sheet>
  );
}

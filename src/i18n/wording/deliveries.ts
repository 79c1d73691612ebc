import { GONE, type Webhook } from '@/domain/integrations/webhooks';
import type { Words } from '../words';

/** Null is never tried, and 0 is no answer. */
export function statusText({ t }: Words, status: number | null): string {
  if (status === null) return t('integrations.webhooks.unused');
  return status ? t('integrations.status', { status }) : t('integrations.noAnswer');
}

export function webhookState(words: Words, { enabled, lastStatus }: Webhook, hasPro: boolean): string {
  if (!enabled) return words.t(lastStatus === GONE ? 'integrations.webhooks.gone' : 'integrations.webhooks.off');
  return hasPro ? statusText(words, lastStatus) : words.t('integrations.paused');
}

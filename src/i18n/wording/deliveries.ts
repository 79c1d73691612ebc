import type { Words } from '../words';

/** Null is never tried, and 0 is no answer. */
export function statusText({ t }: Words, status: number | null): string {
  if (status === null) return t('integrations.webhooks.unused');
  return status ? t('integrations.status', { status }) : t('integrations.noAnswer');
}

import { withoutUnseen } from '../common/text';
import { httpsAddress } from '../web/https';

export const AI_PROVIDERS = ['openai', 'anthropic', 'compatible'] as const;

export type AiProvider = (typeof AI_PROVIDERS)[number];

/** Its key lives in secure storage. */
export interface AiSetup {
  provider: AiProvider;
  baseUrl: string;
  model: string;
}

/** As typed. An empty key means the stored one. */
export interface AiForm extends AiSetup {
  key: string;
}

export type AiFault = 'baseUrl' | 'key' | 'keyMissing' | 'model';

const BASE_URLS = { openai: 'https://api.openai.com/v1', anthropic: 'https://api.anthropic.com/v1' };

/** People often paste the whole chat address, so that ending is dropped. */
export function baseUrlOf({ provider, baseUrl }: AiSetup): string | null {
  if (provider !== 'compatible') return BASE_URLS[provider];
  const url = httpsAddress(baseUrl);
  return url && url.origin + url.pathname.replace(/(\/chat\/completions)?\/*$/, '') + url.search;
}

export function endpointOf({ baseUrl }: AiSetup, path: string): string {
  const { origin, pathname, search } = new URL(baseUrl);
  return `${origin}${pathname.replace(/\/$/, '')}/${path}${search}`;
}

/** Null for text that cannot be a key: it has to fit in a header, and in the keychain. */
export function keyIn(text: string): string | null {
  const key = withoutUnseen(text).replace(/^Bearer\s+/i, '');
  return /^[!-~]{0,1500}$/.test(key) ? key : null;
}

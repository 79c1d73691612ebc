import type { Http } from './types';

export type Fetch = (url: string, init: RequestInit) => Promise<Pick<Response, 'status' | 'headers' | 'body'>>;

const MOST_BODY_BYTES = 4 * 1024 * 1024;
/** A browser reports a redirect that it did not follow as status 0. */
const REDIRECT = 302;

async function readJson(body: Response['body']): Promise<unknown> {
  const reader = body?.getReader();
  if (!reader) return undefined;
  const decoder = new TextDecoder();
  let [text, bytes] = ['', 0];
  for (let part = await reader.read(); !part.done; part = await reader.read()) {
    bytes += part.value.length;
    if (bytes > MOST_BODY_BYTES) return undefined;
    text += decoder.decode(part.value, { stream: true });
  }
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Sends no cookies and follows no redirect, so a key or signed body reaches only the host that it was meant for. */
export const createHttp =
  (fetch: Fetch): Http =>
  async ({ url, headers, body, timeoutMs, statusOnly }) => {
    const control = new AbortController();
    const timer = setTimeout(() => control.abort(), timeoutMs);
    try {
      const response = await fetch(url, {
        method: body === undefined ? 'GET' : 'POST',
        headers: body === undefined ? headers : { 'content-type': 'application/json', ...headers },
        body,
        redirect: 'manual',
        credentials: 'omit',
        signal: control.signal,
      });
      return {
        status: response.status || REDIRECT,
        retryAfterSeconds: Number(response.headers.get('retry-after')) || 0,
        json: statusOnly ? undefined : await readJson(response.body),
      };
    } catch {
      return null;
    } finally {
      clearTimeout(timer);
      // Lets go of a body that was left unread.
      control.abort();
    }
  };

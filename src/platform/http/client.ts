import { jsonIn } from '@/domain/web/json';
import { retryAfterSeconds } from '@/domain/web/retryAfter';
import type { Http } from './types';

export type Fetch = (url: string, init: RequestInit) => Promise<Pick<Response, 'status' | 'headers' | 'body'>>;

const MOST_BODY_BYTES = 4 * 1024 * 1024;
/** A browser reports a redirect that it did not follow as status 0. */
const REDIRECT = 302;

async function readText(body: Response['body'], mostBytes: number): Promise<string | undefined> {
  const reader = body?.getReader();
  if (!reader) return '';
  const decoder = new TextDecoder();
  let [text, bytes] = ['', 0];
  for (let part = await reader.read(); !part.done; part = await reader.read()) {
    bytes += part.value.length;
    if (bytes > mostBytes) return undefined;
    text += decoder.decode(part.value, { stream: true });
  }
  return text;
}

/** Sends no cookies and follows no redirect, so a key or signed body reaches only the host that it was meant for. */
export const createHttp =
  (fetch: Fetch): Http =>
  async ({ url, method, headers, body, timeoutMs, statusOnly, download }) => {
    const control = new AbortController();
    let timer = setTimeout(() => control.abort(), timeoutMs);
    try {
      const response = await fetch(url, {
        method: method ?? (body === undefined ? 'GET' : 'POST'),
        headers: body === undefined ? headers : { 'content-type': 'application/json', ...headers },
        body,
        redirect: 'manual',
        credentials: 'omit',
        signal: control.signal,
      });
      if (download) {
        clearTimeout(timer);
        timer = setTimeout(() => control.abort(), download.timeoutMs);
      }
      const text = statusOnly ? undefined : await readText(response.body, download?.mostBytes ?? MOST_BODY_BYTES);
      return {
        status: response.status || REDIRECT,
        retryAfterSeconds: retryAfterSeconds(
          response.headers.get('retry-after'),
          response.headers.get('date'),
          Date.now(),
        ),
        ...(download ? { text, json: undefined } : { json: jsonIn(text) }),
      };
    } catch {
      return null;
    } finally {
      clearTimeout(timer);
      // Lets go of a body that was left unread.
      control.abort();
    }
  };

import { clockTimeOf, dayOf, HOUR, MINUTE, type Instant } from '../time/days';
import { withoutUnseen } from '../common/text';
import { listAt, textAt, valueAt } from '../web/json';
import type { BotLink } from './botLink';

export interface BotMessage {
  updateId: number;
  /** Null unless it came from a private chat. */
  chatId: string | null;
  chatName: string;
  text: string;
  writtenAt: Instant | undefined;
}

export const MOST_MESSAGE_LENGTH = 4096;
export const UPDATES_PER_POLL = 100;
export const CODE_BYTES = 8;

/** 32 signs, none of which can be mistaken for another. */
const CODE_SIGNS = '23456789ABCDEFGHJKLMNPQRSTUVWXYZ';
const CODE_LIFE = 15 * MINUTE;
/** Telegram drops updates after a day, and after an idle week it numbers them afresh, perhaps lower. */
const OFFSET_LIFE = 48 * HOUR;

/** Also finds it inside BotFather's whole message. */
export const tokenIn = (text: string): string | null => /\d{5,16}:[\w-]{30,64}/.exec(withoutUnseen(text))?.[0] ?? null;

export const methodUrl = (token: string, method: string): string => `https://api.telegram.org/bot${token}/${method}`;

export const pairingFrom = (randomBytes: Uint8Array, now: Instant): BotLink['pairing'] => ({
  code: Array.from(randomBytes, (byte) => CODE_SIGNS[byte % CODE_SIGNS.length]).join(''),
  expiresAt: now + CODE_LIFE,
});

export const offsetOf = ({ lastUpdateId, lastUpdateAt }: BotLink, now: Instant): number =>
  now - lastUpdateAt < OFFSET_LIFE ? lastUpdateId + 1 : 0;

export const retryAfterIn = (json: unknown): number => Number(valueAt(json, 'parameters', 'retry_after')) || 0;

function dateOf(message: unknown): Instant | undefined {
  const seconds = valueAt(message, 'date');
  return typeof seconds === 'number' && seconds > 0 && seconds < 2 ** 32 ? seconds * 1000 : undefined;
}

/** A forwarded message gets its first sender and date above it, as Telegram writes them when one is copied. */
function headerOf(origin: unknown): string {
  const fullName = `${textAt(origin, 'sender_user', 'first_name')} ${textAt(origin, 'sender_user', 'last_name')}`;
  const [name, at] = [fullName.trim() || textAt(origin, 'sender_user_name'), dateOf(origin)];
  return name && at ? `${name}, [${dayOf(at)} ${clockTimeOf(at)}]\n` : '';
}

export const messagesIn = (json: unknown): BotMessage[] =>
  listAt(json, 'result').flatMap((update) => {
    const [updateId, message] = [valueAt(update, 'update_id'), valueAt(update, 'message')];
    if (typeof updateId !== 'number') return [];
    const text = (textAt(message, 'text') || textAt(message, 'caption')).slice(0, MOST_MESSAGE_LENGTH).trim();
    return {
      updateId,
      chatId: textAt(message, 'chat', 'type') === 'private' ? String(valueAt(message, 'chat', 'id')) : null,
      chatName: textAt(message, 'chat', 'first_name'),
      text: text && headerOf(valueAt(message, 'forward_origin')) + text,
      writtenAt: dateOf(message),
    };
  });

/** With no parse mode, so that titles stay plain text, and no preview, so that Telegram visits no link in them. */
export const replyBody = (chatId: string, text: string): string =>
  JSON.stringify({ chat_id: chatId, text, link_preview_options: { is_disabled: true } });

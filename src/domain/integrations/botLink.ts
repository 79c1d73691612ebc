import type { Instant } from '../time/days';

/** Its token lives in secure storage. */
export interface BotLink {
  username: string;
  /** The one chat that is listened to. */
  chatId: string | null;
  chatName: string;
  /** Open until a chat sends the code, or it expires. */
  pairing: { code: string; expiresAt: Instant } | null;
  lastUpdateId: number;
  lastUpdateAt: Instant;
  problem: 'rejected' | 'conflict' | 'unreachable' | null;
}

export const openCode = ({ pairing }: BotLink, now: Instant): string | null =>
  pairing && now < pairing.expiresAt ? pairing.code : null;

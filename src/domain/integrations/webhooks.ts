export const ITEM_EVENTS = ['item.created', 'item.done', 'item.late'] as const;

export type ItemEvent = (typeof ITEM_EVENTS)[number];

/** The last two take back one of the others, and go to whoever chose that one. */
export type SentEvent = ItemEvent | 'item.reopened' | 'item.withdrawn';

/** By this status a receiver asks to be sent nothing more. */
export const GONE = 410;

/** Its secret lives in secure storage. */
export interface Webhook {
  id: string;
  url: string;
  events: ItemEvent[];
  enabled: boolean;
  lastStatus: number | null;
}

export const ITEM_EVENTS = ['item.created', 'item.done', 'item.late'] as const;

export type ItemEvent = (typeof ITEM_EVENTS)[number];

/** Its secret lives in secure storage. */
export interface Webhook {
  id: string;
  url: string;
  events: ItemEvent[];
  enabled: boolean;
  lastStatus: number | null;
}

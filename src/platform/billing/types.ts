export interface Offer {
  /** As the store words it, in the buyer's currency. */
  price: string;
  familyShareable: boolean;
}

/** `pending` waits on a parent's approval or a slow payment, and grants nothing yet. */
export type PurchaseOutcome = 'purchased' | 'pending' | 'cancelled' | 'refused';

/** The app store's own billing. Every call rejects when the store cannot be reached. */
export interface Billing {
  soldHere: boolean;
  offer(): Promise<Offer>;
  purchasePro(): Promise<PurchaseOutcome>;
  /** May ask the user to sign in, so it runs only when they ask. Gives whether the account owns Pro. */
  restore(): Promise<boolean>;
  isPro(): Promise<boolean>;
  /** Told of an approval, a refund or a purchase made elsewhere. */
  onChange(listener: () => void): void;
}

export interface Offer {
  /** As the store words it, in the buyer's currency. */
  price: string;
  familyShareable: boolean;
}

/** `pending` waits on a parent's approval or a slow payment, and grants nothing yet. */
export type PurchaseOutcome = 'purchased' | 'pending' | 'cancelled' | 'refused';

/** `cancelled` means that the user closed the store's sign-in, which says nothing about what they own. */
export type RestoreOutcome = 'restored' | 'nothingToRestore' | 'cancelled';

/** The app store's own billing. Every call rejects when the store cannot be reached. */
export interface Billing {
  soldHere: boolean;
  offer(): Promise<Offer>;
  purchasePro(): Promise<PurchaseOutcome>;
  /** May ask the user to sign in, so it runs only when they ask. */
  restore(): Promise<RestoreOutcome>;
  isPro(): Promise<boolean>;
  /** Told of an approval, a refund or a purchase made elsewhere. */
  onChange(listener: () => void): void;
}

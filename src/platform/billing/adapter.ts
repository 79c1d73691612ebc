import { requireNativeModule, type NativeModule } from 'expo';
import type { Billing, Offer, PurchaseOutcome, RestoreOutcome } from './types';

/** The non-consumable product, in both App Store Connect and the Play Console. */
const PRODUCT_ID = 'app.promises.tracker.pro';

declare class StoreBilling extends NativeModule<{ onPurchasesChanged(): void }> {
  offer(productId: string): Promise<Offer>;
  purchase(productId: string): Promise<PurchaseOutcome>;
  restore(productId: string): Promise<RestoreOutcome>;
  owns(productId: string): Promise<boolean>;
}

const store = (): StoreBilling => requireNativeModule<StoreBilling>('StoreBilling');

export const billing: Billing = {
  soldHere: true,
  offer: async () => store().offer(PRODUCT_ID),
  purchasePro: async () => store().purchase(PRODUCT_ID),
  restore: async () => store().restore(PRODUCT_ID),
  isPro: async () => store().owns(PRODUCT_ID),
  onChange: (listener) => void store().addListener('onPurchasesChanged', listener),
};

import type { TextStore } from '../storage/types';
import type { Billing, PurchaseOutcome } from './types';

interface StoreAccount {
  /** Until it is set, the store gives no answer and the app keeps its last state. */
  owned: boolean | null;
  /** As after a reinstall: the purchase shows only once it is restored. */
  needsRestore: boolean;
  cancelsSignIn: boolean;
  nextPurchase: PurchaseOutcome;
  reachable: boolean;
  familyShareable: boolean;
}

export interface SettableBilling extends Billing {
  set(changed: Partial<StoreAccount>): Promise<void>;
}

const KEY = 'stand-in-store-account';
const NEW_ACCOUNT: StoreAccount = {
  owned: null,
  needsRestore: false,
  cancelsSignIn: false,
  nextPurchase: 'purchased',
  reachable: true,
  familyShareable: true,
};

export function createSettableBilling(storage: TextStore): SettableBilling {
  const listeners: (() => void)[] = [];
  const read = async (): Promise<StoreAccount> => ({ ...NEW_ACCOUNT, ...JSON.parse((await storage.get(KEY)) ?? '{}') });
  const save = async (changed: Partial<StoreAccount>): Promise<void> =>
    storage.set(KEY, JSON.stringify({ ...(await read()), ...changed }));

  async function reach(): Promise<StoreAccount> {
    const account = await read();
    if (!account.reachable) throw new Error('The store is unreachable');
    return account;
  }

  return {
    soldHere: true,
    offer: async () => ({ price: '$0.00', familyShareable: (await reach()).familyShareable }),
    async purchasePro() {
      const { nextPurchase } = await reach();
      if (nextPurchase === 'purchased') await save({ owned: true, needsRestore: false });
      return nextPurchase;
    },
    async restore() {
      const { owned, cancelsSignIn } = await reach();
      if (cancelsSignIn) return 'cancelled';
      await save({ needsRestore: false });
      return owned ? 'restored' : 'nothingToRestore';
    },
    async isPro() {
      const { owned, needsRestore } = await reach();
      if (owned === null) throw new Error('The store has no answer');
      return owned && !needsRestore;
    },
    onChange: (listener) => void listeners.push(listener),
    async set(changed) {
      await save(changed);
      listeners.forEach((listener) => listener());
    },
  };
}

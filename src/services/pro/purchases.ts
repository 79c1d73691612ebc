import type { Billing, PurchaseOutcome, RestoreOutcome } from '@/platform/billing/types';
import { opensApp } from '../core/news';
import type { Core } from '../core/types';

export type StoreOutcome = PurchaseOutcome | RestoreOutcome | 'unreachable';

export interface Purchases {
  buy(): Promise<StoreOutcome>;
  restore(): Promise<StoreOutcome>;
  /** Keeps `proUnlocked` in step with the store from now on. */
  follow(): void;
}

/** Only a clear answer from the store changes Pro. With none, the last state stands. */
export function createPurchases(core: Core, billing: Billing): Purchases {
  let grants = 0;

  async function record(proUnlocked: boolean): Promise<void> {
    if (core.state.getState().device.proUnlocked !== proUnlocked) await core.setDevice({ proUnlocked });
  }

  function grant(): Promise<void> {
    grants += 1;
    return record(true);
  }

  async function refresh(): Promise<void> {
    const grantsBefore = grants;
    const owned = await billing.isPro().catch(() => null);
    // Leaving the store's sheet resumes the app, so this question can be older than a purchase.
    if (owned !== null && grants === grantsBefore) await record(owned);
  }

  return {
    async buy() {
      const outcome = await billing.purchasePro().catch(() => 'unreachable' as const);
      if (outcome === 'purchased') await grant();
      return outcome;
    },

    async restore() {
      const outcome = await billing.restore().catch(() => 'unreachable' as const);
      if (outcome === 'restored') await grant();
      if (outcome === 'nothingToRestore') await record(false);
      return outcome;
    },

    follow() {
      billing.onChange(() => void refresh());
      core.follow(opensApp, refresh);
    },
  };
}

import type { Billing } from './types';

const noStore = (): Promise<never> => Promise.reject(new Error('A browser has no app store'));

const notSoldHere: Billing = {
  soldHere: false,
  offer: noStore,
  purchasePro: noStore,
  restore: noStore,
  isPro: async () => false,
  onChange: () => undefined,
};

// The development preview sells Pro for nothing. A release build drops this branch, and the stand-in with it.
// eslint-disable-next-line @typescript-eslint/no-require-imports
export const billing: Billing = __DEV__ ? (require('./adapter.standin') as { billing: Billing }).billing : notSoldHere;

import { billing } from '@/platform/billing/adapter';
import { onReturn } from '@/platform/lock/absence';
import { ownerCheck } from '@/platform/lock/adapter';
import { core } from '../core/live';
import { createLock } from './lock';
import { createPurchases } from './purchases';

export const purchases = createPurchases(core, billing);
export const lock = createLock(core, ownerCheck);
export const { soldHere, offer: readOffer } = billing;

export function startPro(): void {
  onReturn(lock.returnedAfter);
  purchases.follow();
}

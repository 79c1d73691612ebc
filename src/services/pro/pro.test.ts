import { MINUTE } from '@/domain/time/days';
import { createSettableBilling } from '@/platform/billing/memory';
import { createMemoryTextStore } from '@/platform/storage/memory';
import { startDevice } from '@/testing/device';
import { createLock } from './lock';
import { createPurchases } from './purchases';

async function shopper(account = {}) {
  const [device, billing] = [await startDevice(), createSettableBilling(createMemoryTextStore())];
  await billing.set({ owned: false, ...account });
  const purchases = createPurchases(device.core, billing);
  purchases.follow();
  const resume = () => device.openAt('2027-01-06T11:00');
  return { billing, purchases, resume, hasPro: () => device.state().device.proUnlocked };
}

test.each(['cancelled', 'refused', 'pending'])('a %s purchase changes nothing', async (nextPurchase) => {
  const { purchases, hasPro } = await shopper({ nextPurchase });
  expect([await purchases.buy(), hasPro()]).toEqual([nextPurchase, false]);
});

test('a later approval grants Pro, an unreachable store keeps it, and a refund takes it', async () => {
  const { billing, purchases, resume, hasPro } = await shopper({ owned: true });
  await resume();
  await billing.set({ owned: false, reachable: false });
  await resume();
  expect([await purchases.restore(), await purchases.buy(), hasPro()]).toEqual(['unreachable', 'unreachable', true]);
  await billing.set({ reachable: true });
  await resume();
  expect([hasPro(), await purchases.restore()]).toEqual([false, 'nothingToRestore']);
});

test('acceptance check 10: Restore Purchases unlocks Pro after a reinstall', async () => {
  const { purchases, resume, hasPro } = await shopper({ owned: true, needsRestore: true });
  await resume();
  expect([hasPro(), await purchases.restore(), hasPro()]).toEqual([false, 'restored', true]);
});

test.each([true, false])('cancelling the sign-in for Restore Purchases leaves Pro as %s', async (hadPro) => {
  const { purchases, resume, hasPro } = await shopper({ owned: true, needsRestore: !hadPro, cancelsSignIn: true });
  await resume();
  expect([await purchases.restore(), hasPro()]).toEqual(['cancelled', hadPro]);
});

test('a slow answer from before a purchase does not take it back', async () => {
  const { billing, purchases, resume, hasPro } = await shopper();
  billing.isPro = () => purchases.buy().then(() => false);
  await resume();
  expect(hasPro()).toBe(true);
});

test('the lock opens and switches only for the owner, and shuts at once and after a minute away', async () => {
  const { core, state } = await startDevice();
  const phone = { hasPasscode: false, heldByOwner: true };
  const lock = createLock(core, { isSetUp: async () => phone.hasPasscode, passes: async () => phone.heldByOwner });
  expect(await lock.setEnabled(true)).toBe('notSetUp');
  phone.hasPasscode = true;
  expect(await lock.setEnabled(true)).toBe('changed');

  phone.heldByOwner = false;
  expect(await lock.open()).toBe(false);
  phone.heldByOwner = true;
  await lock.open();

  phone.heldByOwner = false;
  lock.returnedAfter(MINUTE / 2);
  expect([await lock.open(), await lock.setEnabled(false)]).toEqual([true, 'refused']);
  lock.returnedAfter(2 * MINUTE);
  expect([await lock.open(), state().device.proLockEnabled]).toEqual([false, true]);
  phone.hasPasscode = false;
  expect(await lock.open()).toBe(true);
});

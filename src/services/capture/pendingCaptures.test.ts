import { LIMITS } from '@/domain/records/limits';
import { createMemoryShares } from '@/platform/shares/memory';
import { startDevice } from '@/testing/device';
import { wantedLink } from '../links';
import {
  addPendingCapture,
  CaptureTooLong,
  discardPendingCapture,
  listPendingCaptures,
  removePendingCapture,
} from './pendingCaptures';
import { receiveShares, shareRefusal } from './shares';

const add = ({ core }, id, text = 'Call Sam') =>
  core.write('app', (writer) => addPendingCapture(writer, { id, text, source: 'bot' }));
const waiting = ({ core }) => core.read(listPendingCaptures);

describe('pending captures', () => {
  test('wait through a restart, and create no item', async () => {
    const phone = await startDevice();
    await add(phone, 'a');
    await phone.restart();
    expect(await waiting(phone)).toMatchObject([{ id: 'a', text: 'Call Sam', source: 'bot' }]);
    expect(phone.state().open).toEqual([]);
  });

  test('arrive once, even when delivered again after being confirmed', async () => {
    const phone = await startDevice();
    expect([await add(phone, 'a'), await add(phone, 'a')]).toEqual([true, false]);
    await phone.core.write('app', (writer) => removePendingCapture(writer, 'a'));
    await add(phone, 'a');
    expect(await waiting(phone)).toEqual([]);
  });

  test('take text up to the limit, and no blank text', async () => {
    const phone = await startDevice();
    expect(await add(phone, 'a', 'x'.repeat(LIMITS.capturedTextLength))).toBe(true);
    expect(await add(phone, 'b', ' \n')).toBe(false);
    await expect(add(phone, 'c', 'x'.repeat(LIMITS.capturedTextLength + 1))).rejects.toThrow(CaptureTooLong);
  });

  test('come back in their place when a discard is undone', async () => {
    const phone = await startDevice();
    await add(phone, 'older');
    phone.clock.now += 1;
    await add(phone, 'newer');
    const before = await waiting(phone);
    const undo = await discardPendingCapture(phone.core, before[1]);
    expect(await waiting(phone)).toMatchObject([{ id: 'newer' }]);
    await undo();
    expect(await waiting(phone)).toEqual(before);
  });
});

describe('the share sheet', () => {
  async function launchedBy(text) {
    const phone = await startDevice();
    const shares = Object.assign(createMemoryShares(), { text });
    receiveShares(phone.core, shares);
    await phone.core.wake('launch');
    return { phone, shares };
  }

  test('from a cold start, stores the text once and opens Capture on it', async () => {
    const { phone } = await launchedBy('Read https://example.com/?a=1&b=2#c');
    await phone.openAt('2027-01-06T10:01');
    await phone.openAt('2027-01-06T10:02');
    const captures = await waiting(phone);
    expect(captures).toMatchObject([{ text: 'Read https://example.com/?a=1&b=2#c', source: 'share' }]);
    expect(wantedLink.getState().path).toBe(`capture?pendingId=${captures[0].id}`);
  });

  test('refuses too much text, and says why', async () => {
    const { phone, shares } = await launchedBy('x'.repeat(LIMITS.capturedTextLength + 1));
    await phone.core.settled();
    expect([shareRefusal.getState(), shares.text, await waiting(phone)]).toEqual(['tooLong', '', []]);
  });

  test('keeps the text through a failed save', async () => {
    const { phone } = await launchedBy('Call Sam');
    jest.spyOn(phone.core, 'write').mockRejectedValueOnce(new Error('disk full'));
    await phone.core.settled();
    expect(shareRefusal.getState()).toBe('notSaved');
    await phone.openAt('2027-01-06T10:05');
    expect(await waiting(phone)).toMatchObject([{ text: 'Call Sam' }]);
    expect(shareRefusal.getState()).toBeNull();
  });
});

import { createMemoryTextStore } from '@/platform/storage/memory';
import { createKeptDrafts } from './keptDrafts';

async function start(storage) {
  const drafts = createKeptDrafts(storage);
  await drafts.load();
  return drafts;
}

test('drafts outlast a restart until they are forgotten, and the latest is mentioned first, once', async () => {
  const storage = createMemoryTextStore();
  const first = await start(storage);
  await first.keep('item/1', { note: 'ref' });
  await first.keep('item/2', { note: 'gone' });
  await first.keep('capture', { text: 'سأرسل' });
  await first.keep('item/2', undefined);
  expect(await first.takeLeftOver()).toEqual([]);

  expect(await (await start(storage)).takeLeftOver()).toEqual(['capture', 'item/1']);
  const third = await start(storage);
  expect(await third.takeLeftOver()).toEqual([]);
  expect(third.state.getState()).toEqual({ 'item/1': { note: 'ref' }, capture: { text: 'سأرسل' } });
});

test('a paste far past the limit does not cost the other drafts', async () => {
  const storage = createMemoryTextStore();
  const drafts = await start(storage);
  await drafts.keep('item/1', { note: 'ref' });
  await drafts.keep('capture', { text: 'x'.repeat(3_000_000) });
  expect((await start(storage)).state.getState()).toEqual({ 'item/1': { note: 'ref' } });
});

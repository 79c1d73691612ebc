import { takingTurns } from './turns';

test('work waits for the work before it, even work that fails', async () => {
  const inTurn = takingTurns();
  const ended = [];
  const slow = inTurn(async () => {
    await new Promise((resolve) => setTimeout(resolve));
    ended.push('slow');
    throw new Error('full');
  });
  const quick = inTurn(async () => ended.push('quick'));
  await expect(slow).rejects.toThrow('full');
  await quick;
  expect(ended).toEqual(['slow', 'quick']);
});

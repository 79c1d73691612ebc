import { expect, test } from './support/fixtures';

test('with default settings, no request leaves the page’s origin', async ({ app, page, context }) => {
  const requested = [];
  context.on('request', (request) => requested.push(request.url()));
  await app.install();
  await app.field('The promise, in a sentence').fill('Dana will send the deck tomorrow');
  await app.button('Save').click();
  await app.button(/deck, From Dana/).click();
  await app.button('Follow up').click();
  await expect(page.getByRole('textbox')).toHaveValue(/Dana/);
  for (const path of ['today', 'people', 'notes', 'settings', 'capture', 'alerts', 'backup', 'sync'])
    await app.open(path);
  expect(requested.length).toBeGreaterThan(10);
  expect(requested.filter((url) => new URL(url).origin !== app.origin && !url.startsWith('data:'))).toEqual([]);
});

import { AppPage } from './pages/AppPage';
import { anItem, expect, test } from './support/fixtures';

const SERVER = 'https://dav.example/promises/';

/** Answers in the server's place, so nothing leaves the browser. */
async function serveWebDav({ page }: AppPage, server: { files: Map<string, string>; down: boolean }) {
  await page.route(`${SERVER}**`, (route) => {
    const request = route.request();
    const name = request.url().slice(SERVER.length);
    if (server.down) return route.abort();
    if (request.headers().authorization !== `Basic ${btoa('sam:secret')}`) return route.fulfill({ status: 401 });
    if (request.method() === 'PUT') server.files.set(name, request.postData());
    const listing = [...server.files.keys()].map((file) => `<response><href>/${file}</href></response>`).join('');
    return route.fulfill({
      body: name ? server.files.get(name) : `<multistatus xmlns="DAV:">${listing}</multistatus>`,
    });
  });
}

async function turnOn(app: AppPage, password: string) {
  await app.field('Folder address').fill(SERVER);
  await app.field('User name').fill('sam');
  await app.page.getByLabel('Password').fill(password);
  await app.button('Turn on sync').click();
}

test('a promise reaches a second device, and trouble pauses sync', async ({ app, browser }) => {
  const server = { files: new Map<string, string>(), down: false };
  await serveWebDav(app, server);
  await app.start({ path: 'sync', records: { item: [anItem({ title: 'Return the ladder' })] } });
  await turnOn(app, 'wrong');
  await expect(app.text('The user name or password was refused.')).toBeVisible();
  await app.expectAccessible();
  await turnOn(app, 'secret');
  await expect(app.text(/^Today · /)).toBeVisible();

  const tablet = new AppPage(await (await browser.newContext()).newPage(), app.origin);
  await serveWebDav(tablet, server);
  await tablet.start({ path: 'sync' });
  await turnOn(tablet, 'secret');
  await expect(tablet.text(/^Today · /)).toBeVisible();
  const arrived = await tablet.page.evaluate(() => window.standIns.core.state.getState().open);
  expect(arrived).toMatchObject([{ title: 'Return the ladder' }]);

  server.down = true;
  await app.open('sync');
  await expect(app.text(/^Sync paused/)).toBeVisible();
  server.down = false;
  await app.button('Try again').click();
  await expect(app.text(/^Sync paused/)).toBeHidden();
});

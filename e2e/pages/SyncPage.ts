import { createFakeWebDav } from '../../src/testing/fakeWebDav';
import type { AppPage } from './AppPage';

const SERVER = 'https://dav.example/promises/';

export class SyncPage {
  constructor(private readonly app: AppPage) {}

  /** Answers in a WebDAV server's place, so nothing leaves the browser. */
  serve = (server = createFakeWebDav()) =>
    this.app.page.route(`${SERVER}**`, (route) => {
      const request = route.request();
      const reply = server.answer({
        method: request.method(),
        path: request.url().slice(SERVER.length),
        authorization: request.headers().authorization,
        body: request.postData() ?? undefined,
      });
      return reply ? route.fulfill({ status: reply.status, body: reply.text }) : route.abort();
    });

  goOffline = () => this.app.page.route(`${SERVER}**`, (route) => route.abort());

  async turnOn(password = 'secret') {
    const { app } = this;
    await app.field(app.t('sync.address')).fill(SERVER);
    await app.field(app.t('sync.user')).fill('sam');
    await app.page.getByLabel(app.t('sync.password')).fill(password);
    await app.button(app.t('sync.turnOn')).click();
  }

  serveAndTurnOn = () => this.serve().then(() => this.turnOn());
}

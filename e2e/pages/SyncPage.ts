import type { AppPage } from './AppPage';

const SERVER = 'https://dav.example/promises/';

export class SyncPage {
  constructor(private readonly app: AppPage) {}

  /** Answers in a WebDAV server's place, so nothing leaves the browser. */
  serve = (server = { files: new Map<string, string>(), down: false }) =>
    this.app.page.route(`${SERVER}**`, (route) => {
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

  async turnOn(password = 'secret') {
    const { app } = this;
    await app.field(app.t('sync.address')).fill(SERVER);
    await app.field(app.t('sync.user')).fill('sam');
    await app.page.getByLabel(app.t('sync.password')).fill(password);
    await app.button(app.t('sync.turnOn')).click();
  }

  serveAndTurnOn = () => this.serve().then(() => this.turnOn());
}

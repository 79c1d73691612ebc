import { expect, type CDPSession } from '@playwright/test';
import { AppPage } from './AppPage';

const PAGE_SIZE = 4096;

export type Damage =
  'a bad header' | 'a file cut short' | 'an emptied file' | { pageHolding: string } | { page: number };

/** Runs in the page. SQLite's files have random names there, and start with one page that holds the real one. */
async function damageFile([damage, pageSize]: [Damage, number]) {
  const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
  for await (const handle of folder.values()) {
    const bytes = new Uint8Array(await (await handle.getFile()).arrayBuffer());
    const text = new TextDecoder('latin1').decode(bytes);
    if (!/^[^\0]*promises\.db\0/.test(text)) continue;
    const page = damage.page ?? Math.floor(text.lastIndexOf(damage.pageHolding) / pageSize);
    if (typeof damage === 'object') bytes.fill(0xa5, page * pageSize, (page + 1) * pageSize);
    if (damage === 'a bad header') bytes.fill(0xa5, pageSize, pageSize + 100);
    const length = { 'a file cut short': bytes.length - 10 * pageSize, 'an emptied file': pageSize }[damage];
    const file = await handle.createWritable();
    await file.write(bytes.slice(0, length));
    await file.close();
  }
}

/** Runs in the page. The database hears nothing more from its first commit after a statement that holds `text`. */
function stallCommitAfter(text: string) {
  const send = Worker.prototype.postMessage;
  let seen = false;
  Worker.prototype.postMessage = function (message) {
    seen ||= JSON.stringify(message).includes(text);
    window.stalled ||= seen && message.data?.source === 'COMMIT';
    if (!window.stalled) send.call(this, message);
  };
}

/** Does to the browser's real database what bad luck does to a phone's. */
export class StoragePage {
  private browser?: CDPSession;

  constructor(private readonly app: AppPage) {}

  sql = (statement: string) =>
    this.app.page.evaluate((text) => window.standIns.core.read((db) => db.values(text)), statement);

  async expectItems(count: number) {
    expect(await this.sql('SELECT count(*) FROM items')).toEqual([[count]]);
    expect(await this.sql('PRAGMA integrity_check')).toEqual([['ok']]);
  }

  /** Limits the origin to so many bytes, or lifts the limit. */
  async setQuota(quotaSize?: number) {
    const { page, origin } = this.app;
    this.browser ??= await page.context().newCDPSession(page);
    await this.browser.send('Storage.overrideQuotaForOrigin', { origin, quotaSize });
  }

  /** Closes the app, damages its file and opens it again. */
  async damage(damage: Damage) {
    const { page, origin } = this.app;
    await this.sql('PRAGMA wal_checkpoint(TRUNCATE)');
    await page.goto(`${origin}/metadata.json`);
    // The closed page lets go of its files a moment later.
    await expect(() => page.evaluate(damageFile, [damage, PAGE_SIZE])).toPass();
    await page.goto(origin);
  }

  async damageIndex(name: string) {
    const [[page]] = await this.sql(`SELECT rootpage FROM sqlite_schema WHERE name = '${name}'`);
    await this.damage({ page });
  }

  /** Closes the page just before it would commit the statement that holds `text`, and gives a new one. */
  async killDuring(text: string, work: () => Promise<unknown>) {
    const { page, origin } = this.app;
    await page.addInitScript(stallCommitAfter, text);
    await page.evaluate(stallCommitAfter, text);
    await work();
    await page.waitForFunction(() => window.stalled);
    await page.close();
    return new AppPage(await page.context().newPage(), origin);
  }
}

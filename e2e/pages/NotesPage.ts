import { expect } from '@playwright/test';
import type { AppPage } from './AppPage';

/** Shares of a page's width and height, from its top left corner. */
export type Spot = readonly [x: number, y: number];

export const A4 = 297 / 210;

/** Draws through `spots` on the canvas named `name`, whose page is `shape` times as high as it is wide. */
export async function drawOn(app: AppPage, name: RegExp, shape: number, spots: readonly Spot[]) {
  const box = (await app.page.getByRole('img', { name }).boundingBox())!;
  const width = Math.min(box.width, box.height / shape);
  const [left, top] = [box.x + (box.width - width) / 2, box.y + (box.height - width * shape) / 2];
  for (const [index, [x, y]] of spots.entries()) {
    await app.page.mouse.move(left + x * width, top + y * width * shape, { steps: index ? 4 : 1 });
    if (index === 0) await app.page.mouse.down();
  }
  await app.page.mouse.up();
}

export class NotesPage {
  constructor(readonly app: AppPage) {}

  row = (name: string) => this.app.button(new RegExp(`^${name}, `));

  canvas = (page: number, count: number) =>
    this.app.page.getByRole('img', { name: this.app.t('notes.canvas', { page, count }) });

  tool = (name: 'pen' | 'eraser') => this.app.page.getByRole('radio', { name: this.app.t(`notes.${name}`) }).click();

  draw = (spots: readonly Spot[], shape = A4) => drawOn(this.app, /^(Page|الصفحة) /, shape, spots);

  async create(what: 'newNotebook' | 'newFolder', name: string, paper?: string) {
    await this.app.button(this.app.t('notes.add')).click();
    await this.app.button(this.app.t(`notes.${what}`)).click();
    await this.app.field(this.app.t('notes.name')).fill(name);
    if (paper) await this.app.page.getByRole('radio', { name: paper }).click();
    await this.app.button(this.app.t('notes.create')).click();
  }

  /** From the open add sheet. */
  async importPdf(name: string, buffer: Buffer) {
    const chooser = this.app.page.waitForEvent('filechooser');
    await this.app.button(this.app.t('notes.importPdf')).click();
    await (await chooser).setFiles({ name, mimeType: 'application/pdf', buffer });
  }

  async act(name: string, action: string) {
    await this.app.button(new RegExp(`^More for .?${name}.?$`)).click();
    await this.app.button(action).click();
  }

  /** Gives the path of the exported file. */
  async export() {
    const download = this.app.page.waitForEvent('download');
    await this.app.button(this.app.t('notes.export')).click();
    return (await download).path();
  }

  /** Leaves the editor, and waits until the database has nothing more to do. */
  async close() {
    await this.app.button(this.app.t('common.back')).click();
    await expect(this.app.button(this.app.t('notes.add'))).toBeVisible();
    await this.app.page.evaluate(() => window.standIns.core.read(async () => null));
  }
}

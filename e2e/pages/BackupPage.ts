import type { FileChooser } from '@playwright/test';
import type { AppPage } from './AppPage';

export class BackupPage {
  constructor(private readonly app: AppPage) {}

  async choose(file: Parameters<FileChooser['setFiles']>[0]) {
    const chooser = this.app.page.waitForEvent('filechooser');
    await this.app.button(this.app.t('backup.import')).click();
    await (await chooser).setFiles(file);
  }

  chooseJson = (backup: object) =>
    this.choose({ name: 'b.json', mimeType: 'application/json', buffer: Buffer.from(JSON.stringify(backup)) });
}

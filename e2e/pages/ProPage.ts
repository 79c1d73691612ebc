import { expect } from '@playwright/test';
import type { AppPage } from './AppPage';

/** The unlock, and the screens that it opens. */
export class ProPage {
  constructor(readonly app: AppPage) {}

  setStoreAccount = (account: object) =>
    this.app.page.evaluate((changed) => window.standIns.billing.set(changed), account);

  offer = () => this.app.button(/^Unlock Pro/);

  async saveAiKey(key: string) {
    const { app } = this;
    await app.page.getByLabel(app.t('ai.key')).fill(key);
    await app.field(app.t('ai.model')).fill('small');
    await app.button(app.t('common.save')).click();
    await expect(app.text(app.t('ai.saved'))).toBeVisible();
  }

  async say(text: string) {
    await this.app.field(this.app.t('assistant.input')).fill(text);
    await this.app.button(this.app.t('assistant.send')).click();
  }

  agreeToSend = () =>
    this.app.page
      .getByRole('dialog')
      .getByRole('button', { name: this.app.t('ai.consent.send'), exact: true })
      .click();

  async addWebhook(url: string) {
    const { app } = this;
    await app.button(app.t('integrations.webhooks.add')).click();
    await app.field(app.t('integrations.webhooks.url')).fill(url);
    await app.button(app.t('common.save')).click();
  }

  async connectBot(token: string) {
    await this.app.page.getByLabel(this.app.t('integrations.bot.token')).fill(token);
    await this.app.button(this.app.t('integrations.bot.connect')).click();
  }

  pairingCode = () => this.app.text(/^[2-9A-Z]{8}$/).innerText();
}

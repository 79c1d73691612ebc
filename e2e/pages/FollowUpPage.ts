import type { AppPage } from './AppPage';

export class FollowUpPage {
  constructor(readonly app: AppPage) {}

  draft = () => this.app.field(this.app.t('followUp.message'));

  choose = (name: string) => this.app.page.getByRole('radio', { name }).click();

  async chat(channel: 'whatsApp' | 'sms') {
    await this.app.button(this.app.t('followUp.chatApp')).click();
    await this.app.button(new RegExp(`^${this.app.t(`followUp.channels.${channel}`)}`)).click();
  }

  /** The links and text that other apps were given. */
  handedOver = (): Promise<string[]> => this.app.page.evaluate(() => window.standIns.messaging.received);
}

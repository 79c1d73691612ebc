import { expect } from '@playwright/test';
import type { Alert, AlertResponse } from '../../src/platform/scheduler/types';
import type { AppPage } from './AppPage';

/** The alert settings, and the stand-in for the system that shows alerts. */
export class AlertsPage {
  constructor(private readonly app: AppPage) {}

  toggle = (setting: 'ring' | 'hide' | 'early' | 'brief') =>
    this.app.page.getByRole('switch', { name: this.app.t(`nudges.settings.${setting}`) }).click();

  pending = (): Promise<Alert[]> => this.app.page.evaluate(() => window.standIns.scheduler?.pending() ?? []);

  async firstPending(kind: Alert['data']['kind']): Promise<Alert> {
    const find = async () => (await this.pending()).find(({ data }) => data.kind === kind);
    await expect.poll(find).toBeTruthy();
    return (await find())!;
  }

  press = ({ id, data }: Alert, action: AlertResponse['action']) =>
    this.app.page.evaluate((response) => window.standIns.scheduler.press(response), { id, data, action });

  /** As if the user changed the system's settings and came back. */
  async changeSystem(changed: { scheduler?: object; calendar?: object }) {
    await this.app.page.waitForFunction(() => window.standIns.scheduler && window.standIns.calendar);
    await this.app.page.evaluate(({ scheduler, calendar }) => {
      Object.assign(window.standIns.scheduler.system, scheduler);
      Object.assign(window.standIns.calendar.system, calendar);
      return window.standIns.core.wake('resume');
    }, changed);
  }
}

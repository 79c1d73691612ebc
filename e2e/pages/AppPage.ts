import AxeBuilder from '@axe-core/playwright';
import { expect, type Locator, type Page } from '@playwright/test';
import type { RecordKind, Records } from '../../src/domain/records/kinds';
import type { Language } from '../../src/domain/records/types';
import type { DeviceSettings, Settings } from '../../src/domain/records/settings';
import { wordsFor, type StringKey } from '../../src/i18n/words';

export interface Start {
  /** A route's path, such as `ledger` or `item/42`. */
  path?: string;
  /** Wall time in Riyadh. The clock runs on from there. */
  time?: string;
  language?: Language;
  records?: { [K in RecordKind]?: Records[K][] };
  settings?: Partial<Settings>;
  device?: Partial<DeviceSettings>;
  /** 2 is twice the usual text size. */
  textScale?: number;
}

/** As long as a title can be. */
export const LONGEST_TITLE: Record<Language, string> = {
  en: 'Send the signed contract and the revised floor plans to the office. '.repeat(3).slice(0, 200),
  ar: 'إرسال العقد الموقّع ومخططات الطوابق المعدّلة إلى المكتب الرئيسي قبل الظهر. '.repeat(3).slice(0, 200),
};

/** Runs in the page. Names the text and controls that cross a side of the screen, or text that spills from its box. */
function findOverflow() {
  const controls = 'button, input, textarea, [role=checkbox], [role=radio], [role=tab]';
  return [...document.querySelectorAll<HTMLElement>('body *')]
    .filter((element) => {
      const isText = [...element.childNodes].some((node) => node instanceof Text && node.data.trim());
      if (!(isText || element.matches(controls)) || !element.checkVisibility()) return false;
      const { left, right } = element.getBoundingClientRect();
      const { overflowX } = getComputedStyle(element);
      const spills = isText && overflowX === 'visible' && element.scrollWidth > element.clientWidth + 1;
      return spills || left < -1 || right > innerWidth + 1;
    })
    .map((element) => element.ariaLabel ?? element.textContent);
}

/** What every browser test needs. Each screen's own page object builds on it. */
export class AppPage {
  language: Language = 'en';

  constructor(
    readonly page: Page,
    readonly origin: string,
  ) {}

  /** A fresh install, which opens on Welcome. */
  async install({ time = '2027-01-06T10:00', textScale }: Start = {}) {
    await this.page.clock.install({ time: new Date(`${time}+03:00`) });
    if (textScale) {
      const browser = await this.page.context().newCDPSession(this.page);
      await browser.send('Page.enable');
      await browser.send('Page.setFontSizes', { fontSizes: { standard: 16 * textScale } });
    }
    await this.page.goto(this.origin);
    await this.ready();
  }

  /** Past Welcome, with the given data stored, opened on `path`. */
  async start(start: Start = {}) {
    const { path = 'today', language = 'en', records = {}, settings, device } = start;
    this.language = language;
    await this.install(start);
    await this.page.evaluate((seed) => window.standIns.seed(seed), {
      records,
      settings: { uiLanguage: language, ...settings },
      device: { welcomed: true, ...device },
    });
    await this.open(path);
  }

  /** `start` on the smallest phone, at twice the text size. */
  async startCramped(start: Start) {
    await this.page.setViewportSize({ width: 320, height: 568 });
    await this.start({ ...start, textScale: 2 });
  }

  /** Starts the app again, on `path`. */
  async open(path: string) {
    await this.page.goto(`${this.origin}/?/${path}`);
    await this.ready();
  }

  /** Makes the real database fail every write, as it does on a full disk. */
  refuseWrites = (refusing: boolean) =>
    this.page.evaluate((on) => window.standIns.core.read((db) => db.run(`PRAGMA query_only = ${on}`)), refusing);

  ready = () => expect(this.page.getByRole('heading', { level: 1 }).first()).toBeVisible();

  t = (key: StringKey, values?: Record<string, string | number>) => wordsFor(this.language).t(key, values);

  button = (name: string | RegExp) => this.page.getByRole('button', { name, exact: true });

  /** A row's button, such as "Done: Send the file". */
  actionOn = (action: StringKey, title: string) =>
    this.button(this.t('item.actionOn', { action: this.t(action), title }));

  field = (name: string) => this.page.getByRole('textbox', { name, exact: true });

  /** Screens behind the front one stay in the page, so this looks only at what is visible. */
  text = (text: string | RegExp) => this.page.getByText(text).filter({ visible: true });

  tab = (name: 'Today' | 'Ledger' | 'People' | 'Notes' | 'Settings') =>
    this.page.getByRole('tab', { name: this.t(`common.tabs.${name}`) }).click();

  /** Each action can be scrolled to and tapped, nothing runs off the sides, and axe finds nothing serious. */
  async expectFits(...mainActions: Locator[]) {
    for (const action of mainActions) await action.click({ trial: true });
    await expect.poll(() => this.page.evaluate(findOverflow)).toEqual([]);
    await this.expectAccessible();
  }

  async expectAccessible() {
    const { violations } = await new AxeBuilder({ page: this.page }).analyze();
    const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
    expect(serious.map(({ id, nodes }) => `${id}: ${nodes.map(({ html }) => html.slice(0, 200)).join('\n')}`)).toEqual(
      [],
    );
  }
}

import { expect } from '@playwright/test';
import type { Item } from '../../src/domain/records/types';
import type { RingName } from '../../src/domain/today/rings';
import { anItem, aPerson } from '../../src/testing/records';
import type { AppPage } from './AppPage';

export const inRiyadh = (wallTime: string) => Date.parse(`${wallTime}+03:00`);

export const doneAt = (wallTime: string): Partial<Item> => ({ status: 'done', completedAt: inRiyadh(wallTime) });

const WORDING = {
  en: {
    names: ['Ahmed', 'Dana', 'Omar', 'Priya'],
    titles: [
      'Signed contract',
      'Send the board deck',
      'Site photos',
      'Book the meeting room',
      'Budget figures',
      'Return the ladder',
      'Lentil soup recipe',
      'Review the CV',
    ],
  },
  ar: {
    names: ['أحمد', 'دانة', 'عمر', 'نورة'],
    titles: [
      'العقد الموقّع',
      'إرسال عرض المجلس',
      'صور الموقع',
      'حجز قاعة الاجتماعات',
      'أرقام الميزانية',
      'إعادة السلّم',
      'وصفة شوربة العدس',
      'مراجعة السيرة الذاتية',
    ],
  },
};

/** Wednesday 6 January 2027: one late, two open and two done today, and a few ahead. */
export function typicalDay(language: 'en' | 'ar') {
  const { names, titles } = WORDING[language];
  const owed = { direction: 'owed_to_me' } as const;
  const fields: Partial<Item>[] = [
    { ...owed, personId: 'p0', dueAt: '2027-01-04' },
    { personId: 'p1', dueAt: '2027-01-06T12:00:00.000Z', urgency: 'high' },
    { ...owed, personId: 'p2', dueAt: '2027-01-06' },
    { personId: 'p1', dueAt: '2027-01-06', ...doneAt('2027-01-06T08:30') },
    { ...owed, personId: 'p0', dueAt: '2027-01-06', ...doneAt('2027-01-06T09:00') },
    { personId: 'p2', dueAt: '2027-01-07', postponeCount: 2 },
    { ...owed, personId: 'p3', createdAt: inRiyadh('2026-12-25T12:00') },
    { personId: 'p3', dueAt: '2027-01-14' },
  ];
  return {
    person: names.map((name, index) => aPerson({ id: `p${index}`, name })),
    item: fields.map((each, index) => anItem({ id: `i${index}`, title: titles[index], language, ...each })),
  };
}

export class TodayPage {
  constructor(readonly app: AppPage) {}

  ring = (name: RingName, done: number, total: number) =>
    this.app.page.getByRole('button', { name: this.app.t(`today.ringSpoken.${name}`, { done, total }) });

  async expectRings(...[dueToday, iOwe, owedToMe]: [done: number, total: number][]) {
    await expect(this.ring('dueToday', ...dueToday)).toBeVisible();
    await expect(this.ring('iOwe', ...iOwe)).toBeVisible();
    await expect(this.ring('owedToMe', ...owedToMe)).toBeVisible();
  }

  /** They take the place of the still ones a moment after start. */
  get movingRings() {
    return this.app.page.locator('circle[stroke-dashoffset]');
  }

  section = (title: string, total: number) =>
    this.app.page.getByRole('heading', { name: this.app.t('today.counted', { title, total }), exact: true });

  finish = (title: string) => this.app.actionOn('item.done', title).click();

  async snooze(title: string) {
    await this.app.actionOn('today.more', title).click();
    await this.app.button(this.app.t('item.snooze')).click();
  }
}

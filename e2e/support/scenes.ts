import type { Language } from '../../src/domain/records/types';
import type { StringKey } from '../../src/i18n/words';
import { aFolder, aNotebook } from '../../src/testing/notes';
import { anItem, aPerson } from '../../src/testing/records';
import { BOT_TOKEN } from '../../src/testing/outsideServices';
import { LONGEST_TITLE, type AppPage, type Start } from '../pages/AppPage';
import { BackupPage } from '../pages/BackupPage';
import { ProPage } from '../pages/ProPage';
import { SyncPage } from '../pages/SyncPage';
import { typicalDay } from '../pages/TodayPage';

/** A screen, or a sheet or state of one. */
export interface Scene {
  /** With none, it goes on from the scene before. */
  path?: string;
  reach?: (app: AppPage) => Promise<unknown>;
  /** How the name of its main button starts. */
  action: StringKey | RegExp;
}

const NAMES = {
  en: { person: 'Abdulrahman Al-Khwarizmi of Facilities', folder: 'Work', note: 'Site visit' },
  ar: { person: 'عبد الرحمن الخوارزمي من إدارة المرافق', folder: 'العمل', note: 'زيارة الموقع' },
};

/** A typical day with Pro, some notes, and the longest of titles. */
export function busyUser(language: Language): Start {
  const { person, item } = typicalDay(language);
  const names = NAMES[language];
  const contact = { phone: '+966 50 123 4567', email: 'abdulrahman.alkhwarizmi@example.com' };
  person.push(aPerson({ id: 'long', name: names.person, ...contact }));
  item.push(anItem({ id: 'long', title: LONGEST_TITLE[language], language, personId: 'long', dueAt: '2027-01-05' }));
  const folder = [{ ...aFolder('work'), name: names.folder }];
  const note = [aNotebook({ title: names.note, pageCount: 12 })];
  return {
    language,
    records: { person, item, folder, note },
    settings: { arabicDigits: language === 'ar' },
    device: { proUnlocked: true },
  };
}

export const buttonFor = (app: AppPage, action: Scene['action']) =>
  app.button(typeof action === 'string' ? new RegExp(`^${app.t(action)}`) : action).last();

const press = (action: Scene['action']) => (app: AppPage) => buttonFor(app, action).click();

/** Everything outside Today, the Ledger, Capture and Settings itself, by area. */
export const SCENES: Record<string, Record<string, Scene>> = {
  'People and Follow up': {
    people: { path: 'people', action: /^(Ahmed|أحمد)/ },
    person: { path: 'person/long', action: 'people.menu' },
    personMenu: { reach: press('people.menu'), action: 'people.merge' },
    deletePerson: { reach: press('common.delete'), action: 'common.cancel' },
    followUpPerson: { path: 'person/p1/follow-up', action: 'followUp.copy' },
    editPerson: { path: 'person/long/edit', action: 'common.save' },
    mergePerson: { path: 'person/p0/merge', action: /^(Dana|دانة)/ },
    followUp: { path: 'follow-up/i0', action: 'followUp.copy' },
    noAddress: { reach: press('followUp.channels.mail'), action: 'followUp.chooseThere' },
    chatApps: { path: 'follow-up/long', reach: press('followUp.chatApp'), action: 'followUp.channels.sms' },
  },
  'alerts, widgets and the Review': {
    alerts: { path: 'alerts', action: 'nudges.settings.test' },
    deviceName: { reach: press('nudges.settings.deviceName'), action: 'common.save' },
    nudged: { path: 'nudged?ids=["long","i0","i1"]', action: 'item.snooze' },
    widgets: { path: 'widgets', action: 'common.back' },
    review: { path: 'review', action: 'review.earlier' },
  },
  'notes, Scan and Handwrite': {
    notes: { path: 'notes', action: 'notes.add' },
    addNote: { reach: press('notes.add'), action: 'notes.newFolder' },
    newNotebook: { reach: press('notes.newNotebook'), action: 'notes.create' },
    editor: { path: 'note/notebook', action: 'notes.nextPage' },
    scan: { path: 'capture', reach: press('scan.scan'), action: 'scan.takePhoto' },
    handwrite: {
      path: 'capture',
      async reach(app) {
        await press('scan.handwrite')(app);
        await app.page.getByRole('img', { name: /^(Writing pad|لوحة الكتابة)/ }).click();
      },
      action: 'scan.read',
    },
  },
  'Pro tools': {
    assistant: { path: 'assistant', reach: press('assistant.examples.late'), action: 'assistant.send' },
    ai: { path: 'ai', action: 'common.save' },
    aiConsent: {
      async reach(app) {
        await new ProPage(app).saveAiKey('sk-any');
        await app.open('follow-up/i0');
        await press('ai.rewrite')(app);
      },
      action: 'ai.consent.send',
    },
    webhook: {
      path: 'webhooks',
      reach: (app) => new ProPage(app).addWebhook('https://hooks.test/a/long/path/for/promises'),
      action: 'integrations.webhooks.copySecret',
    },
    bot: { path: 'bot', action: 'integrations.bot.connect' },
    pairing: { reach: (app) => new ProPage(app).connectBot(BOT_TOKEN), action: 'integrations.bot.openTelegram' },
    reminders: { path: 'reminders', action: 'common.back' },
    unlock: {
      path: 'unlock',
      reach: (app) => new ProPage(app).setStoreAccount({ owned: false }),
      action: 'pro.restore',
    },
  },
  'Sync and Backup': {
    backup: { path: 'backup', action: 'backup.export' },
    importPreview: { reach: (app) => new BackupPage(app).chooseJson({ version: 1 }), action: 'backup.merge' },
    sync: { path: 'sync', action: 'sync.turnOn' },
    syncOn: { reach: (app) => new SyncPage(app).serveAndTurnOn(), action: 'sync.syncNow' },
    syncPaused: {
      reach: (app) => new SyncPage(app).goOffline().then(() => press('sync.syncNow')(app)),
      action: 'common.tryAgain',
    },
  },
};

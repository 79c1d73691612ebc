import { truncateSync, writeFileSync } from 'node:fs';
import { LIMITS } from '../src/domain/records/limits';
import { AlertsPage } from './pages/AlertsPage';
import { BackupPage } from './pages/BackupPage';
import { anItem, aPerson, expect, test } from './support/fixtures';

test('with notifications and the calendar refused, Today says so and the nudge falls back to the clock', async ({
  app,
}) => {
  await app.start({ path: 'alerts', records: { item: [anItem({ dueAt: '2027-01-07' })] } });
  const alerts = new AlertsPage(app);
  await alerts.changeSystem({ scheduler: { permission: 'refused' }, calendar: { permission: 'refused' } });
  await expect(app.button(/^Calendar, Off/)).toBeVisible();
  await expect(app.text('Today · 10:30')).toBeVisible();
  await app.button('Back').click();
  await app.tab('Today');
  await expect(app.text(/^Notifications are (off|blocked)/)).toBeVisible();
});

test('with Contacts refused, the form says so and keeps what was typed', async ({ app, page }) => {
  await app.start({ path: 'person/sam/edit', records: { person: [aPerson({ id: 'sam', name: 'Sam' })] } });
  await app.field('Name').fill('Samir');
  await page.evaluate(() => (window.standIns.contacts.answer = 'refused'));
  await app.button(app.t('people.fromContacts')).click();
  await expect(page.getByRole('alert')).toContainText(app.t('people.contactsRefused'));
  await expect(app.field('Name')).toHaveValue('Samir');
});

test('a paste over the limit is refused and kept, and one at the limit is saved', async ({ app }) => {
  const text = "I'll send Sam the file tomorrow. ".repeat(700);
  const sentence = app.field(app.t('capture.sentence'));
  await app.start({ path: 'capture' });
  await sentence.fill(text.slice(0, LIMITS.capturedTextLength + 1));
  await app.button('Save').click();
  await expect(app.text(/over 20,?000 characters/)).toBeVisible();
  await sentence.fill(text.slice(0, LIMITS.capturedTextLength));
  await app.button('Save').click();
  await expect(sentence).toBeHidden();
});

test('a backup over the limit is refused unread, and one that is not UTF-8 by its cause', async ({
  app,
  page,
}, info) => {
  await app.start({ path: 'backup' });
  const inWindowsArabic = Buffer.from('{"version":1,"people":[{"id":"p","name":"\xc3\xcd\xe3\xcf"}]}', 'latin1');
  await new BackupPage(app).choose({ name: 'b.json', mimeType: 'application/json', buffer: inWindowsArabic });
  await expect(app.text(/UTF-8/)).toBeVisible();

  const path = info.outputPath('large.json');
  writeFileSync(path, '');
  truncateSync(path, LIMITS.backupBytes + 1);
  await page.evaluate(() => delete Blob.prototype.arrayBuffer);
  await new BackupPage(app).choose(path);
  await expect(app.text(/larger than the 200 MB/)).toBeVisible();
});

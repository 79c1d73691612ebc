import { expect, test } from './support/fixtures';

test('the language, digits and theme change at once, and hours can be typed in Arabic-Indic digits', async ({
  app,
  page,
}) => {
  await app.start({ path: 'settings' });
  await page.getByRole('radio', { name: 'Dark' }).click();
  await expect(page.getByRole('main')).toHaveCSS('background-color', 'rgb(11, 11, 14)');
  await page.getByRole('radio', { name: 'العربية' }).click();
  await expect(page.locator('html')).toHaveAttribute('dir', 'rtl');
  app.language = 'ar';
  await app.text(app.t('settings.arabicDigits')).click();
  await expect(page.getByRole('switch', { name: app.t('settings.arabicDigits') })).toBeChecked();

  await app.button('بداية العمل، ٠٩:٠٠').click();
  await app.field(app.t('calendar.time')).fill('١٨:٠٠');
  await app.button(app.t('common.save')).click();
  await expect(app.text(app.t('settings.hoursFault'))).toBeVisible();
  await app.field(app.t('calendar.time')).fill('٠٩:٣٠');
  await app.button(app.t('common.save')).click();
  await expect(app.button('بداية العمل، ٠٩:٣٠')).toBeVisible();

  await app.open('settings');
  await page.getByRole('radio', { name: 'English' }).click();
  await expect(app.button('Work starts, 09:30')).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Dark' })).toBeChecked();
});

test('working days can be changed, but one must stay', async ({ app, page }) => {
  await app.start({ path: 'settings', settings: { workingDays: [0] } });
  const day = (name: string) => page.getByRole('checkbox', { name });
  await day('Sunday').click();
  await expect(app.text('Keep at least one working day.')).toBeVisible();
  await day('Monday').click();
  await expect(day('Monday')).toBeChecked();
  await day('Sunday').click();
  await expect(day('Sunday')).not.toBeChecked();

  await app.open('capture');
  await page.getByRole('checkbox', { name: 'Next week' }).click();
  await expect(app.button('Due: Mon 11 Jan')).toBeVisible();
});

import { FollowUpPage } from './pages/FollowUpPage';
import { anItem, aPerson, expect, test } from './support/fixtures';

const start = (app, person = {}) =>
  app.start({
    path: 'follow-up/report',
    records: {
      person: [aPerson({ id: 'sam', ...person })],
      item: [
        anItem({
          id: 'report',
          title: 'Send report (v2)',
          personId: 'sam',
          direction: 'owed_to_me',
          dueAt: '2027-01-04',
        }),
      ],
    },
  });

test('acceptance check 8: a formal Arabic draft holds the title, and Copy puts it on the clipboard', async ({
  app,
  page,
}) => {
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await start(app);
  const composer = new FollowUpPage(app);
  await composer.choose('Formal');
  await composer.choose('العربية');
  await expect(composer.draft()).toHaveValue(/تحية طيبة وبعد،[^]*«\u2068Send report \(v2\)\u2069»/);
  await expect(composer.draft()).toHaveCSS('direction', 'rtl');
  await app.button('Copy').click();
  await expect(app.text('Copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(await composer.draft().inputValue());
  await app.expectAccessible();
});

test('an edited draft goes out addressed, and outlasts a missing app or address', async ({ app, page }) => {
  await start(app, { phone: '07400 123456' });
  const composer = new FollowUpPage(app);
  await composer.draft().fill('Q&A?');
  await composer.choose('Firm');
  await composer.choose('Friendly');
  await app.button('Close').click();
  await app.button('Keep editing').click();

  await composer.chat('whatsApp');
  await app.button('Share').click();
  await app.button('Mail').click();
  await expect(app.text('There is no email address')).toBeVisible();
  await page.evaluate(() => (window.standIns.messaging.schemes = []));
  await app.button('Choose the recipient in the app').click();
  await expect(page.getByRole('alert')).toContainText('No mail app is set up');
  await expect(composer.draft()).toHaveValue('Q&A?');
  expect(await composer.handedOver()).toEqual(['whatsapp://send?phone=447400123456&text=Q%26A%3F', 'Q&A?']);
});

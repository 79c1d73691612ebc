import type { AppPage } from './pages/AppPage';
import { drawOn, type Spot } from './pages/NotesPage';
import { expect, test } from './support/fixtures';

const WITH_PRO = { path: 'capture', device: { proUnlocked: true } };
const READING = { timeout: 60_000 };

/** Picks a screenshot of a chat message, set in the app's own typeface. */
async function scanMessage(app: AppPage, message: string, [ground, bubble, ink] = ['#fff', '#e9e9eb', '#000']) {
  const base64 = await app.page.evaluate(
    ([text, ...colors]) => {
      const canvas = Object.assign(document.createElement('canvas'), { width: 1170, height: 600 });
      const context = canvas.getContext('2d')!;
      context.fillStyle = colors[0];
      context.fillRect(0, 0, 1170, 600);
      context.fillStyle = colors[1];
      context.roundRect(60, 220, 1050, 140, 50);
      context.fill();
      const { fontFamily } = getComputedStyle(document.querySelector('textarea, input')!);
      Object.assign(context, { font: `48px ${fontFamily}`, fillStyle: colors[2], textAlign: 'center' });
      context.fillText(text, 585, 305);
      return canvas.toDataURL().split(',')[1];
    },
    [message, ground, bubble, ink],
  );
  const chooser = app.page.waitForEvent('filechooser');
  await app.button(app.t('scan.choosePicture')).click();
  await (await chooser).setFiles({ name: 'chat.png', mimeType: 'image/png', buffer: Buffer.from(base64, 'base64') });
}

const capturedText = (app: AppPage) => app.page.getByRole('textbox').first();

test('an English screenshot is read into the preview, with nothing fetched from elsewhere', async ({ app, page }) => {
  const hosts = new Set<string>();
  page.on('request', (request) => request.url().startsWith('http') && hosts.add(new URL(request.url()).origin));
  await app.start(WITH_PRO);
  await app.button('Scan').click();

  await scanMessage(app, '');
  await expect(app.text('No text was found in this picture.')).toBeVisible(READING);
  await expect(page.getByRole('img', { name: 'The picture that you chose' })).toBeAttached();
  await app.expectAccessible();

  await scanMessage(app, 'Dana will return the ladder tomorrow');
  await expect(capturedText(app)).toHaveValue('Dana will return the ladder tomorrow', READING);
  await expect(page.getByRole('radio', { name: 'Owed to me' })).toBeChecked();
  expect([...hosts]).toEqual([app.origin]);
});

test('an Arabic screenshot in a dark theme is read into the preview', async ({ app, page }) => {
  await app.start({ ...WITH_PRO, language: 'ar' });
  await app.button(app.t('scan.scan')).click();
  await scanMessage(app, 'سيرسل أحمد العقد يوم الخميس', ['#0b141a', '#005c4b', '#e9edef']);
  await expect(capturedText(app)).toHaveValue('سيرسل أحمد العقد يوم الخميس', READING);
  await expect(page.getByRole('radio', { name: app.t('item.direction.owed_to_me'), exact: true })).toBeChecked();
});

/** Each stroke of a capital letter, as x and y digits on a grid from 0 to 8. */
const LETTERS: Record<string, string[]> = {
  C: ['81 50 21 04 27 58 87'],
  A: ['08 40', '40 88', '25 65'],
  L: ['10 18', '18 88'],
  S: ['71 40 11 13 44 75 77 48 07'],
  M: ['08 00', '00 47', '47 80', '80 88'],
};

test('handwriting is read into Capture, and a scribble that says nothing is kept', async ({ app, page }) => {
  const draw = (spots: Spot[]) => drawOn(app, /^Writing pad/, 0.8, spots);
  await app.start(WITH_PRO);
  await app.button('Handwrite').click();

  await draw([
    [0.2, 0.5],
    [0.8, 0.52],
  ]);
  await app.button('Read it').click();
  await expect(app.text('No words could be made out.')).toBeVisible(READING);
  await expect(page.getByRole('img', { name: 'Writing pad, 1 stroke' })).toBeVisible();
  await app.button('Clear').click();

  for (const [place, letter] of [...'CALL SAM'].entries()) {
    for (const stroke of LETTERS[letter] ?? []) {
      await draw(stroke.split(' ').map(([x, y]) => [0.05 + place * 0.115 + Number(x) * 0.011, 0.4 + Number(y) * 0.02]));
    }
  }
  await app.button('Read it').click();
  await expect(capturedText(app)).toHaveValue('CALL SAM', READING);
});

test('without Pro, Scan opens the unlock', async ({ app, page }) => {
  await app.start({ path: 'capture' });
  await app.button('Scan').click();
  await expect(page.getByRole('heading', { name: app.t('pro.title') })).toBeVisible();
});

import { readFileSync } from 'node:fs';
import { AnnotationFlags, degrees, PDFDocument, PDFName, rgb } from 'pdf-lib';
import { aFolder, aNotebook } from '../src/testing/notes';
import { A4, NotesPage, type Spot } from './pages/NotesPage';
import { expect, test } from './support/fixtures';
import { extentOf, INK, pageOnScreen, RED, renderPdf } from './support/pixels';

const WITH_PRO = { path: 'notes', device: { proUnlocked: true } };
const LINE: Spot[] = [
  [0.2, 0.1],
  [0.6, 0.3],
];
const OTHER_LINE: Spot[] = [
  [0.3, 0.7],
  [0.9, 0.8],
];

test('a notebook keeps its strokes through a reload, and exports them in place', async ({ app, page }) => {
  const notes = new NotesPage(app);
  await app.start(WITH_PRO);
  await notes.create('newNotebook', 'Site visit', 'Grid');
  await notes.draw(LINE);
  await notes.draw(OTHER_LINE);
  await notes.tool('eraser');
  await notes.draw([
    [0.5, 0.05],
    [0.5, 0.95],
  ]);
  await expect(notes.canvas(1, 0)).toBeVisible();
  await app.button('Undo').click();
  await notes.draw([
    [0.5, 0.6],
    [0.5, 0.95],
  ]);
  await expect(notes.canvas(1, 1)).toBeVisible();
  await expect.poll(async () => extentOf(INK, await pageOnScreen(page, A4))).toEqual(LINE);
  await notes.tool('pen');
  await app.button('Add a page').click();
  await notes.draw(LINE);
  await app.button('Delete this page').click();
  await app.button('Delete').click();
  await expect.poll(async () => extentOf(INK, await pageOnScreen(page, A4))).toEqual(LINE);
  await app.button('Add a page').click();
  await notes.draw(OTHER_LINE);
  await expect(notes.canvas(2, 1)).toBeVisible();
  await app.expectAccessible();
  await notes.close();

  await app.open('notes');
  await notes.row('Site visit').click();
  await expect.poll(async () => extentOf(INK, await pageOnScreen(page, A4))).toEqual(LINE);
  const file = await notes.export();
  expect(extentOf(INK, renderPdf(file, 1))).toEqual(LINE);
  expect(extentOf(INK, renderPdf(file, 2))).toEqual(OTHER_LINE);
});

test('strokes on an imported PDF are exported where they were drawn, on rotated and cropped pages too', async ({
  app,
  page,
}) => {
  const ANGLES = [0, 90, 180, 270];
  const shapeAt = (angle: number) => (angle % 180 ? 400 / 600 : 600 / 400);
  const pdf = await PDFDocument.create();
  for (const angle of ANGLES) {
    const sheet = pdf.addPage([500, 700]);
    sheet.setCropBox(30, 70, 400, 600);
    sheet.setRotation(degrees(angle));
    sheet.drawRectangle({ x: 30 + 320, y: 70 + 300, width: 40, height: 60, color: rgb(1, 0, 0) });
  }
  const notes = new NotesPage(app);
  await app.start(WITH_PRO);
  await app.button('Add to notes').click();
  await notes.importPdf('Lease.pdf', Buffer.from(await pdf.save()));
  for (const [index, angle] of ANGLES.entries()) {
    if (index) await app.button('Next page').click();
    await expect(notes.canvas(index + 1, 0)).toBeVisible();
    await notes.draw(LINE, shapeAt(angle));
  }
  await notes.close();

  await app.open('notes');
  await notes.row('Lease').click();
  const file = await notes.export();
  for (const [index, angle] of ANGLES.entries()) {
    if (index) await app.button('Next page').click();
    const exported = renderPdf(file, index + 1);
    expect(extentOf(INK, exported)).toEqual(LINE);
    expect(extentOf(RED, exported)).not.toBeNull();
    await expect
      .poll(() => pageOnScreen(page, shapeAt(angle)).then((shown) => [extentOf(INK, shown), extentOf(RED, shown)]))
      .toEqual([LINE, extentOf(RED, exported)]);
  }
});

test('a signed form shows its ink over its fields, which keep their looks and values', async ({ app }) => {
  const pdf = await PDFDocument.create();
  const form = pdf.getForm();
  const place = { x: 0, y: 300, width: 400, height: 100 };
  for (const name of ['drawn', 'turned', 'left to the viewer']) {
    const [sheet, field] = [pdf.addPage([400, 400]), form.createTextField(name)];
    field.setText('Dana');
    if (name === 'turned') sheet.setRotation(degrees(90));
    const box = name === 'turned' ? { x: 100, y: 0, width: 400, height: 100, rotate: degrees(90) } : place;
    field.addToPage(sheet, { ...box, borderWidth: 0, backgroundColor: rgb(1, 0, 0) });
    if (name === 'left to the viewer') field.acroField.getWidgets()[0].dict.delete(PDFName.of('AP'));
  }
  form.createTextField('untouched').addToPage(pdf.getPage(0), { ...place, y: 0 });
  const notes = new NotesPage(app);
  await app.start(WITH_PRO);
  await app.button('Add to notes').click();
  await notes.importPdf('Form.pdf', Buffer.from(await pdf.save({ updateFieldAppearances: false })));
  const signature: Spot[] = [
    [0.6, 0.1],
    [0.9, 0.2],
  ];
  for (const page of [1, 2, 3]) {
    if (page > 1) await app.button('Next page').click();
    await expect(notes.canvas(page, 0)).toBeVisible();
    await notes.draw(signature, 1);
  }

  const file = await notes.export();
  const pages = [1, 2, 3].map((page) => renderPdf(file, page));
  expect(pages.map((page) => extentOf(INK, page))).toEqual([signature, signature, signature]);
  expect(pages.map((page) => extentOf(RED, page)?.flat())).toEqual([[0, 0, 1, 0.25], [0, 0, 1, 0.25], undefined]);
  const exported = (await PDFDocument.load(readFileSync(file))).getForm();
  expect(exported.getTextField('drawn').getText()).toBe('Dana');
  expect(exported.getTextField('untouched').acroField.getWidgets()[0].getFlags()).toBe(AnnotationFlags.Print);
});

test('two fingers zoom the page, and a finger then draws on the part that it touches', async ({ app, page }) => {
  const notes = new NotesPage(app);
  await app.start({ ...WITH_PRO, path: 'note/notebook', records: { note: [aNotebook()] } });
  const box = (await notes.canvas(1, 0).boundingBox())!;
  const browser = await page.context().newCDPSession(page);
  const touch = (type: 'touchStart' | 'touchMove' | 'touchEnd', ...shares: number[]) =>
    browser.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: shares.map((share, id) => ({ id, x: box.x + share * box.width, y: box.y + box.height / 2 })),
    });

  for (const [start, end] of [
    [
      [0.3, 0.7],
      [0.1, 0.9],
    ],
    [[0.1], [0.7]],
  ]) {
    await touch('touchStart', ...start);
    await touch('touchMove', ...end);
    await touch('touchEnd');
  }
  await expect(notes.canvas(1, 1)).toBeVisible();
  expect(extentOf(INK, renderPdf(await notes.export(), 1))).toEqual([
    [0.3, 0.5],
    [0.6, 0.5],
  ]);
});

test('notes are filed in folders, a bad PDF is refused, and deleting asks first', async ({ app }) => {
  const notes = new NotesPage(app);
  await app.start({ ...WITH_PRO, records: { note: [aNotebook({ folderId: 'lost' })] } });
  await notes.create('newFolder', 'Work');
  await notes.act('Site visit', 'Move');
  await app.button('Work').click();
  await notes.row('Work').click();
  await notes.act('Site visit', 'Rename');
  await app.field('Name').fill('Roof');
  await app.button('Save').click();
  await expect(notes.row('Roof')).toBeVisible();
  await app.expectAccessible();

  await app.button('Add to notes').click();
  await notes.importPdf('photo.pdf', Buffer.from('not a PDF'));
  await expect(app.text('This file is damaged, or is not a PDF.')).toBeVisible();

  await app.open('notes');
  await notes.act('Work', 'Delete');
  await expect(app.text('The note inside it is deleted too.')).toBeVisible();
  await app.button('Delete').click();
  await expect(app.text('No notes yet')).toBeVisible();
});

test('acceptance check 9: after Pro is lost, notes are listed and readable, and editing shows the unlock', async ({
  app,
  page,
}) => {
  const notes = new NotesPage(app);
  const unlock = page.getByRole('heading', { name: app.t('pro.title') });
  await app.start({ ...WITH_PRO, records: { folder: [aFolder('Work')] } });
  await notes.create('newNotebook', 'Site visit');
  await notes.draw(LINE);
  await notes.close();

  await page.evaluate(() => window.standIns.billing.set({ owned: false }));
  await expect(app.text(app.t('notes.withoutPro'))).toBeVisible();
  await expect(notes.row('Work')).toBeVisible();
  await notes.row('Site visit').click();
  await expect.poll(async () => extentOf(INK, await pageOnScreen(page, A4))).toEqual(LINE);

  await notes.canvas(1, 1).click();
  expect(extentOf(INK, renderPdf(await notes.export(), 1))).toEqual(LINE);
  await expect(unlock).toBeHidden();
  await notes.draw(OTHER_LINE);
  await expect(unlock).toBeVisible();
  await app.button('Close').click();
  expect(extentOf(INK, renderPdf(await notes.export(), 1))).toEqual(LINE);

  await notes.close();
  await notes.act('Site visit', 'Rename');
  await expect(unlock).toBeVisible();
  await app.button('Close').click();
  await notes.act('Site visit', 'Delete');
  await app.button('Delete').click();
  await expect(notes.row('Site visit')).toBeHidden();
});

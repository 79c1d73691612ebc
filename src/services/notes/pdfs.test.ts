import { degrees, PDFDocument } from 'pdf-lib/cjs';
import { LIMITS } from '@/domain/records/limits';
import { startDevice } from '@/testing/device';
import { aNotebook } from '@/testing/notes';
import { readTree } from './filing';
import { exportNote, importPdf, openPdf } from './pdfs';

const fileOf = (bytes: Uint8Array, name = 'Lease.PDF') => ({ name, size: bytes.length, bytes: async () => bytes });

async function aPdf(change: (pdf: PDFDocument) => void = () => {}) {
  const pdf = await PDFDocument.create();
  pdf.addPage([400, 600]);
  pdf.addPage([400, 800]).setRotation(degrees(-90));
  change(pdf);
  return pdf.save();
}

test('an imported PDF becomes a note, with each page in the shape that it is shown in', async () => {
  const { core } = await startDevice();
  await importPdf(core, fileOf(await aPdf()), null);
  const [note] = (await readTree(core)).top.notes;
  expect(note).toMatchObject({ title: 'Lease', kind: 'pdf', pageCount: 2 });
  const pdf = await openPdf(core, note.pdfPath);
  expect(pdf.heights).toEqual([6000, 2000]);
  expect((await PDFDocument.load(await pdf.page(1))).getPages().map((page) => page.getHeight())).toEqual([800]);
});

test.each([
  [
    'encrypted',
    'an encrypted file',
    () => aPdf(({ context }) => (context.trailerInfo.Encrypt = context.register(context.obj({ Filter: 'Standard' })))),
  ],
  ['damaged', 'a file that was cut short', async () => (await aPdf()).slice(0, 120)],
  ['damaged', 'a file of another kind', async () => new TextEncoder().encode('<html>')],
  ['damaged', 'an empty file', async () => new Uint8Array()],
])('it says "%s" for %s, and stores nothing', async (problem, _, bytes) => {
  const { core } = await startDevice();
  await expect(importPdf(core, fileOf(await bytes()), null)).rejects.toMatchObject({ problem });
  expect((await readTree(core)).top.notes).toEqual([]);
});

test('a PDF past the limit is refused unread', async () => {
  const { core } = await startDevice();
  const bytes = jest.fn();
  await expect(importPdf(core, { name: 'Atlas.pdf', size: LIMITS.pdfBytes + 1, bytes }, null)).rejects.toMatchObject({
    problem: 'tooLarge',
  });
  expect(bytes).not.toHaveBeenCalled();
});

test('an Arabic title with a path in it exports under a plain name, with every page', async () => {
  const { core } = await startDevice();
  await core.write('app', (writer) =>
    writer.add('note', [aNotebook({ title: '../عقد/الإيجار', pageCount: 3, strokesJson: ['{'] })]),
  );
  const file = (await exportNote(core, 'notebook'))!;
  expect(file.name).toBe('عقد الإيجار.pdf');
  expect((await PDFDocument.load(file.bytes)).getPageCount()).toBe(3);
});

test('a note whose PDF has not arrived says so', async () => {
  const { core } = await startDevice();
  await core.write('app', (writer) => writer.add('note', [aNotebook({ kind: 'pdf', pdfPath: 'on its way' })]));
  await expect(exportNote(core, 'notebook')).rejects.toMatchObject({ problem: 'pdfMissing' });
});

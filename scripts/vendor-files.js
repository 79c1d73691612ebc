// Fills public/vendor/ from npm packages, so that the app downloads nothing when it runs. Metro's config calls this.
// The web build serves the folder. Of its files, Android takes only the text reader, and iOS takes none.
const { cpSync, existsSync, readdirSync, readFileSync, statSync, writeFileSync } = require('node:fs');
const path = require('node:path');

const ROOT = path.join(module.path, '..');
const VENDOR = path.join(ROOT, 'public', 'vendor');
const READER_SOURCE = path.join(ROOT, 'src', 'platform', 'textRecognition', 'reader');
const READER_PAGE = path.join(VENDOR, 'text-reader.html');

const COPIES = {
  'canvaskit.wasm': 'canvaskit-wasm/bin/full/canvaskit.wasm',
  'pdf/pdf.mjs': 'pdfjs-dist/legacy/build/pdf.min.mjs',
  'pdf/pdf.worker.mjs': 'pdfjs-dist/legacy/build/pdf.worker.min.mjs',
  'pdf/cmaps': 'pdfjs-dist/cmaps',
  'pdf/fonts': 'pdfjs-dist/standard_fonts',
  'pdf/wasm': 'pdfjs-dist/wasm',
};
const LANGUAGES = ['eng', 'ara'];
const NO_NETWORK = "default-src 'none'; script-src 'unsafe-inline' 'unsafe-eval'; worker-src blob:; connect-src data:";

const inPackage = (file) => path.join(ROOT, 'node_modules', file);

function compile(file) {
  const entryPoints = [path.join(READER_SOURCE, file)];
  return require('esbuild').buildSync({ entryPoints, bundle: true, write: false, target: 'es2020' }).outputFiles[0]
    .text;
}

/** One page that holds Tesseract and its languages, and may reach nothing else. */
function readerPage() {
  const data = LANGUAGES.map((code) => [
    code,
    readFileSync(inPackage(`@tesseract.js-data/${code}/4.0.0_best_int/${code}.traineddata.gz`), 'base64'),
  ]);
  return `<!doctype html>
<meta charset="utf-8" />
<meta http-equiv="Content-Security-Policy" content="${NO_NETWORK}" />
<script id="worker" type="text/plain">
${readFileSync(inPackage('tesseract.js-core/tesseract-core-simd-lstm.wasm.js'), 'utf8')};
const LANGUAGE_DATA = ${JSON.stringify(Object.fromEntries(data))};
${compile('worker.ts')}</script>
<script>${compile('page.ts')}</script>`;
}

module.exports = function writeVendorFiles() {
  const sources = readdirSync(READER_SOURCE).map((file) => path.join(READER_SOURCE, file));
  const inputs = [
    ...sources,
    path.join(ROOT, 'src/domain/scan/lines.ts'),
    module.filename,
    path.join(ROOT, 'package-lock.json'),
  ];
  const writtenAt = existsSync(READER_PAGE) ? statSync(READER_PAGE).mtimeMs : 0;
  if (inputs.every((file) => statSync(file).mtimeMs < writtenAt)) return;

  for (const [to, from] of Object.entries(COPIES)) cpSync(inPackage(from), path.join(VENDOR, to), { recursive: true });
  writeFileSync(READER_PAGE, readerPage());
};

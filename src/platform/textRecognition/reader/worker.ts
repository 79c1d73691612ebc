// Runs in the reader page's worker, after Tesseract's engine and its language data.
import { hasStrayEnglish } from '@/domain/scan/lines';
import type { ReaderReply } from '../readerReply';
import { greyPicture } from './picture';

interface Tesseract {
  Init(dataPath: null, languages: string, engineMode: number): number;
  SetVariable(name: string, value: string): void;
  SetImageFile(exifOrientation: number, radians: number): number;
  FindLines(): number;
  /** How far the lines of text are from level, in radians. */
  GetGradient(): number;
  Recognize(monitor: null): number;
  GetTSVText(page: number): string;
}

declare function TesseractCore(): Promise<{
  FS: { writeFile(path: string, bytes: Uint8Array): void };
  TessBaseAPI: new () => Tesseract;
}>;
/** Gzipped, in base64, by language code. */
declare const LANGUAGE_DATA: Record<string, string>;

const NEURAL_ENGINE = 1;
const UPRIGHT = 1;
const LEAST_TILT = 0.01;
const ANY_LAYOUT = '3';
const ONE_BLOCK_OF_TEXT = '6';

const fileOf = async (base64: string): Promise<Blob> => (await fetch(`data:;base64,${base64}`)).blob();

async function unzip(file: Blob): Promise<Uint8Array> {
  const stream = file.stream().pipeThrough(new DecompressionStream('gzip'));
  return new Uint8Array(await new Response(stream).arrayBuffer());
}

function recognise(tesseract: Tesseract, languages: string): string {
  function show(layout: string, radians: number): void {
    tesseract.SetVariable('tessedit_pageseg_mode', layout);
    if (tesseract.SetImageFile(UPRIGHT, radians)) throw new Error('Tesseract refused the picture.');
  }
  if (tesseract.Init(null, languages, NEURAL_ENGINE)) throw new Error('Tesseract did not start.');
  // Tesseract would take the dots of Arabic letters for noise, and drop whole lines because of them.
  tesseract.SetVariable('textord_noise_rejrows', '0');
  tesseract.SetVariable('textord_noise_rejwords', '0');
  show(ANY_LAYOUT, 0);
  tesseract.FindLines();
  const tilt = tesseract.GetGradient();
  show(ONE_BLOCK_OF_TEXT, Math.abs(tilt) > LEAST_TILT ? tilt : 0);
  if (tesseract.Recognize(null)) throw new Error('Tesseract could not read the picture.');
  return tesseract.GetTSVText(0);
}

async function read(picture: string): Promise<string> {
  const { FS, TessBaseAPI } = await TesseractCore();
  FS.writeFile('/input', await greyPicture(await fileOf(picture)));
  for (const [language, data] of Object.entries(LANGUAGE_DATA)) {
    FS.writeFile(`${language}.traineddata`, await unzip(await fileOf(data)));
  }
  const tsv = recognise(new TessBaseAPI(), 'eng+ara');
  return hasStrayEnglish(tsv) ? recognise(new TessBaseAPI(), 'ara') : tsv;
}

const reply = (answer: ReaderReply): void => self.postMessage(answer);

self.onmessage = ({ data }: MessageEvent<string>) =>
  read(data).then(
    (tsv) => reply({ tsv }),
    (error: unknown) => reply({ error: String(error) }),
  );

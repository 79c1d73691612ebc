// Runs in the reader page's worker, after Tesseract's engine and its language data.
import type { ReaderReply } from '../readerReply';
import { greyPicture } from './picture';

interface Tesseract {
  Init(dataPath: null, languages: string, engineMode: number): number;
  SetVariable(name: string, value: string): void;
  SetImageFile(exifOrientation: number, radians: number): number;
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
const ONE_BLOCK_OF_TEXT = '6';

const fileOf = async (base64: string): Promise<Blob> => (await fetch(`data:;base64,${base64}`)).blob();

async function unzip(file: Blob): Promise<Uint8Array> {
  const stream = file.stream().pipeThrough(new DecompressionStream('gzip'));
  return new Uint8Array(await new Response(stream).arrayBuffer());
}

async function read(picture: string): Promise<string> {
  const { FS, TessBaseAPI } = await TesseractCore();
  FS.writeFile('/input', await greyPicture(await fileOf(picture)));
  for (const [language, data] of Object.entries(LANGUAGE_DATA)) {
    FS.writeFile(`${language}.traineddata`, await unzip(await fileOf(data)));
  }
  const tesseract = new TessBaseAPI();
  if (tesseract.Init(null, Object.keys(LANGUAGE_DATA).join('+'), NEURAL_ENGINE))
    throw new Error('Tesseract did not start.');
  tesseract.SetVariable('tessedit_pageseg_mode', ONE_BLOCK_OF_TEXT);
  if (tesseract.SetImageFile(1, 0) || tesseract.Recognize(null)) throw new Error('Tesseract refused the picture.');
  return tesseract.GetTSVText(0);
}

const reply = (answer: ReaderReply): void => self.postMessage(answer);

self.onmessage = ({ data }: MessageEvent<string>) =>
  read(data).then(
    (tsv) => reply({ tsv }),
    (error: unknown) => reply({ error: String(error) }),
  );

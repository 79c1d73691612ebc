import type * as PdfJs from 'pdfjs-dist';
import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import type { PdfPageProps } from './types';

const FILES = '/vendor/pdf';

let worker: PdfJs.PDFWorker | undefined;

async function paint(bytes: Uint8Array, canvas: HTMLCanvasElement): Promise<void> {
  const pdfJs = (await import(/* @metro-ignore */ `${FILES}/pdf.mjs`)) as typeof PdfJs;
  pdfJs.GlobalWorkerOptions.workerSrc = `${FILES}/pdf.worker.mjs`;
  const loading = pdfJs.getDocument({
    // The worker takes the bytes for itself.
    data: bytes.slice(),
    worker: (worker ??= new pdfJs.PDFWorker()),
    isEvalSupported: false,
    cMapUrl: `${FILES}/cmaps/`,
    standardFontDataUrl: `${FILES}/fonts/`,
    wasmUrl: `${FILES}/wasm/`,
  });
  try {
    const page = await (await loading.promise).getPage(1);
    const viewport = page.getViewport({
      scale: (canvas.clientWidth * devicePixelRatio) / page.getViewport({ scale: 1 }).width,
    });
    Object.assign(canvas, { width: viewport.width, height: viewport.height });
    await page.render({ canvas, viewport }).promise;
  } finally {
    await loading.destroy();
  }
}

export function PdfPage({ bytes, onFailure }: PdfPageProps): ReactElement {
  const canvas = useRef<HTMLCanvasElement>(null);
  const fail = useEffectEvent(onFailure);

  useEffect(() => {
    const target = canvas.current;
    if (target) paint(bytes, target).catch((error: unknown) => target.isConnected && fail(error));
  }, [bytes]);

  // A canvas that runs right to left would misplace the glyphs.
  return <canvas ref={canvas} dir="ltr" style={{ width: '100%', height: '100%' }} />;
}

// The reader page's own script. It hands a picture from the app to the worker, and the answer back.
import type { ReaderReply } from '../readerReply';

declare const ReactNativeWebView: { postMessage(message: string): void } | undefined;

function reply(answer: ReaderReply): void {
  const app = typeof ReactNativeWebView === 'undefined' ? window.parent : ReactNativeWebView;
  app.postMessage(JSON.stringify(answer));
}

function read({ data }: MessageEvent<string>): void {
  const source = document.getElementById('worker')?.textContent ?? '';
  const worker = new Worker(URL.createObjectURL(new Blob([source], { type: 'text/javascript' })));
  worker.onmessage = (event: MessageEvent<ReaderReply>) => reply(event.data);
  worker.onerror = ({ message }) => reply({ error: message });
  worker.postMessage(data);
}

// Android's web view sends its messages to the document, so they are caught on their way down.
window.addEventListener('message', read, true);

import { useEffect, useEffectEvent, useRef, type ReactElement, type SyntheticEvent } from 'react';
import { passOnReply } from './readerReply';
import type { TextReaderProps } from './types';

/** Runs the page that Android runs, in a hidden frame. */
export function TextReader(props: TextReaderProps): ReactElement {
  const frame = useRef<HTMLIFrameElement>(null);
  const hear = useEffectEvent(({ source, data }: MessageEvent<string>) => {
    if (source === frame.current?.contentWindow) passOnReply(data, props);
  });

  useEffect(() => {
    const listener = (event: MessageEvent<string>): void => hear(event);
    window.addEventListener('message', listener);
    return () => window.removeEventListener('message', listener);
  }, []);

  // A frame reports no errors: it loads an error page instead.
  function send({ currentTarget }: SyntheticEvent<HTMLIFrameElement>): void {
    if (currentTarget.contentDocument?.getElementById('worker'))
      currentTarget.contentWindow?.postMessage(props.picture);
    else props.onFailure(new Error('The text reader did not load.'));
  }

  return <iframe ref={frame} hidden src="/vendor/text-reader.html" onLoad={send} />;
}

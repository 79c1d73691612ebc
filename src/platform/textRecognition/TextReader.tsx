import { requireNativeModule } from 'expo';
import { useEffect, useEffectEvent } from 'react';
import type { TextReaderProps } from './types';

interface Vision {
  readLines(base64: string): Promise<string[]>;
}

/** iOS reads with Vision. Android and the web have files of their own. */
export function TextReader({ picture, onRead, onFailure }: TextReaderProps): null {
  const read = useEffectEvent(onRead);
  const fail = useEffectEvent(onFailure);
  useEffect(() => {
    let wanted = true;
    requireNativeModule<Vision>('TextRecognition')
      .readLines(picture)
      .then(
        (lines) => wanted && read(lines),
        (error: unknown) => wanted && fail(error),
      );
    return () => void (wanted = false);
  }, [picture]);
  return null;
}

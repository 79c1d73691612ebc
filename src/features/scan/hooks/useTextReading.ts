import { useState } from 'react';
import type { TextReaderProps } from '@/platform/textRecognition/types';

type Problem = 'nothingRead' | 'failed' | 'cameraDenied';

interface Reading {
  /** While a picture is being read, a `TextReader` must be rendered with these. */
  reader: TextReaderProps | null;
  problem: Problem | null;
  read(picture: string): void;
  fail(error: unknown): void;
  /** Gives up any reading that is under way. */
  stop(problem?: Problem): void;
}

export function useTextReading(textOf: (lines: string[]) => string, onText: (text: string) => void): Reading {
  const [{ picture, problem }, setState] = useState<{ picture?: string; problem?: Problem }>({});
  const stop: Reading['stop'] = (cause) => setState({ problem: cause });

  function fail(error: unknown): void {
    console.warn(error);
    stop('failed');
  }

  function onRead(lines: string[]): void {
    const text = textOf(lines);
    stop(text ? undefined : 'nothingRead');
    if (text) onText(text);
  }

  return {
    reader: picture === undefined ? null : { picture, onRead, onFailure: fail },
    problem: problem ?? null,
    read: (next) => setState({ picture: next }),
    fail,
    stop,
  };
}

import { remembering } from '../../common/collections';
import { dayOf } from '../../time/days';
import { readText } from '../longText';
import type { CaptureContext, Situation } from '../types';

/** What a text is read with. It remembers its readings, so a keystroke in a long list costs one line. */
export interface Reader {
  situation: Situation;
  /** What chats call the user. */
  ownNames: readonly string[];
  /** The same reader as of a message's own stamp. */
  asOf(at: number | undefined): Reader;
}

export function createReader(context: CaptureContext, ownNames: readonly string[]): Reader {
  const readerAt: (now: number) => Reader = remembering((now) => ({
    situation: { ...context, now, today: dayOf(now) },
    ownNames,
    asOf: (at) => readerAt(at ?? context.now),
  }));
  return readerAt(context.now);
}

/** Works a text's reading out once for each reader. */
export function oncePerText<Value>(read: (text: string, reader: Reader) => Value): typeof read {
  const readingsOf = remembering((reader: Reader) => remembering((text: string) => read(text, reader)), new WeakMap());
  return (text, reader) => readingsOf(reader)(text);
}

/** The grammar's reading, which is most of the work. */
export const readOnce = oncePerText((text, { situation }) => readText(text, situation));

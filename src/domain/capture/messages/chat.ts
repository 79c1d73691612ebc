import { readHeader, readLoneStamp, type Header } from './headers';
import { labelAfter, labelBefore } from './labels';
import { bulletOf, type RawLine } from './lines';
import type { Reader } from './reader';
import { nameLikelihood, plainName } from './speakers';
import type { Line, Voice } from './types';

const SHOWS_BUBBLE = /[✓✔]|[ap]m$/i;

/** The line's header, which Slack may spread over it and the next. */
function headerAt(raw: readonly RawLine[], at: number, reader: Reader): Header | null {
  const [{ plain } = { plain: '' }, second, third] = raw.slice(at, at + 3);
  const header = readHeader(plain, reader);
  // A header alone needs a message under it: "Dana 9:30" is a note.
  if (header) return second || header.length < plain.length ? header : null;
  const stamp = second && third ? readLoneStamp(second.plain, reader) : null;
  const likelihood = stamp === null ? null : nameLikelihood(plainName(plain), reader);
  const isName = likelihood === 'sure' || likelihood === 'likely';
  return stamp !== null && isName ? { sender: plainName(plain), at: stamp, length: plain.length } : null;
}

/** Gives each line its sender and stamp, and leaves out what the chat app or the list put around its words. */
export function linesWithVoices(raw: readonly RawLine[], unsigned: Voice, reader: Reader): Line[] {
  const isSeveral = raw.length > 1;
  const hasOwners = raw.some(({ plain }) =>
    labelBefore(plain.slice(bulletOf(plain).length), { isListed: true }, reader),
  );
  let speaking = unsigned;
  return raw.flatMap(({ end, plain, opensParagraph }, at): Line[] => {
    const mayBeStamp = isSeveral && (speaking.kind === 'message' || SHOWS_BUBBLE.test(plain));
    if (mayBeStamp && readLoneStamp(plain, reader) !== null) return [];
    const header = headerAt(raw, at, reader);
    if (header) speaking = { kind: 'message', sender: header.sender ?? speaking.sender, at: header.at };
    else if (opensParagraph && speaking.kind === 'label') speaking = unsigned;

    const bullet = bulletOf(plain.slice(header?.length));
    const words = plain.slice((header?.length ?? 0) + bullet.length);
    // Inside someone's message, a name before a colon is whom they address, unless they paste a list.
    const mayBeLabelled = bullet.isItem || speaking.kind !== 'message' || speaking.sender === null;
    const before = mayBeLabelled
      ? labelBefore(words, { isListed: bullet.isItem || isSeveral, hasOwners }, reader)
      : null;
    const after = bullet.isItem && !before ? labelAfter(words, reader) : null;
    const label = before ?? after;
    const voice: Voice = label ? { kind: 'label', sender: label.name, at: speaking.at } : speaking;
    const stretch = { start: end - words.length + (before?.length ?? 0), end: end - (after?.length ?? 0) };
    const isEmpty = stretch.start >= stretch.end;
    // A name alone on its line heads what follows, up to the next name.
    if (before && isEmpty) speaking = voice;
    else if (before && speaking.kind === 'label' && !bullet.isItem) speaking = unsigned;
    const kind = bullet.isTicked ? 'frame' : bullet.isItem ? 'item' : 'prose';
    return isEmpty ? [] : [{ ...stretch, voice, kind }];
  });
}

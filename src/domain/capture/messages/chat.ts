import { startsAt } from '../grammar/phrases';
import { tokenise } from '../grammar/tokens';
import { readHeader, readLoneStamp } from './headers';
import { bulletOf, type RawLine } from './lines';
import type { Reader } from './reader';
import { nameLikelihood, plainName } from './speakers';
import type { Line, Voice } from './types';
import { headsRemarks, headsTasks, headsWaiting, isTag } from './vocabulary';

const LABEL = /^(?:> *)?([^:\d]{1,40}?) *(:(?!\/\/)| [-–—] ) */;
const TAGGED = /^@(\S{2,30}) +(?!to |will )/;
const TRAILING_OWNER = / (?:[-–—] +([^-–—:\d]{1,30})|[([](?:owner: *)?([^)\]\d]{1,30})[)\]])$/i;
const SPEAKS_OF_SELF = /^(i\b|we\b|can you|could you|سأ)/i;
const SUBJECT_HEADINGS = [headsRemarks, headsTasks, headsWaiting];

/** "Dana: …", or in a list "Dana - …". A name that no list knows must be followed by speech. */
function labelOf(plain: string, isListed: boolean, reader: Reader): { sender: string; length: number } | null {
  const [label, name = '', mark] = LABEL.exec(plain) ?? TAGGED.exec(plain) ?? [];
  if (!label || (mark !== ':' && !isListed)) return null;
  const sender = plainName(name);
  const likelihood = nameLikelihood(sender, reader);
  const isSpeech = mark === ':' && (label.startsWith('>') || SPEAKS_OF_SELF.test(plain.slice(label.length)));
  const { first } = tokenise(sender);
  const isName =
    likelihood === 'sure' ||
    (likelihood === 'likely' && isListed && !isTag(first)) ||
    (likelihood && isSpeech && /^[A-Zء-ي]/.test(sender) && !isTag(first));
  return isName && !SUBJECT_HEADINGS.some((list) => startsAt(list, first)) ? { sender, length: label.length } : null;
}

/** Gives each line its sender and stamp, and leaves out what the chat app or the list put around its words. */
export function linesWithVoices(raw: readonly RawLine[], unsigned: Voice, reader: Reader): Line[] {
  const lines: Line[] = [];
  const isSeveral = raw.length > 1;
  let voice = unsigned;
  let skipsNext = false;
  raw.forEach(({ start, end, plain, opensParagraph }, at) => {
    if (skipsNext) return void (skipsNext = false);
    const following = raw[at + 1];
    const found = readHeader(plain, reader);
    // A header alone needs a message under it: "Dana 9:30" is a note.
    const header = found && (following || found.length < plain.length) ? found : null;
    const stampBelow = raw[at + 2] && following && !header ? readLoneStamp(following.plain, reader) : null;
    if (stampBelow !== null && nameLikelihood(plainName(plain), reader) === 'sure') {
      voice = { kind: 'message', sender: plainName(plain), at: stampBelow };
      return void (skipsNext = true);
    }
    if (isSeveral && (voice.kind === 'message' || /[✓✔]|[ap]m$/i.test(plain)) && readLoneStamp(plain, reader) !== null)
      return;

    if (header) voice = { kind: 'message', sender: header.sender ?? voice.sender, at: header.at };
    else if (opensParagraph && voice.kind === 'label') voice = unsigned;
    let from = header?.length ?? 0;
    const bullet = bulletOf(plain.slice(from));
    from += bullet.length;

    let own = voice;
    let to = end;
    const label = header?.sender ? null : labelOf(plain.slice(from), bullet.isItem || isSeveral, reader);
    if (label) {
      from += label.length;
      own = { kind: 'label', sender: label.sender, at: voice.at };
      // A name alone on its line heads what follows.
      if (from === plain.length) voice = own;
      else if (voice.kind === 'label' && !bullet.isItem) voice = unsigned;
    } else if (bullet.isItem) {
      const [tail = '', dashed, bracketed] = TRAILING_OWNER.exec(plain) ?? [];
      const sender = plainName(dashed ?? bracketed ?? '');
      if (nameLikelihood(sender, reader) === 'sure') [own, to] = [{ kind: 'label', sender }, end - tail.length];
    }
    const kind = bullet.isTicked ? 'frame' : bullet.isItem ? 'item' : 'prose';
    if (start + from < to) lines.push({ start: start + from, end: to, voice: own, kind });
  });
  return lines;
}

import { pairAnswers } from './answers';
import { linesWithVoices } from './chat';
import { readAddressedGist } from './gist';
import { readHeader } from './headers';
import { rawLinesOf } from './lines';
import { judgePassages, type Verdict } from './lists';
import { linesOfMail } from './mail';
import { gistOfStretches, passagesOf, type Passage } from './passages';
import type { Reader } from './reader';
import type { Line, Voice } from './types';
import { isThirdPerson } from './vocabulary';

/** A passage with what the rest of the text says about it. */
export interface Entry extends Passage, Verdict {
  /** Its share of the text as typed, with its stamp or bullet. The shares add up to the whole text. */
  typed: string;
  /** The answer that gives its date. */
  redatedBy?: Passage;
  /** The nearest passage above that names someone, whom "he" or "she" may mean. */
  antecedent?: Passage;
  /** Who said yes to it. */
  agreedBy?: string | null;
  /** The request or promise that it is part of. */
  answers?: Entry;
}

const OWN: Voice = { kind: 'own', sender: null };
const LONGEST_SAMPLE = 400;
const MOST_BACK = 3;

function linesOf(text: string, isReceived: boolean, reader: Reader): Line[] {
  const raw = rawLinesOf(text);
  const mail = raw.some(({ plain }) => readHeader(plain, reader)) ? null : linesOfMail(raw, reader);
  if (mail) return mail;
  // People do not call themselves "you", so such a text that came from another app was written to the user.
  const isToUser =
    isReceived &&
    raw.some(({ plain }) => {
      const { saysYou, kind } = readAddressedGist(plain.slice(0, LONGEST_SAMPLE), reader);
      return saysYou || kind === 'request';
    });
  return linesWithVoices(raw, isToUser ? { kind: 'message', sender: null } : OWN, reader);
}

/** Each share runs from the end of the last one, so it takes the stamp or bullet before its words. */
function sharesOf(text: string, passages: readonly Passage[]): string[] {
  let from = 0;
  return passages.map(({ stretches, line }, at) => {
    const next = passages[at + 1];
    const end = stretches.at(-1)?.end ?? from;
    const nextStart = next?.stretches[0]?.start ?? text.length;
    const lineBreak = next?.line === line ? -1 : text.slice(end, nextStart).search(/[\r\n]/);
    const to = next ? end + Math.max(0, lineBreak) : text.length;
    const share = text.slice(from, to).trim();
    from = to;
    return share;
  });
}

/** The text as the one sentence that it is, or with one sender the one message. */
function asOne(text: string, line: Line, reader: Reader): Entry {
  const stretches = [{ start: line.start, end: line.end }];
  const gist = gistOfStretches(text, stretches, line.voice, reader);
  return { stretches, line, gist, isWhole: true, typed: text.trim(), isPromise: true };
}

/** Parts a text into its promises and the lines between them, in order. */
export function entriesOf(text: string, isReceived: boolean, reader: Reader): Entry[] {
  const lines = linesOf(text, isReceived, reader);
  const passages = passagesOf(text, lines, reader);
  const [verdicts, shares] = [judgePassages(text, passages, reader), sharesOf(text, passages)];
  const entries = passages.map((passage, at): Entry => {
    const isSaidAgain = passage.follows !== undefined || isThirdPerson(passage.gist.first);
    const above = isSaidAgain ? passages.slice(Math.max(0, at - MOST_BACK), at).reverse() : [];
    const antecedent = above.find(({ gist }) => gist.person);
    return { ...passage, isPromise: false, ...verdicts[at], typed: shares[at] ?? '', antecedent };
  });
  pairAnswers(entries);

  const count = entries.filter(({ isPromise }) => isPromise).length;
  const [first] = lines;
  const isOwn = lines.every(({ voice }) => voice.kind === 'own');
  if (first && lines.length === 1 && count < (isOwn ? 2 : 1)) return [asOne(text, first, reader)];
  if (first && (count > 0 || !isOwn)) return entries;
  return [asOne(text, { start: 0, end: text.length, voice: OWN, kind: 'prose' }, reader)];
}

import { remembering } from '../../common/collections';
import { startsAt } from '../grammar/phrases';
import { tokenise } from '../grammar/tokens';
import { links } from '../vocabulary';
import { areTwo, clausesOf, leavesDoerOut, type Clause } from './clauses';
import { isAction, readAddressedGist, readGist, type Gist } from './gist';
import { sentenceOf } from './lines';
import { oncePerText, type Reader } from './reader';
import type { Line, Stretch, Voice } from './types';
import { endsOpen } from './vocabulary';

/** Words that are read together, as one promise or as none. */
export interface Passage {
  stretches: Stretch[];
  line: Line;
  gist: Gist;
  /** It is all of its line, or one of the promises that a sentence was parted into. */
  isWhole: boolean;
  /** The clause before it in its sentence. */
  follows?: Passage;
  /** The clause whose doer it shares: "Sam will send it Monday and sign it Tuesday". */
  sharesDoerOf?: Passage;
}

/** Mail programs break lines at about this length. */
const WRAPPED_LENGTH = 60;
const MOST_SENTENCES = 4;
const SAMPLE = 20;

const gistReaderOf = ({ kind }: Voice): typeof readGist => (kind === 'own' ? readGist : readAddressedGist);

export const gistOfStretches = (text: string, stretches: Stretch[], voice: Voice, reader: Reader): Gist =>
  gistReaderOf(voice)(sentenceOf(text, stretches), reader.asOf(voice.at));

const clausesBy = remembering((read: typeof readGist) =>
  oncePerText((line, reader): Clause[] => clausesOf(line, read, reader)),
);

function runsOn(text: string, above: Line, line: Line): boolean {
  if (above.voice !== line.voice || above.kind === 'frame' || line.kind !== 'prose') return false;
  const [ending, opening] = [
    text.slice(Math.max(above.start, above.end - SAMPLE), above.end),
    text.slice(line.start, line.start + SAMPLE),
  ];
  if (/[.!?؟:]$/.test(ending) || /\n\s*\n/.test(text.slice(above.end, line.start))) return false;
  if (endsOpen(tokenise(ending).next.previous)) return true;
  const isWrapped = line.voice.kind === 'message' && above.end - above.start >= WRAPPED_LENGTH;
  return /^[a-z]/.test(opening) && (isWrapped || startsAt(links.subordinator, tokenise(opening).first));
}

/** Mends sentences that wrapped. */
function unwrapped(text: string, lines: readonly Line[]): Line[] {
  const mended: Line[] = [];
  for (const line of lines) {
    const above = mended.at(-1);
    if (above && runsOn(text, above, line)) above.end = line.end;
    else mended.push({ ...line });
  }
  return mended;
}

/** A date, an urgency or a second word on the same thing belongs to what stands before it. */
function belongsTo(above: Passage, { gist, line }: Passage): boolean {
  if (above.line.voice !== line.voice || above.line.kind === 'frame' || line.kind === 'frame') return false;
  if (above.gist.kind === 'chatter' || gist.kind === 'chatter' || above.stretches.length >= MOST_SENTENCES)
    return false;
  if (above.line !== line)
    return (
      line.kind === 'prose' &&
      gist.kind === 'detail' &&
      above.line.kind === 'prose' &&
      isAction(above.gist) &&
      !above.gist.day
    );
  if (gist.kind === 'detail') return true;
  if (isAction(above.gist) && isAction(gist)) return !areTwo(above.gist, gist, 'stop');
  return gist.refersBack && (isAction(gist) || (!!gist.day && !above.gist.day));
}

function absorb(text: string, above: Passage, { stretches, gist, line }: Passage, reader: Reader): void {
  above.stretches = [...above.stretches, ...stretches];
  const together = gistOfStretches(text, above.stretches, line.voice, reader);
  above.gist = { ...together, kind: ([together, above.gist, gist].find(isAction) ?? together).kind };
}

export function passagesOf(text: string, lines: readonly Line[], reader: Reader): Passage[] {
  const passages: Passage[] = [];
  for (const line of unwrapped(text, lines)) {
    const { voice } = line;
    const words = text.slice(line.start, line.end).replace(/[\r\n]/g, ' ');
    const whole = [{ start: 0, end: words.length, continues: false }];
    const clauses = line.kind === 'frame' ? whole : clausesBy(gistReaderOf(voice))(words, reader.asOf(voice.at));
    for (const [at, { start, end, continues }] of clauses.entries()) {
      const stretches = [{ start: line.start + start, end: line.start + end }];
      const gist = gistOfStretches(text, stretches, voice, reader);
      const above = passages.at(-1);
      const follows = continues ? above : undefined;
      const sharesDoerOf = follows?.gist.hasVerb && leavesDoerOut(gist) ? (follows.sharesDoerOf ?? follows) : undefined;
      const passage = {
        stretches,
        line,
        gist,
        isWhole: clauses.length === 1 || continues || !!clauses[at + 1]?.continues,
        follows,
        sharesDoerOf,
      };
      if (above && !continues && belongsTo(above, passage)) absorb(text, above, passage, reader);
      else passages.push(passage);
    }
  }
  return passages;
}

import { parsePromise, promiseFrom, type Mark, type ParsedPromise } from '..';
import type { Entry } from './entries';
import type { Passage } from './passages';
import { oncePerText, readOnce, type Reader } from './reader';
import { sidesOf } from './sides';
import { isThirdPerson } from './vocabulary';

const parse = oncePerText((sentence, reader) => promiseFrom(sentence, readOnce(sentence, reader)));

export const startOf = ({ stretches }: Passage): number => stretches[0]?.start ?? 0;

/** What the grammar reads. Where manners were all, they stay, so that there is a title. */
export function wordsOf(text: string, passage: Passage): string {
  const { gist, line, stretches } = passage;
  const isUntouched =
    stretches.length === 1 && (line.voice.kind === 'own' || gist.kind === 'chatter' || gist.kind === 'detail');
  return isUntouched ? text.slice(startOf(passage), stretches[0]?.end) : gist.core;
}

type Read = (passage: Passage) => ParsedPromise;

/** An answer overrules the date that was asked for. A heading, or the clause before, only supplies a missing day. */
function dueOf(entry: Entry, own: ParsedPromise, read: Read): Partial<ParsedPromise> {
  const { redatedBy, datedBy, gist } = entry;
  if (redatedBy) {
    const { day, time, zone } = read(redatedBy);
    return { day: redatedBy.gist.saysDay || !gist.saysDay ? day : own.day, time, zone, otherDay: null };
  }
  const source = datedBy ?? (own.time && entry.follows?.gist.saysDay ? entry.follows : undefined);
  return source && !gist.saysDay ? { day: read(source).day } : {};
}

/** The entry as the user's promise. `partner` is whom the user was talking to. */
export function promiseOf(
  text: string,
  entry: Entry,
  partner: string | undefined,
  reader: Reader,
  declined?: readonly Mark[],
): ParsedPromise {
  const read: Read = (passage) => parse(wordsOf(text, passage), reader.asOf(passage.line.voice.at));
  const own = declined
    ? parsePromise(wordsOf(text, entry), { ...reader.asOf(entry.line.voice.at).situation, declined })
    : read(entry);
  const doer = entry.sharesDoerOf && read(entry.sharesDoerOf);
  // In "…and he'll call the notary", the notary is not who owes it.
  const isUnnamed =
    !declined &&
    (own.direction === 'owed_to_me'
      ? !own.person || isThirdPerson(entry.gist.first)
      : !own.person && entry.gist.saysHimOrHer);
  const named =
    isUnnamed && entry.antecedent
      ? { ...read(entry.antecedent), direction: own.direction, directionGuessed: false }
      : own;
  const sides = sidesOf(entry, doer?.direction === 'owed_to_me' ? doer : named, partner, reader);
  const marks = own.marks.filter(({ field }) =>
    field === 'person' ? sides.person === own.person : field !== 'due' || !entry.redatedBy,
  );
  return { ...own, ...sides, ...dueOf(entry, own, read), marks };
}

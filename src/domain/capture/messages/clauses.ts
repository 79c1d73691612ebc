import { findCues } from '../cues/mainCue';
import { tokenise, type Span } from '../grammar/tokens';
import { findReminder, mayOpenReminder } from '../repeats/findReminder';
import { findWhenPhrases } from '../when/phrases';
import { cutsIn, type Cut } from './cuts';
import { isAction, type Gist, type readGist } from './gist';
import { namesAction, openingOf, requestIn } from './opening';
import { oncePerText, type Reader } from './reader';
import type { Stretch } from './types';
import * as say from './vocabulary';

export interface Clause extends Stretch {
  /** It goes on from the clause before, in one sentence, and may leave its doer unsaid. */
  continues: boolean;
}

/** Longer clauses are not cut, which keeps the work in step with the text's length. */
const LONGEST_CLAUSE = 300;
/** How many joins a second promise may itself hold before its date. */
const MOST_INNER_JOINS = 3;

/** Its doer or its verb comes first, or straight after its date. */
const opensWithAction = oncePerText((text, { situation }): boolean => {
  const whole = tokenise(text);
  const opening = openingOf(whole, situation).first;
  const dateEnd = findWhenPhrases(whole, situation).find(({ first }) => first === opening)?.next;
  const rest = tokenise(text.slice(Math.min((dateEnd ?? opening).start, text.length)));
  const { first } = openingOf(rest, situation);
  const opens = (span: Span | null): boolean => span?.first === first;
  return namesAction(first) || findCues(rest, situation).some(opens) || opens(requestIn(first, rest));
});

/** "…and sign it", "…and will sign it". */
export const leavesDoerOut = ({ kind, first }: Gist): boolean => kind === 'command' || say.isModal(first);

/** Two actions are two promises when the second has a doer of its own, or each has its own date. */
export function areTwo(left: Gist, right: Gist, cut: Cut['kind']): boolean {
  const bothDated = left.day !== null && right.day !== null;
  // "Dana asked for the deck" is no action of its own, so "I'll send the deck" only says more of it.
  const isSameThing =
    right.refersBack ||
    (right.things.length === 0 && !right.person) ||
    (!left.hasVerb && right.things.some((word) => left.things.includes(word)));
  const isOtherDoer =
    !say.isModal(right.first) &&
    (right.kind !== 'command' || !left.hasVerb || cut === 'stop') &&
    ((left.kind === 'request') !== (right.kind === 'request') ||
      left.direction !== right.direction ||
      (right.direction === 'owed_to_me' && !!right.person && right.person !== left.person));
  if (cut === 'contrast') return bothDated && (isOtherDoer || !isSameThing);
  if (isOtherDoer) return bothDated || left.hasVerb || !isSameThing;
  if (isSameThing) return bothDated && left.hasVerb;
  // In "Watch the back. I'll watch the front", the command is said to someone else.
  if (left.kind === 'command' && right.kind === 'pledge' && !left.day && !right.day) return false;
  return bothDated || cut === 'stop' || say.restatesDoer(right.first);
}

const endsInName = ({ day, things, person }: Gist): boolean => !day && things.length === 0 && !!person;
const opensWithName = ({ first, person }: Gist): boolean => !!person?.startsWith(first.raw);

const isAppointment = (gist: Gist): boolean =>
  gist.saysDay &&
  !gist.refersBack &&
  (gist.kind === 'thing' || gist.kind === 'command') &&
  (gist.things.length > 0 || !!gist.person || gist.hasVerb);

/** The ways in which the words after a cut can end: at the next cut, or past joins that open no other action. */
function followersOf(
  text: string,
  cuts: readonly Cut[],
  at: number,
  read: (text: string) => Gist,
  reader: Reader,
): string[] {
  const start = cuts[at]?.after ?? 0;
  const followers: string[] = [];
  for (let next = at + 1; followers.length < MOST_INNER_JOINS; next++) {
    const cut = cuts[next];
    const follower = text.slice(start, cut?.before);
    if (follower.length > LONGEST_CLAUSE) break;
    followers.push(follower);
    if (!cut || cut.kind === 'stop') break;
    // "…and print and sign it tomorrow" shares one object.
    const isBareVerb = read(follower).things.length === 0 && !read(follower).person;
    if (!isBareVerb && opensWithAction(text.slice(cut.after, cuts[next + 1]?.before).slice(0, LONGEST_CLAUSE), reader))
      break;
  }
  return followers;
}

/** Parts a line into its sentences, and a sentence into its promises. */
export function clausesOf(text: string, readWith: typeof readGist, reader: Reader): Clause[] {
  const read = (words: string): Gist => readWith(words, reader);
  const cuts = cutsIn(text);
  const clauses: Clause[] = [];
  let [start, continues] = [0, false];

  function partsPromises({ before, after, kind }: Cut, at: number): boolean {
    const opening = text.slice(after, cuts[at + 1]?.before);
    if (Math.max(before - start, opening.length) > LONGEST_CLAUSE) return false;
    const left = (): Gist => read(text.slice(start, before));
    const isListed = /[,،]/.test(text.charAt(before));
    // "Gym tomorrow, dentist Thursday" has no verbs, but one promise cannot hold both days.
    if (isListed && isAppointment(read(opening)) && isAppointment(left())) return true;
    if (!opensWithAction(opening, reader)) return false;
    // "Ask Sam and Priya to sign" joins two names.
    if (!isListed && endsInName(left()) && opensWithName(read(opening))) return false;
    const rights = isAction(left()) ? followersOf(text, cuts, at, read, reader).map(read) : [];
    return rights.some((right) => isAction(right) && areTwo(left(), right, kind));
  }

  /** "…, remind me Tuesday at 8pm" belongs to the promise before it. */
  function opensReminder({ after }: Cut, at: number): boolean {
    const end = cuts[at + 1]?.before ?? text.length;
    if (end - start > LONGEST_CLAUSE || !mayOpenReminder(tokenise(text.slice(after, end)).first)) return false;
    const [claim] = findReminder(tokenise(text.slice(start, end)), reader.situation);
    return claim !== undefined && claim.next.start > after - start;
  }

  cuts.forEach((cut, at) => {
    if ((cut.kind !== 'stop' && !partsPromises(cut, at)) || opensReminder(cut, at)) return;
    clauses.push({ start, end: cut.before, continues });
    [start, continues] = [cut.after, cut.kind !== 'stop'];
  });
  return [...clauses, { start, end: text.length, continues }];
}

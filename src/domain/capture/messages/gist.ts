import { fold } from '../../common/text';
import type { Direction } from '../../records/types';
import type { Day } from '../../time/days';
import { kindOf, type Cue } from '../cues/cue';
import { startsAt } from '../grammar/phrases';
import { tokenise, tokensOf, type Span, type Token } from '../grammar/tokens';
import { mention } from '../people/mentions';
import { findWhenPhrases } from '../when/phrases';
import { arabicVerbs, knownArabicVerb } from '../words/arabicVerbs';
import { englishVerb, isBaseVerb, isPastVerb } from '../words/englishVerbs';
import { isContent } from '../words/wordClasses';
import { coreOf } from './core';
import { namesAction, openingOf, requestIn } from './opening';
import { oncePerText, readOnce, type Reader } from './reader';
import * as say from './vocabulary';

/** What a line, sentence or clause amounts to, as its own writer means it. */
export interface Gist {
  /**
   * A `pledge` says who will act, a `request` asks the reader, and a `command` is a bare action. A `thing` has no verb.
   * A `remark` tells how things are. A `detail` is only a date or an urgency, and `chatter` is less.
   */
  kind: 'pledge' | 'request' | 'command' | 'thing' | 'remark' | 'detail' | 'chatter';
  /** The text without its greeting and its words of asking. */
  core: string;
  /** The first word of the core. */
  first: Token;
  answer: 'yes' | 'no' | null;
  direction: Direction;
  person: string | undefined;
  /** Whom a request is put to: "Sam, can you…". */
  addressee: string | undefined;
  day: Day | null;
  /** It names a day, and not only a time. */
  saysDay: boolean;
  /** Its action starts with a verb: "send the deck", against "waiting on the deck". */
  hasVerb: boolean;
  /** The folded words of its action, without the verb and the person. */
  things: string[];
  /** It speaks of a thing that was named before: "I'll send it". */
  refersBack: boolean;
  saysYou: boolean;
  saysMe: boolean;
  saysHimOrHer: boolean;
}

export const isAction = ({ kind }: Gist): boolean => kind === 'pledge' || kind === 'request' || kind === 'command';

const hasAttachedThing = (word: Token): boolean => /^(ه|ها|هم|هو)$/.test(knownArabicVerb(word)?.object ?? '');
const hasAttachedYou = (word: Token): boolean => /(ك|كم|كي)$/.test(word.key) && arabicVerbs(word).length > 0;
const standsForThing = (word: Token): boolean =>
  say.isBackReference(word) && (word.key === 'it' || !isContent(word.next));

/** "I was talking to Ben" sets the scene, and "I was going to call" does not. */
const setsScene = (word: Token): boolean =>
  say.isWas(word) &&
  englishVerb(word.next)?.form === 'ing' &&
  word.next.next.next.kind !== 'edge' &&
  !namesAction(word.next.next.next);

function isRemark(tokens: Token[]): boolean {
  const isStatement = (word: Token): boolean =>
    say.states(word) && !(say.isAlsoEnding(word) && isContent(word.previous));
  // "Signed contract" is a thing, and "Sam signed the contract" a remark.
  const tellsPast = (word: Token): boolean => isPastVerb(word) && !isContent(word.next);
  return !tokens.some(say.saysDue) && tokens.some((word) => word.key === '?' || isStatement(word) || tellsPast(word));
}

/** The kind of words that ask nothing and say more than a date. */
function kindOfStatement(gist: Omit<Gist, 'kind'>, cue: Cue | undefined, tokens: Token[]): Gist['kind'] {
  const { first, hasVerb, saysYou, answer, day } = gist;
  const last = tokens.at(-1) ?? first;
  // "He's doing well", اجتماع مفيد.
  const isOngoing = first.kind === 'arabic' ? !cue?.verb?.reading.future : englishVerb(last.previous)?.form === 'ing';
  const isVerdict = isOngoing && say.states(last);
  if (!day && (isVerdict || startsAt(say.muses, first))) return 'remark';
  if (tokens.slice(0, 3).some(setsScene) && cue?.weight !== 'explicit') return 'remark';
  if (cue && cue.weight !== 'hint') {
    // ارسل العقد is both "send" and "I send".
    const isBare = cue.verb
      ? cue.verb.word.start === first.start &&
        cue.direction === 'i_owe' &&
        !cue.verb.reading.future &&
        !saysYou &&
        !tokens.some((word) => startsAt(say.saysGodWilling, word))
      : kindOf(cue) === 'command';
    return isBare ? 'command' : 'pledge';
  }
  // يوصلك العقد: it will reach you.
  if (saysYou && day && /^[بهحس]?ي/.test(first.key) && hasAttachedYou(first)) return 'pledge';
  if (cue && !cue.kept && (cue.direction === 'owed_to_me' || answer === 'no')) return 'remark';
  if (cue?.verb && hasVerb) return 'pledge';
  if (cue && hasVerb) return 'command';
  if (isRemark(tokens)) return 'remark';
  // "Book flights" and "Design review" are told apart only by the date that a task has.
  return hasVerb && (first.kind === 'arabic' || (day && gist.things.length > 0)) ? 'command' : 'thing';
}

/** In "I'll send the deck, could you check it?" the pledge comes first. */
function askingIn(text: string, first: Token, whole: Span, reader: Reader): Span | null {
  const request = requestIn(first, whole);
  const before = request && request.first !== first ? readGist(text.slice(0, request.first.start), reader) : null;
  return before?.kind === 'pledge' ? null : request;
}

/** The start of a longer sentence is enough to tell its kind. */
const LONGEST_READ = 600;

function gistOf(text: string, isAddressed: boolean, reader: Reader): Gist {
  if (text.length > LONGEST_READ) {
    const gist = gistOf(text.slice(0, LONGEST_READ), isAddressed, reader);
    return { ...gist, core: gist.core + text.slice(LONGEST_READ) };
  }
  const { situation } = reader;
  const whole = tokenise(text);
  const { first, answer } = openingOf(whole, situation);
  const tokens = tokensOf({ first, next: whole.next });
  const asking = isAddressed ? askingIn(text, first, whole, reader) : null;
  const core = coreOf(text, first, asking, situation);
  const { title, person, cue, schedule, urgency } = readOnce(core, reader);
  const { day, time } = schedule;
  const nameParts = fold(person?.name ?? '')
    .split(' ')
    .filter(Boolean);
  const words = tokensOf(tokenise(title));
  const verb =
    words[0] &&
    !say.isOnItsWay(words[0].next) &&
    (namesAction(words[0]) || (cue && englishVerb(words[0])?.form === 'ing'))
      ? words[0]
      : undefined;
  const isThing = (word: Token): boolean =>
    isContent(word) && word !== verb && !nameParts.some((part) => word.key.endsWith(part));
  const gist = {
    core,
    first,
    answer,
    direction: cue?.direction ?? 'i_owe',
    person: person?.name,
    addressee: asking
      ? mention(first, situation).find(({ next }) => [next, next.next].includes(asking.first))?.value.name
      : undefined,
    day,
    saysDay: day !== null && (!time || findWhenPhrases(whole, situation).some(({ value }) => value.date)),
    hasVerb: verb !== undefined,
    things: words.filter(isThing).map(({ key }) => key.replace(/^ال(?=..)/, '')),
    refersBack:
      words.some(standsForThing) ||
      tokens.some((word) => hasAttachedThing(word) || (word.key === 'it' && isBaseVerb(word.previous))),
    saysYou: tokens.some((word) => say.isYou(word) || hasAttachedYou(word)),
    saysMe: tokens.some(say.isMe),
    saysHimOrHer: tokens.some(say.isHimOrHer),
  };
  if (startsAt(say.pleasantry, asking?.next ?? first) && (isAddressed || !day)) return { ...gist, kind: 'chatter' };
  if (!verb && !gist.things.length) {
    const isDetail = day !== null || urgency !== 'normal';
    return { ...gist, kind: person && !cue && !isAddressed ? 'thing' : isDetail ? 'detail' : 'chatter' };
  }
  return { ...gist, kind: asking ? 'request' : kindOfStatement(gist, cue, tokens) };
}

/** Of the user's own note. */
export const readGist = oncePerText((text, reader): Gist => gistOf(text, false, reader));

/** Of words that were written to someone, which may ask something of them. */
export const readAddressedGist = oncePerText((text, reader): Gist => gistOf(text, true, reader));

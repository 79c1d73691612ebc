import { fold } from '../../common/text';
import type { Direction } from '../../records/types';
import { covers, tokenise, tokensOf, type Token } from '../grammar/tokens';
import type { Reader, Row } from '../messages';
import { findWhenPhrases } from '../when/phrases';
import { isPause } from '../words/wordClasses';
import { isHandedOver, isSameAction, stemOf, verbOf, type Subject } from './subject';
import * as say from './vocabulary';

/** A sentence that may tell of a person's open promise. */
export interface Report {
  /** All but its dates and its urgency. */
  words: Token[];
  dateCount: number;
  /** It says outright that a date has changed, or gives the old one too. */
  saysChange: boolean;
  isName(word: Token): boolean;
}

export function reportOf(row: Row, names: string[], reader: Reader): Report {
  const whole = tokenise(row.sentence);
  const dates = findWhenPhrases(whole, reader.asOf(row.writtenAt).situation);
  const parts = names.flatMap((name) => fold(name).split(/[ .]+/));
  const isUrgency = ({ start }: Token): boolean =>
    row.promise.marks.some((mark) => mark.field === 'urgency' && start >= mark.start && start < mark.end);
  return {
    words: tokensOf(whole).filter((word) => !dates.some((date) => covers(date, word)) && !isUrgency(word)),
    dateCount: dates.length,
    saysChange:
      dates.length > 1 || tokensOf(whole).some((word) => say.saysChanged(word) && !say.leadsToGiver(word.previous)),
    isName: ({ key }) => [key, key.replace(/^[لب]/, ''), key.replace(/^لل/, 'ال')].some((word) => parts.includes(word)),
  };
}

/** "Can't send it tomorrow, will send it Thursday" denies only the old date. */
const isAside = (word: Token, { isName, dateCount }: Report): boolean =>
  isName(word) || say.isHarmless(word) || (dateCount > 1 && say.denies(word)) || (isPause(word) && word.key !== '?');

const tellsOutright = (word: Token): boolean => say.saysReceived(word) || say.saysChanged(word);

/** The words that can only name the thing. A title that lacks one need not be read. */
export const thingsOf = (report: Report): string[] =>
  report.words.filter((word) => !isAside(word, report) && !tellsOutright(word) && !verbOf(word)).map(stemOf);

/** The words that tell what happened to the promise, or null if any word does not fit it. */
export function tellingWords(report: Report, subject: Subject): Token[] | null {
  const { head, things } = subject;
  if (head && !report.words.some((word) => stemOf(word) === head)) return null;
  const told = report.words.filter((word) => !things.includes(stemOf(word)) && !isAside(word, report));
  const fits = (word: Token): boolean => tellsOutright(word) || isSameAction(verbOf(word)?.name ?? '', subject);
  return told.every(fits) ? told : null;
}

/** "Ahmed sent" and أرسل خالد, but not "sent Ahmed" or أرسل لخالد. */
function isDoer(name: Token, verb: Token, { isName }: Report, { head }: Subject): boolean {
  const hasPreposition = name.kind === 'arabic' && !isName({ ...name, key: `ل${name.key}` });
  if (hasPreposition || say.leadsToReceiver(name.previous) || say.leadsToGiver(name.previous)) return false;
  return (
    name.start < verb.start || (name.kind === 'arabic' && head !== undefined && name.previous.start <= verb.next.start)
  );
}

const ENDS_IN_I = /(ت|نا)(ل?(ك|ه|ها))?$/;

/** The ledger in which the words say that a promise was kept. Null where they do not make that plain. */
export function ledgerKept(told: Token[], report: Report, { message }: Row, subject: Subject): Direction | null {
  const { words, isName } = report;
  const [verb, ...more] = told.filter((word) => !say.saysNow(word));
  if (!verb || more.length > 0 || say.saysChanged(verb) || words.some(say.saysToCome)) return null;
  const name = words.find(isName);
  const [writer, reader]: Direction[] = !message || message.isMine ? ['i_owe', 'owed_to_me'] : ['owed_to_me', 'i_owe'];
  const isFromThem = !!name && (say.leadsToGiver(name.previous) || (name.start > verb.start && name.next.key === "'s"));
  if (say.saysReceived(verb)) return (isHandedOver(subject) && (name ? isFromThem : message) && reader) || null;
  if (!verbOf(verb)?.isPast || isFromThem) return null;
  const before = words.filter((word) => word.start < verb.start && !isPause(word));
  if (name && isDoer(name, verb, report, subject)) {
    // "Ahmed's contract is sent" does not say by whom.
    const isOnlySubject = before.every((word) => isName(word) || (say.isHarmless(word) && !say.isWriter(word)));
    return isOnlySubject ? 'owed_to_me' : null;
  }
  return (before.every(say.leadsToOwnVerb) && (verb.kind === 'latin' || ENDS_IN_I.test(verb.key)) && writer) || null;
}

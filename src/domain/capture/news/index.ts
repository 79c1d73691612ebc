import { remembering } from '../../common/collections';
import type { ItemDraft } from '../../ledger/itemDraft';
import type { Item } from '../../records/types';
import { dayOf } from '../../time/days';
import { deadlineOf, hasTime, onDay, type Due } from '../../time/due';
import { tokenise, tokensOf, type Token } from '../grammar/tokens';
import type { Reader, Row } from '../messages';
import { ledgerKept, reportOf, tellingWords, thingsOf, type Report } from './report';
import { stemOf, subjectOf, verbOf, type Subject } from './subject';
import { isSomeoneElse, reportsSpeech, saysChanged, saysReceived, saysToCome } from './vocabulary';

/** What a sentence tells of a promise that is already open. */
export type News = { kind: 'finish'; item: Item } | { kind: 'move'; item: Item; dueAt: Due };

interface Match {
  item: Item;
  subject: Subject;
  told: Token[];
}

/** News is brief. A longer sentence says more than a date or a delivery. */
const LONGEST_NEWS = 200;

const stemsOf = remembering(({ title }: Item) => new Set(tokensOf(tokenise(title)).map(stemOf)), new WeakMap());

function moveOf({ item, subject, told }: Match, report: Report, row: Row, draft: ItemDraft): News | null {
  const { cue, direction } = row.promise;
  const isStated = cue === 'stated' || (cue === 'hint' && direction === 'owed_to_me' && report.words.some(saysToCome));
  // "Ahmed says Sunday for the contract" has no verb to be about anything else.
  const isChange = report.saysChange || (told.length === 0 && report.words.some(reportsSpeech));
  const tellsPast = told.some(
    (word) => !saysChanged(word) && (saysReceived(word) || (word.kind === 'latin' && verbOf(word)?.isPast)),
  );
  if (!draft.dueAt || tellsPast || deadlineOf(draft.dueAt) < row.writtenAt) return null;
  // Another call, or another turn of a series, is as likely as a new date for this one.
  if (!isChange && (!subject.head || item.turn || !isStated)) return null;
  if ((isStated || cue === 'command') && draft.direction !== item.direction) return null;
  const dueAt = hasTime(draft.dueAt) ? draft.dueAt : onDay(item.dueAt, draft.dueAt);
  // An old message must not take back a later date.
  const isStale = row.writtenAt < item.updatedAt && !!item.dueAt && deadlineOf(dueAt) < deadlineOf(item.dueAt);
  return dueAt === item.dueAt || isStale ? null : { kind: 'move', item, dueAt };
}

/**
 * Finds the one open promise that a row moves or finishes. `itemsOf` gives a person's open promises. A false match
 * would change a promise, so every word must be accounted for, and no second promise may fit them.
 */
export function findNews(
  row: Row,
  draft: ItemDraft,
  itemsOf: (personId: string) => readonly Item[],
  reader: Reader,
): News | null {
  const person = draft.person ?? row.message?.partner;
  const items = person?.id ? itemsOf(person.id) : [];
  if (!person || !items.length || row.sentence.length > LONGEST_NEWS || draft.repeat || draft.remindAt) return null;
  const report = reportOf(row, [person.name, row.promise.personFound?.typed ?? ''], reader);
  const things = thingsOf(report);
  const candidates = items.filter((item) => things.every((word) => stemsOf(item).has(word)));
  const [match, ...others] = candidates.flatMap((item): Match[] => {
    const subject = subjectOf(item.title, report.isName);
    const told = tellingWords(report, subject);
    return told && (subject.head || told.some((word) => !saysChanged(word))) ? [{ item, subject, told }] : [];
  });
  if (!match || others.length > 0) return null;
  // In "Ahmed sent her the contract", it went elsewhere.
  if (match.item.direction === 'owed_to_me' && report.words.some(isSomeoneElse)) return null;
  const kept = ledgerKept(match.told, report, row, match.subject);
  if (!kept) return moveOf(match, report, row, draft);
  const isAhead = !!row.promise.day && row.promise.day > dayOf(row.writtenAt);
  return kept === match.item.direction && !isAhead ? { kind: 'finish', item: match.item } : null;
}

import { isCueWording } from '../cues/cue';
import { phraseBefore, startsAt } from '../grammar/phrases';
import { covers } from '../grammar/tokens';
import { calendar, clock, links, requests } from '../vocabulary';
import { isBaseVerb, isPastVerb } from '../words/englishVerbs';
import { is, looks } from '../words/named';
import { isContent, isEverydayWord, isPause } from '../words/wordClasses';
import { hasLead, type Dated } from './dated';

// A date that describes something is part of what is promised, and stays in the title.

/** "Tomorrow's standup", "the Monday meeting". */
export function describesNext({ first, next }: Dated): boolean {
  // "A 2pm reminder" is for 2pm.
  if (startsAt(requests.notice, next)) return false;
  const isForADay = is.for(first) && startsAt(calendar.weekdays, next.previous) && !isBaseVerb(next);
  const isDefinite = isForADay || is.the(first) || is.the(first.next) || startsAt(links.determiner, first.previous);
  const isNoun = isEverydayWord(next.key) || is.occasion(next) || (is.the(first.previous) && isContent(next));
  return is.possessive(next) || (isDefinite && next.kind === 'latin' && isNoun);
}

/** "Notes from Sunday", "the photos we took yesterday", محضر اجتماع الأحد. */
export function describesPrevious(date: Dated): boolean {
  const { previous } = date.first;
  if (phraseBefore(clock.corrected, date.first) && !date.isPast) return false;
  const followsEvent = startsAt(clock.events, previous);
  // Inside a promise, a day gone by is often part of what is promised.
  const isHistory = date.isPast && date.main && !date.cues.some((cue) => cue.value.spoken && covers(cue, previous));
  if (isHistory && (isPastVerb(previous) || followsEvent || startsAt(clock.records, previous))) return true;
  // "The one I sent on Monday"
  const isRecalled = isPastVerb(previous) && is.pastSubject(previous.previous) && isContent(previous.previous.previous);
  if (isRecalled && !date.isDeadline && date.value.date?.earlier && !date.cues.some((cue) => covers(cue, previous)))
    return true;
  const isOfARecord = followsEvent && startsAt(clock.records, previous.previous);
  const followsLeadIn = date.main?.value.isRequest && isCueWording(previous, date.main);
  return !hasLead(date) && !followsLeadIn && !date.value.clock && (isOfARecord || startsAt(clock.describes, previous));
}

/** The occasion is what the promise is for ("before Monday's class"), or is itself the promise ("my Monday class"). */
export function isLandmark({ first, next, value, main, isPast, isDeadline }: Dated): boolean {
  const lead = startsAt(links.determiner, first.previous) ? first.previous : first;
  const isBeforeIt = phraseBefore(clock.deadline, lead) !== undefined;
  const isHead = main ? main.value.isRequest && main.next.start >= lead.start : isPause(lead.previous);
  const noun = is.possessive(next) ? next.next : next;
  const isOccasion = is.occasion(noun) || is.occasion(noun.next);
  return (
    !isPast && (isDeadline || isBeforeIt || is.occasionLead(first) || Boolean((isHead || value.clock) && isOccasion))
  );
}

/** The words before it would be left hanging: "move it to Friday", "spend the weekend", خبز لعشاء الليلة. */
export function completesPhrase(date: Dated): boolean {
  const { previous } = date.first;
  const startsTitle = date.main?.next.start === previous.start;
  const isForEvent = looks.withLam(previous) && startsAt(clock.events, previous) && !startsTitle && !date.value.clock;
  return is.to(previous) || (!hasLead(date) && (isForEvent || is.spending(previous)));
}

import { startsAt, type Phrases } from '../grammar/phrases';
import { tokenise, tokensOf, type Token } from '../grammar/tokens';
import { findWhenPhrases } from '../when/phrases';
import { oncePerText } from './reader';
import * as say from './vocabulary';

export type Topic = 'tasks' | 'waiting' | 'remarks';

/** What the words of a line say of it as a heading. */
export interface HeadingWords {
  topic: Topic | undefined;
  /** By a colon, a # or bold type. */
  isMarked: boolean;
  /** It holds only a heading's words. */
  isNamed: boolean;
  /** "Attendees: Lucy, Faisal", or "Next meeting Thursday". */
  isField: boolean;
  listsAttendance: boolean;
  namesMeeting: boolean;
}

const TOPICS: [Phrases<true>, Topic][] = [
  [say.headsTasks, 'tasks'],
  [say.headsWaiting, 'waiting'],
  [say.headsRemarks, 'remarks'],
];
const LONGEST_HEADING = 80;
const MARKED = /^#|:[*_]*$|^\*.*\*$/;

const isBare = (token: Token): boolean => token.kind === 'edge' || (token.kind === 'mark' && isBare(token.next));

export const readHeading = oncePerText((words, { situation }): HeadingWords => {
  const whole = tokenise(words.slice(0, LONGEST_HEADING).replace(/[#*_]/g, ' '));
  const { first } = whole;
  const [list, topic] = TOPICS.find(([phrases]) => startsAt(phrases, first)) ?? [];
  const rest = list?.(first).at(-1)?.next;
  const listsAttendance = startsAt(say.headsAttendance, first);
  // "Things to do this week" is a heading, and "shopping for gifts" a task.
  const date = topic === 'tasks' ? findWhenPhrases(whole, situation).at(-1) : undefined;
  const isDated = !!date && !!rest && isBare(date.next) && (date.first.start <= rest.start || date.first === rest.next);
  const isNamed = rest !== undefined && (isBare(rest) || isDated);
  return {
    topic,
    isMarked: MARKED.test(words.trim()),
    isNamed,
    isField: topic === 'remarks' && (rest?.key === ':' || rest?.previous !== first),
    listsAttendance: listsAttendance && (rest?.kind === 'mark' || first.kind === 'arabic'),
    namesMeeting: tokensOf(whole).some((token) => startsAt(say.namesMeeting, token)),
  };
});

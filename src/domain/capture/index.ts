import { dayOf } from '../time/days';
import { LIMITS } from '../records/limits';
import { languageOf } from '../common/text';
import { kindOf } from './cues/cue';
import { readText } from './longText';
import { inOrder, markOf } from './marks';
import type { Mention } from './people/mentions';
import type { CaptureContext, ParsedPromise } from './types';

export { indexPeople } from './people/peopleIndex';
export { inOtherScript } from './people/scripts';
export { readTypedDue } from './typedDue';
export type { CaptureContext, Mark, ParsedPromise, PeopleIndex } from './types';

/** Cuts at a space where there is one, and never through a surrogate pair. */
function shortened(text: string, limit: number): string {
  if (text.length <= limit) return text;
  const head = text.slice(0, limit - 1);
  const lastSpace = head.lastIndexOf(' ');
  return `${lastSpace > limit / 2 ? head.slice(0, lastSpace) : head.replace(/[\ud800-\udbff]$/, '')}…`;
}

const personOf = ({ stored, name }: Mention): ParsedPromise['person'] =>
  stored?.person ?? { id: null, name: shortened(name, LIMITS.nameLength) };

export function promiseFrom(text: string, reading: ReturnType<typeof readText>): ParsedPromise {
  const { title, person, cue, schedule, scheduleMarks, urgency, urgencyMarks, isExcerpt } = reading;
  const fullTitle = title || text.replace(/\s+/g, ' ').trim();
  return {
    title: shortened(fullTitle, LIMITS.titleLength),
    person: person ? personOf(person) : null,
    personFound: person?.stored && person.stored.by !== 'name' ? { by: person.stored.by, typed: person.name } : null,
    personChoices: person && person.fits.length > 1 ? person.fits : [],
    direction: cue?.direction ?? 'i_owe',
    directionGuessed: !cue,
    cue: cue ? kindOf(cue) : null,
    ...schedule,
    urgency,
    language: languageOf(text),
    note: isExcerpt || fullTitle.length > LIMITS.titleLength ? text.trim() : '',
    marks: inOrder([...scheduleMarks, ...urgencyMarks, ...(person ? [markOf('person', person)] : [])]),
  };
}

/** Reads a promise from what the user typed, said or shared. Text that says nothing else becomes the title. */
export const parsePromise = (text: string, context: CaptureContext): ParsedPromise =>
  promiseFrom(text, readText(text, { ...context, today: dayOf(context.now) }));

import type { Question, Trait } from '../question';
import { titleWord } from '../titles';
import { says } from '../vocabulary/words';
import { DEEDS, DUE, isArabic, plays, PREPOSITIONS, type Part, type PartRole } from './parts';
import type { Period } from './stretches';

/** What one clause narrows its promises down by. */
export interface Filters extends Pick<
  Question,
  'traits' | 'personIds' | 'exceptPersonIds' | 'strangers' | 'thing' | 'exceptThing'
> {
  periods: Period[];
  exceptPeriods: Period[];
  /** It says that they are not done. */
  isUndone: boolean;
}

const TRAITS: Partial<Record<PartRole, [Trait, wanted: boolean]>> = {
  late: ['late', true],
  onTime: ['late', false],
  high: ['high', true],
  low: ['low', true],
  undated: ['undated', true],
  dated: ['undated', false],
  repeating: ['repeating', true],
};

/** A denial reaches over these to what it denies. */
const SEE_THROUGH: PartRole[] = [
  ...PREPOSITIONS,
  ...DUE,
  'filler',
  'the',
  'things',
  'onThem',
  'forThem',
  'is',
  'was',
  'me',
  'what',
  'open',
];

/** In لم يرسل the verb is an imperfect, which elsewhere tells only of the ledger. */
const isDeniable = (part: Part): boolean =>
  plays(part, ...DEEDS) || (isArabic(part) && plays(part, 'iOwe', 'owedToMe') && !says.notADeed(part.first));

/** Null if a "not" or an "except" bears on something that cannot be left out. */
export function filtersOf(parts: Part[]): Filters | null {
  const found: Filters = {
    traits: [],
    personIds: [],
    exceptPersonIds: [],
    strangers: [],
    thing: [],
    exceptThing: [],
    periods: [],
    exceptPeriods: [],
    isUndone: false,
  };
  let denial: Part | null = null;
  let denied: PartRole | null = null;
  for (const [at, part] of parts.entries()) {
    const deniesDeed = denial?.role === 'not' && parts.slice(at).some(isDeniable);
    if (plays(part, 'not', 'except')) {
      if (denial) return null;
      denial = part;
    } else if (deniesDeed && isDeniable(part)) {
      [found.isUndone, denial] = [true, null];
    } else if (!plays(part, ...SEE_THROUGH, 'and', 'or')) {
      // "Except Sam and Dana" leaves both out.
      const isDenied: boolean = (!!denial && !deniesDeed) || denied === part.role;
      if (!take(found, part, isDenied)) return null;
      denied = isDenied ? part.role : null;
      if (!deniesDeed) denial = null;
    }
  }
  return denial ? null : found;
}

function take(found: Filters, { role, party, period, first }: Part, isDenied: boolean): boolean {
  const trait = TRAITS[role];
  // In "hasn't sent it on time" the denial bears on the time too.
  const isTurned = isDenied || (role === 'onTime' && found.isUndone);
  if (trait) found.traits.push({ trait: trait[0], wanted: trait[1] !== isTurned });
  else if (period) found[isDenied ? 'exceptPeriods' : 'periods'].push(period);
  else if (party?.ids.length) found[isDenied ? 'exceptPersonIds' : 'personIds'].push(...party.ids);
  else if (party && !isDenied) found.strangers.push(party.name);
  else if (role === 'word') found[isDenied ? 'exceptThing' : 'thing'].push(titleWord(first.raw));
  else return !isDenied;
  return true;
}

import { oneOf, rule, scan, token } from '../../capture/grammar/terms';
import type { Span } from '../../capture/grammar/tokens';
import type { Situation } from '../../capture/types';
import { hasConjunction } from '../../capture/words/wordClasses';
import { roles } from '../vocabulary';
import { says } from '../vocabulary/words';
import { party } from './parties';
import { plays, type Part, type PartRole } from './parts';
import { lateBy, namedPeriod } from './periods';
import { withNames, withSenses, withThings } from './senses';
import { withVerbs } from './verbs';

const anyPart = oneOf<Omit<Part, 'first' | 'isOneWord'>>(
  rule`${lateBy}`((period) => ({ role: 'lateBy', period })),
  // To capture, "late this week" is the week's last day.
  rule`${namedPeriod}`((period, { first }) => !says.late(first) && { role: 'period', period }),
  rule`${roles}`((role) => ({ role })),
  rule`${party}`((found) => ({ role: 'person', party: found })),
  rule`${token(({ kind }) => kind !== 'mark')}`(() => ({ role: 'word' })),
);

const IN_ONE_WORD: Partial<Record<PartRole, PartRole[]>> = {
  toWhom: ['what', 'iOwe'],
  fromWhom: ['what', 'owedToMe'],
};

/** Arabic attaches "and", "to" and "on" to the next word. Each is a part of its own. */
function unpacked(part: Part): Part[] {
  const { first, party: named, role } = part;
  const isOwnLetter = named ? named.name.startsWith(first.raw) : role === 'word' || roles.starts.words.has(first.key);
  const preposition = named?.preposition ?? (plays(part, 'anyone') && first.key.startsWith('لل') ? 'ل' : '');
  const attached: (PartRole | false)[] = [
    hasConjunction(first) && first.key.startsWith('و') && !isOwnLetter && 'and',
    preposition === 'ل' && 'to',
    preposition === 'ع' && 'onMeOrOn',
  ];
  return [
    ...attached.flatMap((each) => (each ? [{ role: each, first, isOneWord: false }] : [])),
    ...(IN_ONE_WORD[role] ?? [role]).map((each) => ({ ...part, role: each })),
  ];
}

/** Every word of the text is in one of the parts. */
export function partsOf(text: Span, situation: Situation): Part[] {
  const found = scan(anyPart, text, situation).map(({ value, first, next }) => ({
    ...value,
    first,
    isOneWord: first.next === next,
  }));
  return withThings(withVerbs(withSenses(withNames(found, situation)).flatMap(unpacked)));
}

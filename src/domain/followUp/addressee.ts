import { inOtherScript } from '../capture';
import { phrases, startsAt } from '../capture/grammar/phrases';
import { longest } from '../capture/grammar/terms';
import { isWord, textOf, tokenise, tokensOf, type Token } from '../capture/grammar/tokens';
import { isPartyHead } from '../capture/people/roles';
import { parties } from '../capture/vocabulary';
import { isEverydayWord, isGivenName, isWordlikeName } from '../capture/words/wordClasses';
import { languageOf } from '../common/text';
import type { DraftTone, Language, Person } from '../records/types';
import { kinAddress } from './kin';

export type Named = Pick<Person, 'name' | 'aliases'>;

/** What follows only tells this person from another: "Sam from accounts", "Sam (work)". */
export const withoutRemark = (name: string): string => name.replace(/\s*(\(| - |, | (from|at|من|تبع|بتاع) ).*/, '');

const twoWordName = phrases('(anne|ann|mary|jean) -? (marie|ann|anne|jane|paul|pierre|luc|claude|beth|kate)');
const endsCompound = phrases('الدين|الله|الرحمن|الإسلام|-');

const isName = ({ key }: Token): boolean => isGivenName(key) || isWordlikeName(key);

const isRoleWord = (word: Token): boolean =>
  word.raw === 'IT' ||
  isPartyHead(word.key) ||
  (word.previous.kind === 'edge' && word.next.kind === 'edge' && word.key.startsWith('ال')) ||
  [parties.relation, parties.role, parties.team, parties.organisation].some((list) => startsAt(list, word));

/** The token after a first name, which may be several words: "Abu Fahad", "Anne Marie", نور الدين. */
function afterFirstName(first: Token): Token {
  const kunya = first.key === 'ابي' ? first : longest(parties.kunya(first))?.next.previous;
  if (kunya && isWord(kunya.next)) return afterFirstName(kunya.next);
  if (!startsAt(endsCompound, first.next)) return longest(twoWordName(first))?.next ?? first.next;
  return first.next.key === '-' ? first.next.next.next : first.next.next;
}

/** The words of a name that a greeting can use. None for "my boss", "HR" or المدير. */
function spokenPart(name: string, tone: DraftTone): Token[] {
  const { first, next } = tokenise(withoutRemark(name));
  const afterTitle =
    longest(parties.honorific(first))?.next ?? (/^(father|sister|brother)$/.test(first.key) ? first.next : next);
  if (isWord(afterTitle) && (isName(afterTitle) || !isRoleWord(afterTitle))) return tokensOf({ first, next });
  const words = tokensOf({ first, next }).filter(isWord);
  const isDescribed = startsAt(parties.article, first) || words.some((word) => isRoleWord(word) && !isName(word));
  const given = isDescribed && afterFirstName(first) === first.next ? words.find(isName) : words[0];
  if (!given) return [];
  const hasFirstName = isName(given) || !isEverydayWord(given.key);
  return tokensOf({
    first: given,
    next: isDescribed || (tone !== 'formal' && hasFirstName) ? afterFirstName(given) : next,
  });
}

const capitalised = (name: string): string =>
  name === name.toLowerCase() ? name.replace(/(^|[ -])[a-z]/g, (start) => start.toUpperCase()) : name;

/** How a greeting names a person, in the draft's script if one of their names has it. Empty if it should not. */
export function addressOf({ name, aliases }: Named, language: Language, tone: DraftTone): string {
  const names = [name, ...aliases];
  const inScript = names.filter((spelling) => languageOf(spelling) === language);
  const addresses = [...inScript, ...names].map(
    (spelling) => kinAddress(spelling, language) ?? textOf(spokenPart(spelling, tone)),
  );
  const address = (addresses.find(Boolean) ?? '').replace(/^[اأ]ب[يا] /, 'أبو ');
  if (languageOf(address) !== language) return capitalised(inOtherScript(address) ?? address);
  // Face to face, a title loses its article: دكتور أنور.
  const isTitled = address.includes(' ') && startsAt(parties.honorific, tokenise(address).first);
  return capitalised(isTitled && tone !== 'formal' ? address.replace(/^ال(?!محام|ست )/, '') : address);
}

import { indexPeople, type PeopleIndex } from '../../capture';
import { phrases, startsAt, wordSet } from '../../capture/grammar/phrases';
import { longest } from '../../capture/grammar/terms';
import { withoutPrefix, type Span, type Token } from '../../capture/grammar/tokens';
import { isPrepositionLookalike } from '../../capture/people/names';
import { storedAt } from '../../capture/people/peopleIndex';
import { links, parties } from '../../capture/vocabulary';
import { englishVerb } from '../../capture/words/englishVerbs';
import { isCapitalised, isContent, isEverydayWord, isWordlikeName } from '../../capture/words/wordClasses';
import { remembering } from '../../common/collections';
import { withoutRemark, type Named } from '../addressee';
import { kinSpellings } from '../kin';

/** A place where a title names the person that the message goes to. */
export interface Mention extends Span {
  /** The Arabic conjunction or preposition that is attached to it. */
  prefix: string;
}

const teamWord = phrases('team|dept|department');
const leadsToName = wordSet('to for with from up');
const ATTACHED = /^(و?[لبع]|و)(?=..)/;

/** Every way in which a title may name someone. */
const indexReader = remembering(({ name, aliases }: Named): PeopleIndex => {
  const names = [name, ...aliases];
  const familyNames = names.flatMap((each) => / (\p{Lu}\p{Ll}{2,})$/u.exec(each)?.[1] ?? []);
  const others = [...aliases, ...names.map(withoutRemark), ...familyNames, ...names.flatMap(kinSpellings)];
  return indexPeople([{ id: name, name, aliases: others }]);
}, new WeakMap());

/** Bill pays "the bill", and Mark will "Mark my essay". */
function isOrdinaryWord(word: Token): boolean {
  if (word.kind === 'arabic') return isPrepositionLookalike(word);
  const isParty = [parties.relation, parties.role, parties.team, parties.organisation].some((list) =>
    startsAt(list, word),
  );
  const isVerb = englishVerb(word) !== undefined;
  if (!isVerb && (isParty || !(isWordlikeName(word.key) || isEverydayWord(word.key)))) return false;
  if (word.previous.kind === 'edge') return isVerb && (isContent(word.next) || startsAt(links.determiner, word.next));
  const standsAsName = word.previous.previous.kind === 'edge' || leadsToName(word.previous) || word.next.key === "'s";
  return !isParty && !isCapitalised(word) && !standsAsName;
}

/** The token after a name that starts here, with any "my", "Dr." or "my friend" before it. */
function afterName(first: Token, reader: PeopleIndex): Token | undefined {
  const named = storedAt(first, reader);
  const isOneWord = named?.next === first.next;
  if (named && !(isOneWord && isOrdinaryWord(first))) return longest(teamWord(named.next))?.next ?? named.next;
  const lead = longest(
    [parties.article, parties.honorific, parties.relation, parties.role].flatMap((list) => list(first)),
  );
  // In "give the plumber Sam's number", the role is someone else.
  const isAnotherParty = first.kind === 'latin' && startsAt(parties.role, first) && first.previous.key === 'the';
  return lead && !isAnotherParty ? afterName(lead.next, reader) : undefined;
}

function mentionAt(first: Token, reader: PeopleIndex): Mention | undefined {
  const plain = afterName(first, reader);
  if (plain) return { first, next: plain, prefix: '' };
  const prefix = first.kind === 'arabic' ? ATTACHED.exec(first.key)?.[0] : undefined;
  if (!prefix) return undefined;
  const bare = withoutPrefix(first, prefix.length);
  // ل swallows the article's alif: للمحامي.
  const spellings = [bare, { ...bare, key: `ا${bare.key}`, forms: [`ا${bare.key}`] }];
  const next = spellings.slice(0, bare.key.startsWith('ل') ? 2 : 1).flatMap((word) => afterName(word, reader) ?? [])[0];
  return next && { first, next, prefix };
}

export function mentionsIn(title: Span, reader: Named): Mention[] {
  const mentions: Mention[] = [];
  for (let word = title.first; word.kind !== 'edge';) {
    const mention = word.kind === 'mark' ? undefined : mentionAt(word, indexReader(reader));
    if (mention) mentions.push(mention);
    word = mention?.next ?? word.next;
  }
  return mentions;
}

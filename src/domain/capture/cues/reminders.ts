import { phraseBefore, startsAt } from '../grammar/phrases';
import { ahead, maybe, oneOf, rule, said, skip, token, when, type Place, type Term } from '../grammar/terms';
import type { Token } from '../grammar/tokens';
import { links, requests } from '../vocabulary';
import { arabicVerbs } from '../words/arabicVerbs';
import { isBaseVerb } from '../words/englishVerbs';
import { is, looks } from '../words/named';
import { hasAttachedPreposition, isContent, isPause, opensClause } from '../words/wordClasses';
import { iWant, must, that } from './arabic/parts';
import { iShallDo } from './arabic/verbs';
import { mine, only, type Cue } from './cue';

const opening = when(opensClause);
const namedNotice = rule`a|an ${skip(token(isContent))} ${maybe(skip(token(isContent)))} ${requests.notice}`(
  () => true,
);
const topic = maybe(requests.topic);

/** "Remind me to call" says who acts. "Remind me that Sam will call" leaves it to what follows. */
const request = ({ next }: Place): Cue =>
  mine(isBaseVerb(next) && is.to(next.previous) ? 'plain' : 'hint', { isRequest: true });

const followsRequest = (word: Token): boolean =>
  [requests.remindMe, links.complement].some((list) => phraseBefore(list, word) !== undefined);

function endsInBook(from: Token): boolean {
  let at = from;
  while (at.kind !== 'edge' && !requests.inBook(at).some(({ next }) => isPause(next))) at = at.next;
  return at.kind !== 'edge';
}

/** Cues that ask the app to keep something: "set a reminder to", "add … to my calendar", ذكرني بـ. */
export const reminderCue: Term<Cue> = oneOf(
  // Further on, "a reminder" is a thing that someone sends or gets.
  rule`${opening} ${requests.remindMe} ${topic}`(request),
  rule`${opening} ${requests.remindMe} 2 ${when(isBaseVerb)}`(() => mine('plain', { isRequest: true })),
  // In ذكرني بعيد ميلادها the ب is the preposition, and no future.
  rule`${opening} ${requests.remindMe} ${token((word) => looks.withBa(word) && arabicVerbs(word).length > 0)}`((word) =>
    mine('hint', { kept: only(word), isRequest: true }),
  ),
  rule`${opening} ${requests.remindMe} ${topic} ${iShallDo}`((verb) => mine('plain', { verb, isRequest: true })),
  // ذكرني أن علي الذهاب
  rule`${opening} ${requests.remindMe} ${requests.topic} ${oneOf(must, iWant)} ${that} ${maybe(iShallDo)}`((verb) =>
    mine('plain', { verb, isRequest: true }),
  ),
  rule`${opening} ${requests.makeEntry} ${said(requests.topic)}`((hasTopic, place) => {
    const { next } = place;
    if (hasTopic) return !startsAt(requests.inBook, next.previous) && request(place);
    const startsTopic = next.kind === 'arabic' ? hasAttachedPreposition(next) : isContent(next);
    return (startsTopic || phraseBefore(requests.named, next) !== undefined) && request(place);
  }),
  rule`${opening} ${requests.tellMe} to|about`(request),
  rule`${opening} ${requests.enter} ${skip(ahead(namedNotice))}`(request),
  rule`${opening} ${requests.enter}`((place) => endsInBook(place.next) && request(place)),
  rule`${when((word) => opensClause(word) || followsRequest(word))} ${requests.iHave}`(
    (place) => (isContent(place.next) || startsAt(links.determiner, place.next)) && request(place),
  ),
);

import { meanings, phrases } from '../../capture/grammar/phrases';
import { longest } from '../../capture/grammar/terms';
import { textOf, tokenise, type Span, type Token } from '../../capture/grammar/tokens';
import { arabicVerbs, knownArabicVerb } from '../../capture/words/arabicVerbs';
import { isEverydayWord, isPause } from '../../capture/words/wordClasses';
import { firstThing, opensNounPhrase } from './arabicNouns';
import { partsOf } from './arabicParts';
import { arabicInSecondPerson } from './arabicYou';
import type { Mention } from './reader';
import { NO_WORDING, type Contact, type Topic, type Wording } from './types';

const contact = meanings<Contact>([
  ['call', 'الاتصال (بك|بكم|بي|عليك|عليكم|لك|لكم)|مكالمتك|مكالمتكم|مكالمتي|(مكالمة|المكالمة) (لك|لكم|معك|معكم)'],
  ['reply', 'الرد (عليك|عليكم|لك|لكم|عليّ)'],
  ['visit', 'زيارتك|زيارتكم|زيارتي'],
  ['meet', 'مقابلتك|مقابلتكم|مقابلتي|الاجتماع (بك|بكم|معك|معكم)'],
]);
const purpose = meanings<Topic['purpose']>([
  ['asks', 'تذكيرك|تذكيركم|سؤالك|سؤالكم|متابعتك|متابعتكم|(المتابعة|متابعة) (معك|معكم)'],
  ['thanks', 'شكرك|شكركم'],
]);
const aboutLead = phrases('(عن|بخصوص|بشأن|حول|عشان|علشان|مشان|على) موضوع?|في موضوع');

/** What follows عن or بخصوص, if nothing else does. */
function subjectAt(word: Token, text: string): Wording | undefined {
  if (word.kind === 'edge') return NO_WORDING;
  if (word.key.startsWith('ب') && !aboutLead(word).length && isEverydayWord(word.key.slice(1)))
    return { form: 'thing', text: text.slice(word.start + 1) };
  const subject = longest(aboutLead(word))?.next;
  const isThing = subject && subject.kind !== 'edge' && !knownArabicVerb(subject);
  return isThing ? { form: 'thing', text: text.slice(subject.start) } : undefined;
}

export function arabicWording(title: Span, mentions: readonly Mention[], you: string): Wording {
  const { words, isAction } = arabicInSecondPerson(partsOf(title, mentions), you);
  const text = textOf(words).replace(/^[\s:،,-]+|[\s.،]+$/g, '');
  const { first } = tokenise(text);
  const [head] = words;
  if (!head || first.kind === 'edge') return NO_WORDING;
  const [intent, getsInTouch] = [longest(purpose(first)), longest(contact(first))];
  const wanted = intent && subjectAt(intent.next, text);
  if (wanted) return { ...wanted, purpose: intent.value };
  const subject = getsInTouch && subjectAt(getsInTouch.next, text);
  if (subject) return { ...subject, contact: getsInTouch.value };
  if (words.some((word) => !/^\p{L}/u.test(word.raw) && isPause(word))) return { form: 'words', text };
  if (isAction || opensNounPhrase(head)) return { form: isAction ? 'action' : 'thing', text };
  const isVerb = arabicVerbs(head).some(({ known, firstPerson }) => known || !firstPerson);
  const thing = isVerb || mentions.length > 0 ? textOf(firstThing(words)) : '';
  return thing ? { form: 'thing', text: thing } : { form: 'words', text };
}

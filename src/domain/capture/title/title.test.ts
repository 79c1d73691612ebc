import fc from 'fast-check';
import { caseFiles, casesIn, parse } from '@/testing/capture';
import { SEEDED } from '@/testing/clock';
import { fold } from '../../common/text';
import { tokenise, tokensOf } from '../grammar/tokens';

test.each([
  ['Set a reminder to ring the school', 'Ring the school'],
  ['can you add lunch with Susan to my calendar tomorrow', 'Lunch with Susan'],
  ["I'll check with my assistant to make sure I can do it", 'Check with my assistant to make sure I can do it'],
  ["I'll let you know what Sam says", 'Let you know what Sam says'],
  ["I'll help in any way I can", 'Help in any way I can'],
  ["tom can't send it tomorrow, will send thursday", 'Send it'],
  ["Hi John, I'll send it over tonight, asap. Thanks, Kim", 'Send it over'],
  ['Set an alarm for 7am', 'Set an alarm'],
  ['ذكرني بشراء الحليب', 'شراء الحليب'],
  ['أضف تذكيرًا للذهاب إلى البنك', 'الذهاب إلى البنك'],
  ['ذكرني بعيد ميلاد أختي', 'عيد ميلاد أختي'],
  ['ذكرني بتذاكر السفر', 'تذاكر السفر'],
  ['اضبط تذكيرا للقاء سارة', 'لقاء سارة'],
  ['خالد بيمر علي بكرة', 'يمر علي'],
  ['سأحضر الاجتماع', 'أحضر الاجتماع'],
  ['سأساعدك في الترجمة', 'أساعدك في الترجمة'],
  ['لن أتأخر', 'لن أتأخر'],
  ['Farah is sending me the signed contract', 'Sending me the signed contract'],
  ['I owe Dana a call', 'A call'],
  ['هبعت لمحمود الرسومات', 'إرسال الرسومات'],
  ['سأقوم بمراجعة العقد', 'مراجعة العقد'],
  ['سأرد على الدعوة', 'الرد على الدعوة'],
  ['خالد بيجيب بيتزا', 'إحضار بيتزا'],
  ['منبعتلك العرض', 'إرسال العرض'],
  ['بعلف الغنم', 'أعلف الغنم'],
  ['حزمه الكتب', 'حزمه الكتب'],
  ['write to sam@example.com about https://example.com/3/4', 'Write to sam@example.com about https://example.com/3/4'],
  ['买牛奶 👨‍👩‍👧', '买牛奶 👨‍👩‍👧'],
  ['tomorrow', 'tomorrow'],
  [' \n ', ''],
])('%j gives %j', (text, title) => {
  expect(parse(text).title).toBe(title);
});

const wordsOf = (text) => tokensOf(tokenise(text)).filter(({ kind }) => kind !== 'mark');

/** The title's words run on in the text, passing over nothing but what is marked as a date, a repeat or urgency. */
function isCleanCut({ text, ...setting }) {
  const { title, marks } = parse(text, setting);
  const words = wordsOf(text);
  const isPhrase = ({ start }) =>
    marks.some((mark) => mark.field !== 'person' && mark.start <= start && start < mark.end);
  const runsFrom = (at, [word, ...rest]) =>
    !word ||
    (at < words.length &&
      ((fold(words[at].raw) === fold(word.raw) && runsFrom(at + 1, rest)) ||
        (isPhrase(words[at]) && runsFrom(at + 1, [word, ...rest]))));
  // An Arabic title's first word may be a verbal noun, or have lost a prefix.
  const kept = wordsOf(title.replace(/…$/, '')).filter(({ kind }, at) => at > 0 || kind !== 'arabic');
  return kept.length === 0 || words.some((_, at) => runsFrom(at, kept));
}

const settingOf = ({ text, now, locale, people }) => ({ text, now, locale, people });

test.each(caseFiles())('every title of %s is its text with only the ends and whole phrases cut', (file) => {
  expect(
    casesIn(file)
      .map(settingOf)
      .filter((written) => !isCleanCut(written)),
  ).toEqual([]);
});

test('so is the title of any two sentences run together', () => {
  const sentence = fc.constantFrom(...casesIn('everyday.jsonl').map(({ text }) => text));
  fc.assert(
    fc.property(sentence, fc.constantFrom(' ', ', ', '. ', ' and '), sentence, (...parts) =>
      isCleanCut({ text: parts.join('') }),
    ),
    { ...SEEDED, numRuns: 300 },
  );
});

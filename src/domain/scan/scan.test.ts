import { frameWriting } from './handwriting';
import { hasStrayEnglish, linesFromTsv } from './lines';
import { textFromLines, textFromPicture } from './text';

const word = (line: number, confidence: number, text: string) =>
  `5\t1\t1\t1\t${line}\t1\t0\t0\t9\t9\t${confidence}\t${text}`;

test('words are grouped into lines, and doubtful lines are dropped', () => {
  const tsv = [
    '4\t1\t1\t1\t1\t0\t0\t0\t9\t9\t-1\t',
    word(1, 95, 'Call'),
    word(1, 30, 'Sam'),
    word(2, 12, 'ee'),
    word(3, 90, 'غدا'),
  ];
  expect(linesFromTsv(tsv.join('\n'))).toEqual(['Call Sam', 'غدا']);
});

test('a doubtful English word among Arabic ones is stray, and a sure one is not', () => {
  const arabicWith = (confidence: number, text: string) =>
    [word(1, 92, 'سأرسل'), word(1, confidence, text), word(1, 90, 'غدا')].join('\n');
  expect(
    [arabicWith(89, 'dl'), arabicWith(60, 'Alay'), arabicWith(95, 'PDF'), arabicWith(95, 'الملف')].map(hasStrayEnglish),
  ).toEqual([true, true, false, false]);
});

test('a wrapped sentence is mended, and the next starts a line', () => {
  expect(textFromLines(['\u200eSam will send', '— •', 'the file.', '| will check it'])).toBe(
    'Sam will send the file.\nI will check it',
  );
});

test('the lines of a list are not run together', () => {
  const list = ['Call the bank on Monday', 'Pay the rent', 'dentist tomorrow 15:00'];
  expect(textFromPicture(list)).toBe(list.join('\n'));
});

test('a bubble’s time becomes its stamp, and a time that was said stays', () => {
  const chat = [
    '9:41',
    'Dana Lee',
    "I'll send you the signed lease",
    'tomorrow at 10:00',
    '9:14 AM',
    'Great 9:15 AM ✓✓',
  ];
  expect(textFromPicture(chat)).toBe(
    "Dana Lee\n[9:14 AM] I'll send you the signed lease tomorrow at 10:00\n[9:15 AM] Great",
  );
  expect(textFromPicture(['برسل لك العقد بكرة ٧:٠٠ م'])).toBe('[٧:٠٠ م] برسل لك العقد بكرة');
});

test('one sure word keeps its line, since right Arabic words can score nothing', () => {
  const tsv = [word(1, 0, 'سيحضر'), word(1, 0, 'لي'), word(1, 92, 'يوسف'), word(2, 91, 'الملف'), word(2, 93, 'غدا')];
  expect(linesFromTsv(tsv.join('\n'))).toEqual(['سيحضر لي يوسف', 'الملف غدا']);
});

test('among mostly wild guesses, only a nearly sure line is kept', () => {
  const guesses = [1, 2, 3, 4].map((line) => word(line, 10, 'ee'));
  expect(linesFromTsv([...guesses, word(5, 60, 'Bie'), word(6, 93, 'Friday')].join('\n'))).toEqual(['Friday']);
});

test('a bar before ل is an alif, and a one that promises is an I', () => {
  expect(textFromLines(['1 will pay 1 bill'])).toBe('I will pay 1 bill');
  expect(textFromLines(['يوم | لخميس'])).toBe('يوم الخميس');
});

test('marks with no word among them count as nothing read', () => {
  expect(textFromLines(['/ 7 —', 'e'])).toBe('');
});

test('large and small writing come out the same size', () => {
  const twoLines = [
    [100, 100, 100, 400],
    [150, 150, 900, 300],
    [100, 600, 900, 800],
  ];
  const [small, large] = [1, 3].map((size) =>
    frameWriting(twoLines.map((stroke) => stroke.map((value) => value * size))),
  );
  expect([large.width, large.height]).toEqual([small.width, small.height]);
  expect(small.scale * 300).toBeCloseTo(56);
});

test('a dot or a flat line gives a picture of a sane size', () => {
  expect(frameWriting([[5, 5]])).toMatchObject({ width: 64, height: 64 });
  expect(frameWriting([[0, 5, 4000, 5]]).width).toBeLessThan(2500);
});

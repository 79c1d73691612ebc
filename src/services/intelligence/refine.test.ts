import { indexPeople, parsePromise } from '@/domain/capture';
import { DEFAULT_SETTINGS } from '@/domain/records/settings';
import { at, WEDNESDAY_10AM } from '@/testing/clock';
import { MODEL_TIME_LIMIT_MS, refinerOn } from './refine';

const UNCLEAR = 'zephyr invoice copy tomorrow';
const ANSWER = { title: 'Invoice copy', person: 'zephyr', actor: 'them' };

const modelThat = (readPromise) => ({
  supports: async (language) => language === 'en',
  readPromise: jest.fn(readPromise),
});

function refine(model, text = UNCLEAR, people = []) {
  const context = { now: at(WEDNESDAY_10AM), locale: 'en-GB', week: DEFAULT_SETTINGS, people: indexPeople(people) };
  return refinerOn(model)(text, context, parsePromise(text, context));
}

test('the model settles a missing person and a guessed direction, and the rules keep the date', async () => {
  expect(await refine(modelThat(async () => ANSWER))).toMatchObject({
    person: { id: null, name: 'zephyr' },
    direction: 'owed_to_me',
    day: '2027-01-07',
  });
});

test('a name from the model finds the stored person', async () => {
  const model = modelThat(async () => ({ title: 'Poster', person: 'hope', actor: 'me' }));
  const refined = await refine(model, 'blue poster hope', [{ id: 'p1', name: 'Hope Adams' }]);
  expect(refined.person).toEqual({ id: 'p1', name: 'Hope Adams' });
});

test('the model words the title of a long text', async () => {
  const text = `${'We went over a good many things at the office. '.repeat(3)}I will be sending the lease over.`;
  const refined = await refine(
    modelThat(async () => ({ title: 'Send the lease', person: '', actor: 'me' })),
    text,
  );
  expect(refined).toMatchObject({ title: 'Send the lease', note: text });
});

test('the model cannot overrule what the text plainly says', async () => {
  const model = modelThat(async () => ({ title: 'File', person: 'file', actor: 'them' }));
  expect(await refine(model, "I'll send Sam the file")).toBeNull();
});

test.each([
  ['is not an object', 'them'],
  ['has an unknown actor', { ...ANSWER, actor: 'both' }],
  ['invents a title', { ...ANSWER, title: 'Wire the money' }],
  ['invents a person', { ...ANSWER, person: 'Mallory', actor: 'me' }],
])('an answer that %s is ignored', async (_, answer) => {
  expect(await refine(modelThat(async () => answer))).toBeNull();
});

test('with no model, or none for the language, the rules stand', async () => {
  const model = modelThat(async () => ANSWER);
  expect(await refine(null)).toBeNull();
  expect(await refine(model, 'نسخة الفاتورة')).toBeNull();
  expect(model.readPromise).not.toHaveBeenCalled();
});

test('a model that fails or stays silent gives null', async () => {
  expect(await refine(modelThat(() => Promise.reject(new Error('refused'))))).toBeNull();
  jest.useFakeTimers();
  const silent = refine(modelThat(() => new Promise(() => {})));
  await jest.advanceTimersByTimeAsync(MODEL_TIME_LIMIT_MS);
  jest.useRealTimers();
  expect(await silent).toBeNull();
});

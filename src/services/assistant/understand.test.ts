import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { answerHeading, answerSummary } from '@/i18n/wording/assistant';
import { wordsFor } from '@/i18n/words';
import { startAsking } from '@/testing/assistant';
import { moveTo, SEEDED, ZONES } from '@/testing/clock';
import { listPendingCaptures } from '../capture/pendingCaptures';
import { snoozeItems } from '../items/changes';
import { tellAssistant } from './conversation';

// Model-labelled. A reply is `unsure`, `capture`, `none`, or the ids listed, with + for a series' coming turn.
const LABELLED = readFileSync('fixtures/assistant/questions.jsonl', 'utf8')
  .trim()
  .split('\n')
  .map((line) => JSON.parse(line));

test.each(ZONES.slice(0, 3))('the labelled questions get their replies in %s', async (zone) => {
  moveTo(zone);
  const { ask } = await startAsking();
  const wrong = [];
  for (const { reply, texts } of LABELLED)
    for (const text of texts) {
      const got = await ask(text);
      if (got !== reply) wrong.push({ text, got, reply });
    }
  expect(wrong).toEqual([]);
});

test('a question is never answered as if an unknown word were not in it', async () => {
  const { ask } = await startAsking();
  const questions = fc.constantFrom(...LABELLED.flatMap(({ texts }) => texts));
  await fc.assert(
    fc.asyncProperty(questions, fc.nat(), fc.stringMatching(/^[xzq][jv][xzq][jv]$/), async (text, place, word) => {
      const words = text.split(' ');
      words.splice(place % (words.length + 1), 0, word);
      expect(['unsure', 'capture']).toContain(await ask(words.join(' ')));
    }),
    SEEDED,
  );
});

test.each([
  [
    'en',
    'Is anything due by Saturday?',
    'Due by Sat 16 Jan, both ledgers: 8',
    'You owe 5 promises. You are owed 3 promises.',
  ],
  [
    'en',
    'Has Sam returned the drill?',
    'Promises, with “drill” in the title, owed to me by Sam Hill: 1',
    'It is still open.',
  ],
  ['en', 'What does Omar owe me?', 'Open, owed to me by Omar: 0', 'Omar is not in People. No promise fits that.'],
  [
    'en',
    'What am I owed today?',
    'Due on Mon 11 Jan, owed to me: 0',
    'No promise fits that. 1 earlier promise is late.',
  ],
  ['ar', 'ماذا أنجزت أمس؟', 'ما أُنجز يوم الأحد 10 يناير، مما عليّ: 1', ''],
] as const)('in %s, "%s" is restated', async (language, text, heading, summary) => {
  const { core } = await startAsking();
  const { meaning } = await tellAssistant(core, text);
  const answer = meaning.kind === 'list' && meaning.answer;
  const words = wordsFor(language);
  expect(answer && [answerHeading(words, answer, core.state.getState()), answerSummary(words, answer)]).toEqual([
    heading,
    summary,
  ]);
});

test('what slipped last week stays so once it is postponed', async () => {
  const { core, ask } = await startAsking();
  await core.write('app', (writer) => snoozeItems(writer, ['budget']));
  const texts = ['What slipped last week?', 'What slipped on Thursday?', 'What did I postpone today?', 'Am I late?'];
  expect(await Promise.all(texts.map(ask))).toEqual(['budget', 'budget', 'budget', 'none']);
});

test('a statement waits to be confirmed, and a question leaves nothing behind', async () => {
  const { core } = await startAsking();
  for (const text of ['What is late?', 'Sam owes me the list on Thursday']) await tellAssistant(core, text);
  expect(await core.read(listPendingCaptures)).toMatchObject([
    { text: 'Sam owes me the list on Thursday', source: 'assistant' },
  ]);
});

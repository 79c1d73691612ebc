import { readdirSync, readFileSync } from 'node:fs';
import { indexPeople, parsePromise } from '@/domain/capture';
import { fold } from '@/domain/common/text';
import { DEFAULT_SETTINGS } from '@/domain/records/settings';
import { DIRECTIONS, DRAFT_TONES, LANGUAGES } from '@/domain/records/types';
import { at } from '@/testing/clock';
import { anItem } from '@/testing/records';
import { wordsFor } from '../../words';
import { draftMessage } from '.';

const FIXTURES = 'fixtures/capture';
const wordsOf = (text) =>
  ` ${fold(text)
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim()} `;

/** What follows the greeting. */
const afterGreeting = (body) => body.slice(body.search(/!|،|,\n|(?<!\b(Dr|Mr|Mrs|Ms|Prof|Eng|د|م|أ))\./));

/** These names are also ordinary words of their titles, as in "Pay the water bill". */
const ORDINARY_WORDS = ['Bill', 'Grant', 'Mark', 'May'];

test.each(readdirSync(FIXTURES).filter((file) => file.endsWith('.jsonl')))(
  'no draft for %s names its reader in the third person',
  (file) => {
    const named = new Set();
    for (const line of readFileSync(`${FIXTURES}/${file}`, 'utf8').trim().split('\n')) {
      const { text, now, locale, people } = JSON.parse(line);
      const stored = indexPeople(people.map((name) => ({ id: name, name })));
      const { title, person } = parsePromise(text, { now: at(now), locale, week: DEFAULT_SETTINGS, people: stored });
      const name =
        person &&
        new RegExp(
          ` (و?[لب])?${wordsOf(person.name)
            .trim()
            .replace(/^(the|my) /, '')
            .replace(/^ال/, '(ال|ل)')} `,
        );
      if (!name?.test(wordsOf(title)) || ORDINARY_WORDS.includes(person.name)) continue;
      const reader = { name: person.name, aliases: [] };
      for (const language of LANGUAGES) {
        for (const tone of DRAFT_TONES) {
          for (const direction of DIRECTIONS) {
            const chronicle = { item: anItem({ title, direction }), moves: [], followUps: [] };
            const { subject, body } = draftMessage({ words: wordsFor(language), tone, reader }, [chronicle], at(now));
            if (name.test(wordsOf(`${subject} ${afterGreeting(body)}`)))
              named.add(`${person.name}: ${title} => ${subject}`);
          }
        }
      }
    }
    expect([...named]).toEqual([]);
  },
);

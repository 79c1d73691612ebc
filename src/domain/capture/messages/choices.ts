import { fold } from '../../common/text';
import type { ItemDraft } from '../../ledger/itemDraft';
import type { Mark } from '../types';
import type { Row } from '.';

/** What the user did to one row by hand. It is laid over each new reading, so it is never overwritten. */
export interface RowChoice {
  edits?: Partial<ItemDraft>;
  ticked?: boolean;
  /** The phrases that they put back into the title. */
  declined?: (Mark & { words: string })[];
  /** It is no news of an open promise. */
  isNew?: boolean;
  /** The title that was read when they chose. */
  about?: string;
}

export type Choices = Readonly<Record<string, RowChoice>>;

/** Their first letters, so that mending a slip leaves a word the same. */
const wordsOf = (text: string): string[] =>
  fold(text)
    .split(' ')
    .filter((word) => !/^(the|a|an|to|for|my|on|of|في|الي|علي|من|مع)?$/.test(word))
    .map((word) => word.replace(/^ال(?=...)/, '').slice(0, 3));

function isStillAbout({ about = '' }: RowChoice, row: Row): boolean {
  const [then, now] = [wordsOf(about), wordsOf(`${row.typed} ${row.promise.title}`)];
  return then.length === 0 || then.filter((word) => now.includes(word)).length * 2 > then.length;
}

/** The key of each row's choice. A choice follows its row as it is reworded, but not into another sentence. */
export function choiceKeysOf(rows: readonly Row[], choices: Choices): string[] {
  const keys = new Set(rows.map(({ key }) => key));
  const loose = Object.keys(choices).filter((key) => !keys.has(key));
  return rows.map((row) => {
    const at = choices[row.key] ? -1 : loose.findIndex((key) => isStillAbout(choices[key] ?? {}, row));
    return at < 0 ? row.key : (loose.splice(at, 1)[0] ?? row.key);
  });
}

/** Where the declined phrases stand now. Of two alike, it takes the one nearer to where it stood. */
export function declinedIn(sentence: string, { declined = [] }: RowChoice): Mark[] {
  return declined.flatMap(({ field, start: stood, words }) => {
    const places = [sentence.lastIndexOf(words, stood), sentence.indexOf(words, stood)].filter((at) => at >= 0);
    const [start] = places.sort((a, b) => Math.abs(a - stood) - Math.abs(b - stood));
    return start === undefined ? [] : { field, start, end: start + words.length };
  });
}

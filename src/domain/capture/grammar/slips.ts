import { OFTEN_MISTYPED } from '../vocabulary/en/spelling';

/** A letter doubled, left out, or swapped with the next. A wrong letter too often makes another word. */
export function slipsOf(word: string): string[] {
  return [...word].flatMap((letter, at) => {
    const [before, after] = [word.slice(0, at), word.slice(at + 1)];
    const doubled = before + letter + letter + after;
    // The first and last letters tell a word from its neighbours, such as Friday from Frida.
    return before && after ? [doubled, before + after, before + after.charAt(0) + letter + after.slice(1)] : [doubled];
  });
}

const MEANT = new Map(
  OFTEN_MISTYPED.split(/\s+/).flatMap((word) => slipsOf(word).map((slip) => [slip, word] as const)),
);

/** The word of the grammar that was meant, or else the key as it is. */
export const asMeant = (key: string): string => MEANT.get(key) ?? key;

import { startsAt } from '../grammar/phrases';
import type { Token } from '../grammar/tokens';
import { links } from '../vocabulary';
import { englishVerb } from '../words/englishVerbs';

/** "Is sending me the file" reads "Send the file". */
export function rewordEnglish(tokens: Token[]): Token[] {
  const [first, ...rest] = tokens[0]?.key === 'be' && tokens[1]?.key.endsWith('ing') ? tokens.slice(1) : tokens;
  const verb = first && englishVerb(first);
  if (!first || !verb) return tokens;
  const auxiliary = verb.form === 'ing' ? /^(is|'s|are|'re|'m|am|im|be)$/ : /^(have|'ve)$/;
  const lostItsAuxiliary = auxiliary.test(first.previous.key);
  const [second, third] = rest;
  const isToMe = second && third && /^(me|us)$/.test(second.key) && startsAt(links.determiner, third);
  const dropsMe = isToMe && /^(send|give|bring|email|forward)$/.test(verb.base);
  return [lostItsAuxiliary ? { ...first, raw: verb.base } : first, ...rest.slice(dropsMe ? 1 : 0)];
}

import { meanings, wordsIn } from '../../capture/grammar/phrases';
import { compile } from '../../capture/vocabulary';
import * as ARABIC from './ar';
import * as ENGLISH from './en';

export type Role = keyof typeof ENGLISH.ROLES;

export const roles = meanings(
  [ENGLISH.ROLES, ARABIC.ROLES].flatMap((language) =>
    (Object.entries(language) as [Role, string][]).filter(([, pattern]) => pattern),
  ),
);

export const spans = compile(ENGLISH.SPANS, ARABIC.SPANS);

export const OFTEN_MISTYPED = wordsIn(ENGLISH.OFTEN_MISTYPED, ARABIC.OFTEN_MISTYPED);

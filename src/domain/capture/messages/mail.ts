import type { Phrases } from '../grammar/phrases';
import { tokenise, tokensOf, type Token } from '../grammar/tokens';
import { bulletOf, type RawLine } from './lines';
import type { Reader } from './reader';
import { nameLikelihood, plainName } from './speakers';
import { readStamp } from './stamps';
import type { Line, Voice } from './types';
import { greets, signsOff } from './vocabulary';

const FIELD = /^ *(?:(from|من)|(to|إلى|الى)|(date|sent|التاريخ|تاريخ الإرسال)|subject|cc|bcc|الموضوع|نسخة) *: *(.*)/i;
const QUOTES_OLDER = /^ *(?:on .{6,120} wrote:|في .{6,120} (?:كتب|كتبت|تمت كتابة).*:|-+ ?original message)/i;
/** A signature may run on for a title, a firm and a phone number. */
const SIGNATURE_LINES = 7;
const LONGEST_SIGN_OFF = 70;

const nameInField = (value: string): string => plainName(value.replace(/[<[(].*|\S+@\S+/, ''));
const withoutMarks = (text: string): string => plainName(text.replace(/^[\s,،!.:–—-]+|[\s,،!.:]+$/g, ''));

/** What follows the phrase that starts at a token, if one does. */
function after(list: Phrases<true>, token: Token, plain: string): string | undefined {
  const match = list(token).at(-1);
  return match && plain.slice(Math.min(match.next.start, plain.length));
}

/** "Thanks, Dana" at the end of a line, or "Thanks," above a name. */
function signatureIn(raw: readonly RawLine[], reader: Reader): { sender: string; start: number } | null {
  for (let at = raw.length - 1; at >= Math.max(0, raw.length - SIGNATURE_LINES); at--) {
    const { plain: whole, start } = raw[at] as RawLine;
    const from = Math.max(0, whole.length - LONGEST_SIGN_OFF);
    const plain = whole.slice(from);
    for (const token of tokensOf(tokenise(plain))) {
      const opensLine = from === 0 && token.previous.kind === 'edge';
      const rest = (opensLine ? at > 0 : /^[.!?]$/.test(token.previous.key))
        ? after(signsOff, token, plain)
        : undefined;
      if (rest === undefined) continue;
      const beside = withoutMarks(rest);
      // "Thanks Dana" thanks her. "Thanks, Dana" is hers.
      if (beside && !/^ *[,،–—-]/.test(rest) && /^(thank|thx|cheers|شكرا)/.test(token.key)) continue;
      const sender = beside || withoutMarks(raw[at + 1]?.plain ?? '');
      if (nameLikelihood(sender, reader)) return { sender, start: start + from + token.start };
    }
  }
  return null;
}

function greetedIn({ plain }: RawLine, reader: Reader): string | undefined {
  const name = withoutMarks(after(greets, tokenise(plain.slice(0, 60)).first, plain)?.split(/[,،!:]/)[0] ?? '');
  return nameLikelihood(name, reader) === 'sure' ? name : undefined;
}

/** The lines of an e-mail, or null where neither a From line nor a signature shows one. */
export function linesOfMail(raw: readonly RawLine[], reader: Reader): Line[] | null {
  const fields = raw.map(({ plain }) => FIELD.exec(plain));
  const bodyAt = fields.findIndex((field, at) => !field && !/^ *-{3,}/.test(raw[at]?.plain ?? ''));
  const headers = fields.slice(0, Math.max(0, bodyAt));
  const valueOf = (group: number): string | undefined => headers.find((field) => field?.[group])?.[4];
  const olderAt = raw.findIndex(({ plain }, at) => at > bodyAt && (QUOTES_OLDER.test(plain) || !!fields[at]?.[1]));
  const body = raw.slice(headers.length, olderAt < 0 ? undefined : olderAt);
  const signature = signatureIn(body, reader);
  const from = valueOf(1);
  if (!body[0] || (from === undefined && !signature)) return null;

  const voice: Voice = {
    kind: 'message',
    sender: nameInField(from ?? '') || (signature?.sender ?? null),
    addressee: nameInField(valueOf(2) ?? '') || greetedIn(body[0], reader),
    at: readStamp(valueOf(3) ?? '', reader.situation) ?? undefined,
  };
  const [bodyStart, bodyEnd] = [body[0].start, signature?.start ?? body.at(-1)?.end ?? 0];
  return raw.flatMap(({ start, end, plain }): Line[] => {
    if (start < bodyStart || start >= bodyEnd || /^ *>/.test(plain)) return [{ start, end, voice, kind: 'frame' }];
    const { length, isItem } = bulletOf(plain);
    return [{ start: start + length, end: Math.min(end, bodyEnd), voice, kind: isItem ? 'item' : 'prose' }];
  });
}

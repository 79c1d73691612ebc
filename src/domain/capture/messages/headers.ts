import type { Instant } from '../../time/days';
import { oncePerText, type Reader } from './reader';
import { nameLikelihood, plainName } from './speakers';
import { CLOCK, NUMERIC_DATE, readStamp } from './stamps';

/** What a chat app puts before a message. */
export interface Header {
  /** Null on a notice from the app itself, and where the last sender goes on. */
  sender: string | null;
  at: Instant;
  length: number;
}

const SENDER = '([^:\\[\\]]{1,60}?)';
const BRACKETED = '[\\[(]([^\\])]{4,48})[\\])]';
const DAY_WORDS =
  '(?:today|yesterday|[a-z]{3,6}day|(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]* \\d{1,2}\\w{0,2}(?:, \\d{4})?|اليوم|[أا]مس)';
const BARE = `((?:(?:${NUMERIC_DATE}|${DAY_WORDS}) {0,2}[,،]? {0,3}(?:at |الساعة |في )?)?${CLOCK})`;

interface Spelling {
  pattern: RegExp;
  senderFirst?: boolean;
  /** Ordinary lines look like this too ("Dentist 9:30"), so the name must be plausible. */
  doubtful?: boolean;
}

const spelled = (source: string): RegExp => new RegExp(`^ *${source}`, 'i');

const SPELLINGS: Spelling[] = [
  // WhatsApp on iPhone and the web, and Slack's compact view: [11/01/2027, 09:14] Dana:
  { pattern: spelled(`${BRACKETED} *(?:- )?${SENDER}:(?!\\d|//)`) },
  // WhatsApp on Android: 1/5/27, 7:02 PM - Dana:
  { pattern: spelled(`(${NUMERIC_DATE}(?: {1,2}هـ)? {0,2}[,،]? {1,3}${CLOCK}) *[-–:,]? *(?:${SENDER}:(?!\\d|//))`) },
  { pattern: spelled(`(${NUMERIC_DATE}(?: {1,2}هـ)? {0,2}[,،] {1,3}${CLOCK}) *[-–] `) },
  // Telegram and older Slack: Dana, [26.01.2027 08:15]
  { pattern: spelled(`${SENDER} *(?:[,،] *${BRACKETED} *:?|${BRACKETED} *(?::|$))`), senderFirst: true },
  // Teams: [9:14 AM] Dana Lee
  { pattern: spelled(`${BRACKETED} *${SENDER} *$`), doubtful: true },
  // A message with no sender: [9:14 AM]
  { pattern: spelled(`\\[([^\\]]{4,48})\\]`) },
  // Slack and Discord: Dana Lee  9:14 AM
  { pattern: spelled(`${SENDER}(?: +[-–—] +|[,،]? +)${BARE} *:? *$`), senderFirst: true, doubtful: true },
  { pattern: spelled(`${BARE} *[-–]? +${SENDER}:(?!\\d|//)`), doubtful: true },
];

const MOST_WORDS = 6;
const HAS_CLOCK = /\d:\d\d/;

function headerIn(line: string, { pattern, senderFirst, doubtful }: Spelling, reader: Reader): Header | null {
  const match = pattern.exec(line);
  if (!match) return null;
  const [first = '', second = ''] = match.slice(1).filter((group) => group !== undefined);
  const [stamp, name] = senderFirst ? [second, first] : [first, second];
  const at = HAS_CLOCK.test(stamp) ? readStamp(stamp, reader.situation) : null;
  const sender = plainName(name);
  // "Call Dana (3:30)" is no header, but anything may be a name in Telegram's "Name, [stamp]".
  const needsName = doubtful || (senderFirst && !/[,،] *\[/.test(match[0]));
  const likelihood = needsName ? nameLikelihood(sender, reader) : 'sure';
  const isSetApart = /\[| {2}\d|—/.test(match[0]);
  if (
    at === null ||
    sender.split(' ').length > MOST_WORDS ||
    !(likelihood === 'sure' || (likelihood === 'likely' && /[ap]m/i.test(stamp)) || (likelihood && isSetApart))
  )
    return null;
  return { sender: sender || null, at, length: match[0].length };
}

/** The header at the start of a line, in any app's spelling. */
export const readHeader = oncePerText((line, reader): Header | null => {
  if (!HAS_CLOCK.test(line)) return null;
  for (const spelling of SPELLINGS) {
    const header = headerIn(line, spelling, reader);
    if (header) return header;
  }
  return null;
});

const ONLY_STAMP = spelled(`(?:edited )?${BARE}[ ✓✔√/]*$`);

/** A line that holds only a time, as under a bubble or a name. */
export function readLoneStamp(line: string, { situation }: Reader): Instant | null {
  const stamp = ONLY_STAMP.exec(line)?.[1];
  return stamp ? readStamp(stamp, situation) : null;
}

import { findCues, mainCue } from './cues/mainCue';
import { chain, isWord, tokenise, tokensOf, type Span, type Token } from './grammar/tokens';
import { startsAt } from './grammar/phrases';
import { readSentence, type SentenceReading } from './readSentence';
import type { Setting } from './types';
import { calendar, parties } from './vocabulary';

/** A text of more words than this is a message that holds a promise, rather than the promise itself. */
const LONGEST_PROMISE = 26;
/** A longer run of tokens is cut, which keeps the work in step with the text's length. */
const LONGEST_SENTENCE = 70;
const LONGEST_AFTERTHOUGHT = 9;

function endsSentence(token: Token, text: string): boolean {
  const { next, previous } = token;
  if (text.slice(token.start, next.start).includes('\n')) return true;
  const isAbbreviation =
    token.key === '.' &&
    (previous.key.length === 1 ||
      startsAt(parties.honorific, previous) ||
      (startsAt(calendar.months, previous) && next.kind === 'number'));
  return /^[.!?]/.test(token.key) && !next.glued && !isAbbreviation;
}

function sentencesOf(tokens: Token[], text: string): Token[][] {
  const sentences: Token[][] = [];
  let start = 0;
  tokens.forEach((token, at) => {
    if (at + 1 - start < LONGEST_SENTENCE && token.next.kind !== 'edge' && !endsSentence(token, text)) return;
    sentences.push(tokens.slice(start, at + 1));
    start = at + 1;
  });
  return sentences;
}

const CUE_SCORES = { explicit: 3, plain: 3, hint: 1 };
const TOP_SCORE = 5;

function scoreOf({ cue, day, title }: SentenceReading): number {
  // "Let me know" and "see you" are imperatives too, but rarely the promise of a message.
  const cueScore = cue ? CUE_SCORES[cue.kept && !cue.party ? 'hint' : cue.weight] : 0;
  return title ? cueScore + (day ? 2 : 0) + 0.1 : 0;
}

const hasCue = (sentence: Span, setting: Setting): boolean => mainCue(findCues(sentence, setting)) !== undefined;

function readMessage(sentences: Token[][], setting: Setting): SentenceReading {
  let chosen = { at: 0, reading: readSentence(chain(sentences[0] ?? []), setting) };
  for (let at = 1; at < sentences.length && scoreOf(chosen.reading) < TOP_SCORE; at++) {
    const sentence = chain(sentences[at] ?? []);
    const reading = hasCue(sentence, setting) ? readSentence(sentence, setting) : undefined;
    if (reading && scoreOf(reading) > scoreOf(chosen.reading)) chosen = { at, reading };
  }
  // "It's due Friday." or "Urgent!" may follow as a sentence of its own.
  const { at, reading } = chosen;
  const following = sentences[at + 1] ?? [];
  const afterthought = readSentence(chain(following.length <= LONGEST_AFTERTHOUGHT ? following : []), setting);
  const { day, time } = reading.day || afterthought.title ? reading : afterthought;
  return { ...reading, day, time, urgency: reading.urgency === 'normal' ? afterthought.urgency : reading.urgency };
}

/** Reads a short text whole, and a long one by its promise sentence. */
export function readText(text: string, setting: Setting): SentenceReading & { isExcerpt: boolean } {
  const whole = tokenise(text);
  const tokens = tokensOf(whole);
  if (tokens.length <= LONGEST_SENTENCE && tokens.filter(isWord).length <= LONGEST_PROMISE) {
    return { ...readSentence(whole, setting), isExcerpt: false };
  }
  const sentences = sentencesOf(tokens, text);
  return { ...readMessage(sentences, setting), isExcerpt: sentences.length > 1 };
}

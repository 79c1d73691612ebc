import { kindOf } from './cues/cue';
import { findCues } from './cues/mainCue';
import { chain, isWord, tokenise, tokensOf, type Span, type Token } from './grammar/tokens';
import { startsAt } from './grammar/phrases';
import { verbatimRanges } from './grammar/verbatim';
import { readSentence, type SentenceReading } from './readSentence';
import type { Situation } from './types';
import { calendar, parties } from './vocabulary';
import { findWhenPhrases } from './when/phrases';
import { is } from './words/named';

/** A text of more words than this is a message that holds a promise, rather than the promise itself. */
const LONGEST_PROMISE = 26;
/** A longer run of tokens is cut, which keeps the work in step with the text's length. */
const LONGEST_SENTENCE = 70;
/** Text that runs on for longer than this many cuts is no prose, and the rest of it is not searched. */
const MOST_CUTS = 6;

function endsSentence(token: Token, text: string): boolean {
  const { next, previous } = token;
  if (text.slice(token.start, next.start).includes('\n')) return true;
  const isAbbreviation =
    is.stop(token) &&
    (previous.key.length === 1 ||
      startsAt(parties.honorific, previous) ||
      (startsAt(calendar.months, previous) && next.kind === 'number'));
  return is.sentenceEnd(token) && !next.glued && !isAbbreviation;
}

function sentencesOf(tokens: Token[], text: string): Token[][] {
  const sentences: Token[][] = [];
  let [start, cuts] = [0, 0];
  tokens.forEach((token, at) => {
    if (at + 1 - start < LONGEST_SENTENCE && token.next.kind !== 'edge' && !endsSentence(token, text)) return;
    if (at + 1 - start < LONGEST_SENTENCE || ++cuts <= MOST_CUTS) sentences.push(tokens.slice(start, at + 1));
    start = at + 1;
  });
  return sentences;
}

const FIRM_CUE = 3;
const DATED = 2;

function scoreOf({ cue, schedule, title }: SentenceReading): number {
  if (!title) return 0;
  // "Note that" and "see you" are commands too, but rarely the promise of a message.
  const isFirm = cue && kindOf(cue) === 'stated';
  return (isFirm ? FIRM_CUE : cue ? 1 : 0.5) + (schedule.day ? DATED : 0);
}

/** The cheapest test that a sentence must pass to beat the score so far. */
const mayBeat = (score: number, sentence: Span, situation: Situation): boolean =>
  (score >= FIRM_CUE ? findWhenPhrases(sentence, situation) : findCues(sentence, situation)).length > 0;

function readMessage(sentences: Token[][], situation: Situation): SentenceReading {
  const read = (at: number): SentenceReading => readSentence(chain(sentences[at] ?? []), situation);
  let [chosenAt, chosen] = [0, read(0)];
  for (let at = 1; at < sentences.length && scoreOf(chosen) < FIRM_CUE + DATED; at++) {
    const reading = mayBeat(scoreOf(chosen), chain(sentences[at] ?? []), situation) ? read(at) : chosen;
    if (scoreOf(reading) > scoreOf(chosen)) [chosenAt, chosen] = [at, reading];
  }
  // "It's due Friday." or "Urgent!" may follow as a sentence of its own, and "he" was named in the one before.
  const following = read(chosenAt + 1);
  const afterthought = following.title ? chosen : following;
  const { schedule, scheduleMarks } = chosen.schedule.day ? chosen : afterthought;
  const { urgency, urgencyMarks } = chosen.urgency === 'normal' ? afterthought : chosen;
  const person = chosen.person ?? read(chosenAt - 1).person;
  return { ...chosen, schedule, scheduleMarks, urgency, urgencyMarks, person };
}

/** Reads a short text whole, and a long one by its promise sentence. */
export function readText(text: string, situation: Situation): SentenceReading & { isExcerpt: boolean } {
  const whole = tokenise(text, verbatimRanges(text, situation.declined));
  const tokens = tokensOf(whole);
  if (tokens.length <= LONGEST_SENTENCE && tokens.filter(isWord).length <= LONGEST_PROMISE) {
    return { ...readSentence(whole, situation), isExcerpt: false };
  }
  const sentences = sentencesOf(tokens, text);
  return { ...readMessage(sentences, situation), isExcerpt: sentences.length > 1 };
}

import type { Urgency } from '../records/types';
import { CLAIMANTS, scheduleOf, type Claim, type Schedule } from './claims';
import type { Cue } from './cues/cue';
import { cuesOfPromise, findCues, mainCue } from './cues/mainCue';
import { covers, tokensOf, without, type Span } from './grammar/tokens';
import { markOf } from './marks';
import { choosePerson } from './people/choosePerson';
import type { Mention } from './people/mentions';
import { buildTitle } from './title/buildTitle';
import { chooseUrgency, describesThing, findFillers, findUrgencies } from './tone';
import type { Mark, Situation } from './types';
import { chooseDue } from './when/chooseDue';
import { findWhenPhrases } from './when/phrases';

export interface SentenceReading {
  title: string;
  person: Mention | undefined;
  cue: Cue | undefined;
  schedule: Schedule;
  scheduleMarks: Mark[];
  urgency: Urgency;
  urgencyMarks: Mark[];
}

/** Recognises each kind of span, then decides what each one means for the promise. */
export function readSentence(whole: Span, situation: Situation): SentenceReading {
  const claims: Claim[] = [];
  let sentence = whole;
  for (const findClaims of CLAIMANTS) {
    const found = findClaims(sentence, situation);
    claims.push(...found);
    if (found.length > 0) sentence = without(sentence, found);
  }
  const urgencies = findUrgencies(sentence, situation);
  const whens = findWhenPhrases(sentence, situation);
  const fillers = findFillers(sentence, situation).filter(
    ({ first }) => !whens.some((phrase) => covers(phrase, first) && first !== sentence.first),
  );

  // Cues and people are read with these out of the way: "Sam promised (yesterday) to send it".
  const core = without(sentence, [...urgencies, ...fillers, ...whens]);
  const cues = findCues(core, situation);
  const main = mainCue(cues);
  const person = choosePerson(core, cues, main, situation);

  const due = chooseDue(whens, { cues, main, situation });
  const title = buildTitle(tokensOf(sentence), {
    cues: cuesOfPromise(cues, main, person),
    main,
    phrases: [...urgencies.filter((span) => !describesThing(span)), ...due.dropped],
    asides: [...fillers, ...due.asides],
    person,
    situation,
  });
  return {
    title,
    person,
    cue: main?.value,
    schedule: scheduleOf(claims, due.when, due.moment),
    scheduleMarks: [
      ...claims.map((claim) => markOf(claim.field, claim)),
      ...due.phrases.map((span) => markOf('due', span)),
    ],
    urgency: chooseUrgency(urgencies),
    urgencyMarks: urgencies.map((span) => markOf('urgency', span)),
  };
}

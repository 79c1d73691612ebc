import type { Urgency } from '../records/types';
import { isCueWording, type Cue } from './cues/cue';
import { cuesOfPromise, findCues, mainCue, partyOfCues } from './cues/mainCue';
import { chain, covers, tokensOf, type Span } from './grammar/tokens';
import { findMentions, likeliestParty } from './people/choosePerson';
import type { Mention } from './people/mentions';
import { buildTitle } from './title/buildTitle';
import { chooseUrgency, findFillers, findUrgencies } from './tone';
import type { Situation } from './types';
import { chooseDue } from './when/chooseDue';
import { findWhenPhrases } from './when/phrases';
import type { DueMoment } from './when/resolve';

export interface SentenceReading extends DueMoment {
  title: string;
  person: Mention | undefined;
  cue: Cue | undefined;
  urgency: Urgency;
}

/** Recognises each kind of span, then decides what each one means for the promise. */
export function readSentence(sentence: Span, situation: Situation): SentenceReading {
  const tokens = tokensOf(sentence);
  const urgencies = findUrgencies(sentence, situation);
  const whens = findWhenPhrases(sentence, situation);
  const fillers = findFillers(sentence, situation).filter(
    ({ first }) => !whens.some((phrase) => covers(phrase, first) && first !== sentence.first),
  );

  // Cues and people are read with these out of the way: "Sam promised (yesterday) to send it".
  const asides = [...urgencies, ...fillers, ...whens];
  const core = chain(tokens.filter((token) => !asides.some((span) => covers(span, token))));
  const cues = findCues(core, situation);
  const main = mainCue(cues);
  const person =
    partyOfCues(cues, main) ??
    likeliestParty(
      findMentions(core, situation).filter(({ first }) => !cues.some((cue) => isCueWording(first, cue))),
    ) ??
    cues.map(({ value }) => value.party?.mention).find(Boolean);

  const { day, time, spans } = chooseDue(whens, { cues, main, situation });
  const title = buildTitle(tokens, {
    cues: cuesOfPromise(cues, main, person),
    dropped: [...urgencies, ...fillers, ...spans],
    person,
  });
  return { title, person, cue: main?.value, day, time, urgency: chooseUrgency(urgencies) };
}

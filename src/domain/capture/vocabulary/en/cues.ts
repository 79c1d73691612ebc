/** The wording of the cues that say who owes whom. The rules in cues/english put the parties around them. */

export const ADVERBS =
  '(still|also|really|just|definitely|already|now|actually|finally|then|probably|apparently|totally|kindly|of course|certainly|(most)? likely|gladly|therefore|, (however|in fact|of course|though|therefore) ,)?';
const BE = "('m|am|'re|are|was|were|'ve been|have been)";
const BOUND = '(going|supposed|meant|planning|due|about|expected|set|scheduled|happy|trying|hoping|intending)';
const MODAL = `(will|wil|'ll|shall|should|must|gotta|gonna|would|'d|can|could)`;

export const I = `(i|we|im|ive) ${ADVERBS}`;
export const I_AM = `((i|we) ${BE}|im) ${ADVERBS}`;

export const I_WILL = `${ADVERBS} (${MODAL}|(may|might) (need|have) to|(should|'d) better|wanna|lemme|let me|let 's|lets) ${ADVERBS} ((have|need|try|be able|make sure|remember|be sure|be happy|be glad|attempt|do my best|plan) to|try and|go ahead and|plan on)?
  ${ADVERBS} (need|have|'ve got?|have got|got|had|ought|want|plan|intend|hope|forgot|'m|am|'d like|would like) (to|too)
  ${BE}? ${ADVERBS} (${BOUND} to|gonna|planning on|on the hook (for|to)|responsible for|in charge of)`;
export const I_WILL_UNPUNCTUATED = `(ill|id|imma|i ll) ${ADVERBS}`;

export const PROMISED = `(has|have|had|'s|'ve|'d)? ${ADVERBS} (promised|promises|promise|swore|committed|agreed|offered|volunteered|pledged|undertook|guaranteed) with?
  (gave|given|'ve given) (me|us)? (my|his|her|their|our) word to?`;
export const I_AGREED = "('ve|have|had)? agreed with?";
export const THEY = 'he|she|they|hed|shed|theyd|hell|shell|theyll';
export const I_SAID = "('ve|have|had)? (said to?|told|assured|mentioned to?|confirmed (to|with)?)";
export const I_WAS_ASKED = "(i|we)? (was|were|got|'ve been|have been|been) (asked|told) (to|for)";
export const CAN_YOU = '(can|could|would|will) (you|u)';
export const REMIND_ME = "(remind me|(don't|dont|do not) forget) to";

export const ASKS_ME = `(has|had|'s|is|keeps)? ${ADVERBS} (asked|asks|asking|wants|wanted|needs|needed|need|want|expects|expecting|reminded|begged|would like|'d like) (me|us) (to|for|about|if i (can|could|would))?
  (has|had|'s)? (told|got) (me|us) to
  (has|had|'s|is|was)? (asked|asks|asking|wondering|wants to know) (me|us)? (if|whether|that) (i|we) (can|could|would|'d|will)?
  (is|'s|are|'re|has been|'s been)? ${ADVERBS} (waiting|counting|relying) (on|for) (me|us) (to|for)?
  (is|'s|has been|keeps)? (chasing|chased|nagging|bugging|pestering) (me|us) (for|about|to|on)`;
export const WANTS = `needs|wants|need|want|expects|would like|(has|had|'s|is|keeps)? (asked for|asking for|requested)
  (is|'s|are|'re) ${ADVERBS} (waiting (for|on) my?|expecting|after|owed)`;

export const THEY_WILL = `(${MODAL}|should (have|'ve)) ${ADVERBS} ((have|need|try|be able) to)?
  (is|'s|are|'re|was|were)? ${ADVERBS} (${BOUND} to|gonna|on the hook (for|to)|responsible for|in charge of)
  (is|'s|are|was) (to|yet to)|(needs|need|has|have|has got|'s got|has yet|had|plans|intends|aims|ought) to
  's (turn|job) to`;
export const THEY_WILL_UNPUNCTUATED = `(hell|shell|theyll|hed|shed|theyd|(hes|shes|theyre) (gonna|going to)) ${ADVERBS}`;
export const THEY_ARE = `(is|'s|are|'re|will be|'ll be|should be) ${ADVERBS}`;
export const THEY_SAID = `(has|had|'s)? (said|says|say|told (me|us)|tells me|confirmed|mentioned|reckons|thinks|assured me|reminded me that|texted|emailed|messaged|wrote|called|rang) ((to say|and said|saying))? that?`;
export const THEY_HAVE_NOT = `(hasn't|hasnt|has not|haven't|didn't|didnt|did not|never|forgot to) ((sent|send|given|give|shared|delivered) (me|us)?)?
  can't|cant|cannot|won't|couldn't|(is|'s|are) (on it|working on it?)`;
export const THEY_HOLD = "has|has got|'s got|borrowed|took|(is|'s) (late|behind) (with|on)";

export const I_ASKED =
  "('ve|have|had)? (asked|told|reminded|got|need|want|expect|requested|instructed|assigned|tasked|chased|emailed|texted|messaged|paid|hired)";
export const I_DELEGATED = "('ve|have|had)? (delegated|assigned|outsourced|handed off)";
export const ASKED_FOR = `to|for (the|a|an)|(if|whether) (he|she|they) (can|could|would|will)
  (asking|and asked|to ask) (for|(him|her|them) (to|for))`;
export const I_WAIT = `${BE}? ${ADVERBS} ((waiting|waitin) (on|for|to (hear|get|receive) back?)?|wait (on|for)|awaiting|expecting|expect|pending|w / f|counting on|chasing)
  (${BE}? (supposed|meant|due|hoping|expecting) to|should|will|'ll) hear back?
  ${ADVERBS} (haven't|havent|have not|'ve not|not) heard (back|anything)? yet?`;
export const I_EXPECT = `need|want|owed :|requested|asked for|ordered|(should|will|'ll) (receive|hear back?|be getting)|should (get|have)|${BE}? (getting|owed|missing)`;
export const RESPONSES =
  'signature|sign -? off|approval|ok|answer|reply|response|feedback|comments|input|decision|confirmation|edits|review';
export const I_MET = '(spoke|talked|chatted) (to|with)|met with?|called|rang|saw|emailed|texted|messaged|checked with';
export const I_AM_OWED = "(i was|was|i 've been) (promised|owed)|(i 'm|im|i am) owed|owed to me";

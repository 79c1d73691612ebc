/** The small words that hold a sentence together. */
export const LINKS = {
  determiner: 'the|a|an|my|our|his|her|their|your|this|that|these|those|some|another|any|all|both',
  /** Starts a new clause. */
  conjunction: 'and|but|so|then|or|plus|though|however',
  therefore: 'so|therefore',
  /** Starts a clause that is a condition, a reason or a purpose, and so is not the promise. */
  subordinator: `if|unless|when|whenever|once|after|before|until|till|because|cos|coz|cause|since|as|while|in case
    as soon as|so that|whether|although|even though`,
  negator: "can't|cant|cannot|couldn't|won't|wont|isn't|not|didn't|doesn't|don't|unable|away|off|busy|out|closed",
  /** Starts what was said or promised. */
  complement: 'to|that|he|she|they|i|we|id|ill|if|hed|shed',
  /** A person after these is the other party. */
  towards: 'to|with|from|@',
  onBehalf: 'for',
  /** A person after these is the subject matter. */
  about: 'about|re :?|regarding|concerning|of',
  /** A name after these is a place. */
  placeLead: `in|at|on|into|via|near|using|through
    (go|going|fly|flying|drive|travel|move|trip|flight|flights|ticket|tickets|train|upload|visa) (it|them)? (to|for|from)`,
  /** Cannot start a title. */
  leftOver: "that|am|is|was|are|like|to|for|of|at|about|re|on|'s|'m|me|us",
  /** Cannot end a title. */
  unfinished: 'a|an|the|of|at|every',
  /** Cannot start or end a title. */
  dangling: `and|but|so|or|then|which|because|cos|as|it 's|its|by|due|still|also|just|since|i|now`,
};

/** Never a name, and never what a number counts. */
export const FUNCTION_WORDS = `
  a about above across actually after again against ago ahead all almost along already also although always am an and
  another any anybody anyone anything anyway apparently are aren't around as asap at away back be because been before
  behind being below between both but by can can't cannot cant cause cos could couldn't coz definitely did didn't didnt
  do does doesn't doesnt doing don't done dont down due during each earlier earliest either else even ever every everybody everyone
  everything few finally for from gonna gotta had hadn't has hasn't hasnt have haven't havent having he hed her here
  hers herself hes him himself his hopefully how however i id if ill im in inside instead into is isn't isnt it its
  itself ive just last later latest least less lets like longer longest many may maybe me might mine more most much must my myself near
  neither never next no nobody none nor not nothing now of off ok okay on once only onto or other others otherwise our
  ours out over own per please pls plus probably rather re really regarding same shall she shes should shouldn't since
  so some somebody someone something sometime soon still such sure than thanks that thats the their theirs them then
  there these they theyll theyre this those tho though through till to together too towards u under unless until up upon
  ur us very via w wanna was wasn't we were what whatever when whenever where whether which while who whom whose why
  will with within without won't wont would wouldn't yes yet you your yours 'll 'd 's 'm 've 're`;

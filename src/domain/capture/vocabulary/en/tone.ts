/** The words for urgency, and those that carry no content at all. */
export const TONE = {
  urgent: `urgent|urgently|asap|a . s . a . p .?|as soon as (possible|i can|he can|she can|they can|you can)|critical
    immediately|right away|straight away|right now|at once|(top|high|highest) -? (priority|prio)|priority : high
    time -? (sensitive|critical)|can't wait|cannot wait|pronto`,
  /** Urgent only when they stand apart from the sentence. */
  urgentAside: 'important|priority|emergency|crucial|vital|rush|hurry|a rush|a hurry|a priority|an emergency|urgency',
  /** After "urgent" or "critical", these make it part of a name. */
  urgentCompound: `care|path|thinking|theory|analysis|essay|review|reading|illness|mass|infrastructure|section|incident
    minerals|success|appraisal`,
  relaxed: `(no|without|zero) (big|real|great|huge)? (rush|hurry|pressure|stress|urgency|deadline) (at all|on (it|this|that))?
    (low|lowest) -? (priority|prio)|priority : low|(it|this|that)? can wait|eventually|someday|some day|at some point
    take (your|his|her|their|my) time|at (your|his|her|their|my) (leisure|convenience|own pace)|no biggie
    (when|whenever) (i|he|she|they|you|we) (can|get (a|the) chance|gets (a|the) chance|(have|has|get|gets) (the? time|a (sec|minute|moment)))
    (when|whenever) (i|he|she|they|you|we) (('m|'s|'re|am|is|are) free|(get|gets) (round|around) to it)
    (when|whenever) (convenient|possible|free)|whenever (suits|works|is fine)`,
  /** Relaxed with one more word: "whenever he likes". */
  whenever: "whenever (i|he|she|they|you|we|it) ('s|is|'m|am|'re|are|feel|feels)?",
  relaxedAside: 'whenever|anytime|any time',
  not: "not|no|non -?|nothing|isn't|isnt|aren't|wasn't|never|no longer|hardly|not in",
  itIs: "(it|this|that) ('s|is)|its|there ('s|is)",
  very: 'very|super|really|so|too|that|quite|extremely|pretty|kinda|a bit|terribly|particularly|at all|especially|v',
  veryAfter: 'at all|though|tho|really',
  fillers: `um|uh|uhh|er|erm|hmm|please|pls|plz|kindly|btw|fyi|lol|thx|basically|you know|inshallah|insha allah
    (very|pretty|really)? (soon|shortly)|sometime soon|one of these days|in a (bit|while)|for sure|without fail
    (in|within|over) (a few|the next few|the coming) (minutes|hours|days|weeks)|as promised|as agreed|as discussed|or something`,
  /** No content at the start of a sentence. */
  openers: `ok|okay|so|oh|ah|well|right|yeah|yes|yep|also|and|but|hey|(hey|ok|okay|hi)? (siri|alexa|olly|ollie ,|cortana|bixby)|(hey|ok|okay) (google|assistant)|(don't|dont) worry|no (problem|worries)|of course|thanks|thank you|(sorry|apologies) (for the (delay|late reply|confusion))?|hi|hello|alright|anyway|like|just|actually|sure|hopefully|i (think|guess|suppose) that?
    (by the way|for your information|that said|that being said|in the meantime|meanwhile|in any (case|event)|either way|in addition|however|therefore|otherwise|unfortunately|again|first|second|finally|if (so|not)|in that case|as you (requested|asked)|as requested|per (our|your) (conversation|discussion|request)) ,
    good (morning|afternoon|evening)|(note to self|reminder|todo|to -? do|task|action item|action|note|promise) (:|-|,)
    note to self|todo`,
  /** No content as the last clause. */
  signOffs: `(many? thanks|thank you|thx|cheers|(best|kind|warm)? regards|best|sincerely) (again|a lot|so much)?
    (talk|speak|see you) (to you)? (soon|later|then)|take care|have a (good|great|nice) (day|one|weekend|evening)|(sorry|apologies) (again|for the (delay|wait)|about that)?`,
  /** No content at the end of a sentence. */
  closers:
    'later|later on|sometime|now|thanks|thank you|though|tho|ok|okay|instead|yet|i think|hopefully|i guess|as well|siri|olly|alexa',
};

/** Verbs whose object is usually a person. */
export const CONTACT_VERBS = `
  accompany advise alert answer ask assist brief call chase coach congratulate consult contact debrief dial dm drive
  email facetime greet help inform interview introduce invite join let meet mentor message msg notify nudge onboard
  phone ping query reimburse remind repay ring see teach telephone tell text thank train treat tutor update visit
  walk warn whatsapp wish`;

/** Verbs that hand something over. The person may come first: "send Sam the file". */
export const GIVING_VERBS = `
  bake bring buy cook courier deliver drop fax find forward fwd get give grant hand issue lend loan mail make offer order
  owe pass pay post present print quote reply respond return save sell send share ship show slack submit take write`;

/** Verbs that tell what is going on rather than what is promised: "Sam is travelling, so I'll…". */
export const BACKGROUND_VERBS = `
  arrive be come depart expire fly go land leave move need retire start stay travel turn want wonder`;

export const OTHER_VERBS = `
  accept acknowledge activate add address adjust advertise alter amend analyse analyze annotate announce apologise
  apologize appeal apply approve archive arrange assemble assess assign attach attend attest audit authorise
  authorize babysit backup benchmark bill bind block book borrow brainstorm build bump bundle calculate calibrate
  cancel carry catch cater certify change charge check choose chop circle circulate clarify classify clean clear
  close code collate collect comment commit compare compile complete compress compute configure confirm connect
  consolidate convene convert coordinate copy correct count countersign cover create crop cut debug decide declutter
  decorate dedupe defrost delete demo deploy deposit describe design develop diagnose dig digitise discuss dismantle
  dispatch dispose distribute do document donate double download draft drain draw dry dub dust eat edit empty enable
  engrave enrol enroll enter erect escalate estimate evaluate examine exchange expedite explain export extend feed
  fertilise fetch figure file fill film finalise finalize finish fit fix flag fold follow format frame gather
  generate glue grab grade groom handle hang haul have hem hire hold hoover host identify illustrate implement
  import improve index inspect install insure integrate investigate invoice iron itemise keep knit label laminate
  launch lay learn list load lock lodge log look loop maintain map mark match measure mend merge migrate mix
  moderate modify mop mount mow narrate negotiate nominate notarise notarize obtain open organise organize overhaul
  pack paint patch photocopy pick pin pitch place plan plant plaster plug polish pop pot practice practise prep
  prepare prioritise prioritize process produce proof proofread provide provision prune publish pull purchase push
  put raise reach read rebook recommend reconcile reconnect record recruit recycle redesign redo refactor refer
  refill refresh refund register regrade release remit remove render renew rent reorder repaint repair rephrase
  replace replant report reprint request rerun reschedule research resend reserve reset resize resolve restock
  restore resubmit retouch retrieve revert review revise rewire rework rewrite roll rotate rsvp run sand scan
  schedule scope seal secure select serve service set settle sew shoot shorten shred sign simplify sketch sort
  source speak stack stamp stitch stop straighten study subscribe summarise summarize supply swap sweep swing switch
  sync tag talk test tidy touch tow trace track transcribe transfer translate triage trim try tune tweak type
  unblock undo unload unlock unpack unsubscribe upgrade upload vacuum validate verify wake wash watch water weigh
  weld whip wipe wire withdraw work wrap`;

/** Each past form, then its verb. */
export const IRREGULAR_PAST = `
  bought buy brought bring built build came come chose choose done do drawn draw drew draw drove drive found find gave give
  given give gone go got get held hold kept keep left leave lent lend made make met meet paid pay ran run saw see sent send
  shot shoot shown show sold sell spoke speak spoken speak taken take taught teach told tell took take went go written write
  wrote write`;

/** May stand between a verb and its object: "pick up Sam". */
export const PARTICLES = 'up back off out over in round around';

/** At the start of a sentence these may be the thing promised rather than a command: "quote from the plumber". */
export const VERBS_THAT_ARE_NOUNS = `
  address answer audit backup book brief call check code comment copy cover demo deposit design document draft drive email
  estimate export file fix help interview invite invoice issue list loan lock log mail message offer order paint pitch plan
  post present print proof purchase quote record refund release rent repair reply report request research review scan
  schedule service sketch study supply test text transfer update visit water whatsapp work`;

/** Before these, such a word is a command all the same. */
export const AFTER_COMMAND = 'up back out off him them it to with';

/** Chasing someone is the user's task, unless the sentence goes on to say what they owe. */
export const CHASING_VERBS = 'chase nudge remind';

/** An organisation after one of these is the other party. After others it is a place. */
export const ADDRESSING_VERBS = 'send email submit forward reply respond write talk speak check confirm follow';
export const GOING_VERBS = 'visit drive walk join';

/** What follows "from" after one of these is a shop. */
export const BUYING_VERBS = 'buy order download rent hire';

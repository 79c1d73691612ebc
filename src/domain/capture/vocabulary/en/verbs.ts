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
  accept achieve acknowledge act activate add address adjust advertise agree allow alter amend analyse analyze
  annotate announce apologise apologize appeal appear apply approve archive argue arrange assemble assess assign
  assume attach attempt attend attest audit authorise authorize avoid babysit backup bathe begin believe benchmark bet
  bill bind block boil book borrow brainstorm breathe brush build bump bundle burn calculate calibrate camp cancel
  carry catch cater celebrate certify change charge chat check choose chop circle circulate clarify classify clean
  clear climb close code collate collect comment commit communicate compare compile complete compress compute conduct
  configure confirm connect consider consolidate continue contribute convene convert coordinate copy correct count
  countersign cover create crop cut dance deal debug decide declutter decorate dedupe define defrost delete demo
  deploy deposit describe design determine develop diagnose dig digitise discover discuss dismantle dispatch dispose
  distribute do document donate double download draft drain draw dress drink dry dub dust earn eat edit empty enable
  encourage engrave enjoy enrol enroll ensure enter erect escalate establish estimate evaluate examine exchange
  execute exercise expand expedite explain explore export express extend feed feel fertilise fetch fight figure file
  fill film finalise finalize finish fit fix flag floss fold follow forgive format frame gather generate glue grab
  grade groom handle hang haul have hear hem hike hire hit hold hoover host identify illustrate implement import
  improve include incorporate increase index initiate insert inspect install insure integrate intend investigate
  invoice iron itemise jog jump keep kick knit label laminate launch lay lead learn lift list listen live load lock
  lodge log look loop lose maintain manage map mark match measure meditate mend mention merge migrate mix moderate
  modify monitor mop mount mow narrate negotiate nominate notarise notarize obey observe obtain open organise organize
  overhaul pack paint participate patch pause perform persuade photocopy pick pin pitch place plan plant plaster plug
  polish pop pot pour practice practise pray prep prepare prevent prioritise prioritize proceed process produce
  promote proof proofread propose protect provide provision prune publish pull purchase pursue push put quit raise
  rake reach read rebook receive recommend reconcile reconnect record recruit recycle redesign redo reduce refactor
  refer refill reflect refresh refund register regrade rehearse relax release rely remain remit remove render renew
  rent reorder repaint repair repeat rephrase replace replant report reprint request rerun reschedule research resend
  reserve reset resize resolve restock restore resubmit resume retouch retrieve revert review revise rewire rework
  rewrite ride rinse roll rotate route rsvp run sand scan schedule scope seal search secure select serve service set
  settle sew shave shoot shop shorten shovel shower shred shut sign simplify sing sit sketch sleep sort source speak
  spend split spray stack stamp stand stitch stop straighten stretch study subscribe suggest summarise summarize
  supply support swap sweep swim swing switch sync tackle tag talk test think throw tidy tighten touch tow trace track
  transcribe transfer translate triage trim try tune tweak type unblock understand undo unload unlock unpack
  unsubscribe upgrade upload use vacuum validate verify vote wake wash watch water wear weigh weld whip win wipe wire
  withdraw work wrap`;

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
  address answer audit backup book brief call camp chat check code comment copy cover dance deal demo deposit design
  document draft dress drink drive email estimate exercise export file fix help interview invite invoice issue lead
  list loan lock log mail message monitor offer order paint pitch plan post present print proof purchase quote record
  refund release rent repair reply report request research resume review ride route scan schedule service shop shower
  sketch study supply support test text transfer update visit vote water whatsapp work`;

/** Before these, such a word is a command all the same. */
export const AFTER_COMMAND = 'up back out off him them it to with every each';

/** Chasing someone is the user's task, unless the sentence goes on to say what they owe. */
export const CHASING_VERBS = 'chase nudge remind';

/** An organisation after one of these is the other party. After others it is a place. */
export const ADDRESSING_VERBS = 'send email submit forward reply respond write talk speak check confirm follow';
export const GOING_VERBS = 'visit drive walk join';

/** What follows "from" after one of these is a shop. */
export const BUYING_VERBS = 'buy order download rent hire';

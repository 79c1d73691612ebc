/** Verbs whose object is usually a person. */
export const CONTACT_VERBS = `
  accompany advise answer ask assist brief call chase coach congratulate contact dm drive email facetime greet help inform
  interview introduce invite join let meet mentor message msg notify nudge onboard phone ping reimburse remind repay ring
  see teach tell text thank train treat tutor update visit walk warn whatsapp wish`;

/** Verbs that hand something over. The person may come first: "send Sam the file". */
export const GIVING_VERBS = `
  bake bring buy cook courier deliver drop fax find forward fwd get give grant hand issue lend loan mail make offer order
  owe pass pay post present print quote reply respond return save sell send share ship show slack submit take write`;

/** Verbs that tell what is going on rather than what is promised: "Sam is travelling, so I'll…". */
export const BACKGROUND_VERBS = `
  arrive be come depart expire fly go land leave move need retire start stay travel turn want wonder`;

export const OTHER_VERBS = `
  accept activate add address adjust amend analyse analyze announce apologise apologize apply approve archive arrange
  assemble assess assign attach attend audit babysit backup bill block book borrow build calculate cancel carry catch
  change charge check choose circle circulate clarify clean clear close code collect comment compare compile complete
  configure confirm connect convert coordinate copy correct countersign cover create cut debug decide decorate delete demo
  deploy deposit design develop dig discuss dispatch distribute do document donate download draft draw edit enrol enroll
  enter escalate estimate evaluate explain export extend feed fetch figure file fill finalise finalize finish fit fix follow
  format frame gather generate grab grade handle hang have hem hire hold host implement import inspect install investigate
  invoice iron keep label laminate launch learn list load lock log look loop mark measure mend merge migrate mount mow
  negotiate nominate open organise organize pack paint patch photocopy pick pitch place plan plant polish pop practice
  practise prep prepare process produce proof proofread provide publish pull purchase push put raise reach read rebook
  recommend reconcile record redo refer refill refund register release remove renew rent repaint repair replace report
  reprint request reschedule research resend reserve reset resolve restock resubmit revert review revise rework rewrite
  rsvp run scan schedule service set settle sew sign sketch sort speak stamp stop study summarise summarize supply swap
  swing switch sync talk test tidy touch track transcribe transfer translate trim try type unblock unlock upgrade upload
  validate verify vacuum wash watch water wipe wire work wrap`;

export const IRREGULAR_PAST = `
  bought brought built came chose done drew drove forgot found gave given gone got heard held kept left lent lost made met
  paid ran said sang saw sent shot sold spoke taken taught thought told took went won wrote written`;

/** May stand between a verb and its object: "pick up Sam". */
export const PARTICLES = 'up back off out over in round around';

/** At the start of a sentence these may be the thing promised rather than a command: "quote from the plumber". */
export const VERBS_THAT_ARE_NOUNS = `
  address answer audit backup book brief call check code comment copy cover demo deposit design document draft drive email
  estimate export file fix help interview invite invoice issue list loan lock log mail message offer order paint pitch plan
  post present print proof purchase quote record refund release rent repair reply report request research review scan
  schedule service sketch study supply test text transfer update visit water whatsapp work`;

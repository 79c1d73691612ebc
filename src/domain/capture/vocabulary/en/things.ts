/** Everyday nouns and adjectives, in the singular. A word that is here is not guessed to be a name. */
export const EVERYDAY_WORDS = `
  abstract ac access account ad adapter advice afternoon agenda airport album analysis annual api app appraisal approval
  article artwork asset baby backlog badge bag balance banner basket bathroom battery bed bedroom beta bid big bike bin bio
  birthday blog blood blue boat body boiler bonus bottle box brake branch brand bread breakfast brochure budget bug bus
  business cab cable cafe cake calendar camera campaign car card care carpet cart case cash cat catalog catalogue cert
  certificate chair chapter chart charger chat checklist cheque church city claim class clip clothes club coat coffee
  computer concept conference content contract cost coursework course credential current curtain cv daily dashboard data
  database date day deadline deal deck delivery desk detail diagram dinner dish doc dog door drawing dress drill drink
  early employee end engine entry equipment error essay evening event exam expense fee feedback fence field figure final
  first flat flight floor flower flyer folder food footage forecast form free fresh fridge friend front full fund furniture
  game garden gas gate gift glass goal good great green groceries grocery group guest guide hall handout handover headcount
  headphone heater help high holiday home homework hour house idea image info input internet inventory item itinerary jacket
  job key keyboard keycard kit kitchen ladder lamp laptop late lawn layout leak lease lecture lesson letter licence license
  lift light line link little login logo long low luggage lunch machine main manual manuscript map market material meal
  media medicine meds meeting memo menu meter metric milk minute mock mockup model money monitor month monthly morning
  mosque movie music name new news newsletter night note notebook notice number official oil old one online original
  outline package page paper paperwork parcel park parking part party passport password pdf permit photo piano pic picture
  piece pipe pizza playlist policy pool portal portfolio poster power prescription price pricing prod product profile program
  programme progress project projector proposal prototype purchase quarter quarterly question quick quiz rate ready receipt
  recipe recording red ref reference rent response rest result resume ride risk road roadmap roof room roster rota round
  router rubbish safety salary sale sample school score screen screenshot script seat second server session sheet shelf
  shift shirt shoe shopping short shortlist signature sink site size slide small snack sofa software spare spec speech
  spreadsheet sprint staging standup statement station stats status stock storage story strategy stuff suit suitcase summary
  supermarket survey syllabus system table tablet tap task tax taxi tea template tender tent term thesis thing third ticket
  tile time timeline timesheet timetable tire title tool topic tour town toy track transcript trash trip truck tv tyre
  umbrella uniform unit user van vat version video visa voice voucher vpn wall wallet warranty way web webinar website
  wedding week weekend weekly white whole wifi window wireframe word year
  remember forget reminder plan hope promise wait expect agree say know think feel happy able easy hard best better`;

/** Endings that mark an ordinary word. */
export const WORD_ENDINGS =
  /..(tion|sion|ment|ness|ance|ence|ity|ship|ing|ware|ful|able|ical|ous|ive|ised|ized|ally|ology)s?$/;

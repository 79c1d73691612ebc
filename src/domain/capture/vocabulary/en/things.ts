/** Everyday nouns and adjectives, in the singular. A word that is here is not guessed to be a name. */
export const EVERYDAY_WORDS = `
  able abstract ac access account ad adapter advice afternoon agenda agree agreement airport album allowance amount
  analysis annual api app appliance appointment appraisal approval article artwork asset attic baby backlog badge
  bag balance balcony banner basement basket bathroom battery bed bedroom bench best beta better bid big bike bin
  bio birthday blanket blind blog blood blue boat body boiler bolt bonus booklet boot bottle box bracket brake
  branch brand bread breakfast brick brochure brush bucket budget bug bulb bundle bus business cab cabinet cable
  cafe cake calendar camera campaign candle canvas car card care carpet cart carton case cash cat catalog catalogue
  cement cert certificate chair chapter charger chart chat checklist cheese cheque chicken church city claim class
  clip clothes club coat coffee computer concept conference content contract cost costume cot counter course
  coursework crate credential cup cupboard current curtain cushion cv daily dashboard data database date day
  deadline deal deck deed delivery desk dessert detail device diagram diary dinner dish dishwasher disk doc dog door
  drawing dress drill drink dryer early easy egg employee end engine entry envelope episode equipment error essay
  evening event exam expect expense fabric fan fee feedback feel fence fertiliser field figure filter final first
  fish flat flight floor flour flower flyer folder food footage football forecast forget form free freezer fresh
  fridge friend front fruit fuel full fund furniture gadget game garden gas gate gear generator gift glass glove
  goal good great green grill groceries grocery group guest guide gutter hall hammer handout handover happy hard hat
  headcount headphone heater hedge helmet help high holiday home homework hope hose hour house idea image info ink
  input instrument internet inventory item itinerary jacket jar jersey jewellery job kettle key keyboard keycard kit
  kitchen know ladder lamp laptop late lawn layout leaflet leak lease lecture ledger lens lesson letter licence
  license lid lift light line linen link little locker loft login logo long low luggage lunch machine main manual
  manuscript map market mat material mattress meal meat media medicine meds meeting memo menu meter metric
  microphone milk minute mirror mixer mock mockup model money monitor month monthly morning mortgage mosque movie
  mower mug music name napkin new news newsletter night note notebook notice number nut official oil old one online
  original outline oven package page pallet pan panel paper paperwork parcel park parking part party passport
  password pdf pen pencil permit petrol photo piano pic picture piece pill pillow pipe pizza plan plate playlist
  podcast policy pool portal portfolio poster pot power pram prescription price pricing prod product profile program
  programme progress project projector promise proposal prototype pump purchase purse quarter quarterly question
  quick quiz racket radiator rate ready receipt recipe recording red ref reference remember reminder remote rent
  response rest result resume rice ride risk road roadmap roof room roster rota round router rubbish rug safety
  salad salary sale sample sandwich say scanner scarf school score screen screenshot screw script seat second seed
  server session shed sheet shelf shift shirt shoe shopping short shortlist shower sign signature sink site size
  sketchbook slide small snack sofa software soil soup spare speaker spec speech spreadsheet sprint staging stand
  standup statement station stats status sticker stock storage story stove strategy stroller stuff sugar suit
  suitcase summary supermarket survey syllabus system table tablet tank tap tape task tax taxi tea template tender
  tent term textbook thesis thing think third ticket tile timber time timeline timesheet timetable tire title
  toaster toilet tool topic tour towel town toy track trailer transcript trash tray tree trip trophy trouser truck
  tutorial tv tyre umbrella uniform unit user valve van vase vat vegetable version video visa voice voucher vpn wait
  wall wallet wardrobe warranty washer way web webinar website wedding week weekend weekly wheel white whole wifi
  window wireframe wood word workbook yard year`;

/** Endings that mark an ordinary word. */
export const WORD_ENDINGS =
  /..(tion|sion|ment|ness|ance|ence|ity|ship|ing|ware|ful|able|ical|ous|ive|ised|ized|ally|ology)s?$/;

/** Everyday nouns and adjectives, in the singular. A word that is here is not guessed to be a name. */
export const EVERYDAY_WORDS = `
  able abstract ac access account action activity ad adapter adult advice afternoon age agenda agree agreement aid air
  airport aisle alarm album allowance amount analysis anniversary annual apartment api app apple appliance appointment
  appraisal approval appt area arm army article artwork aspirin asset attendance attic auction baby backlog bacon
  badge bag bake balance balcony ball ballet banana band banner bar barbecue baseball basement basket basketball bath
  bathroom battery bbq beach bean bed bedroom beef beer bell belt bench best beta better bible bid big bike bin bio
  biology bird birthday biscuit bit blanket blind blog blood blouse blue boat body boiler bolt bone bonus booklet boot
  bottle bowl box boy bracket brake branch brand bread break breakfast brick bridge brochure brunch brush bucket
  budget bug bulb bundle burger bus business butter cab cabin cabinet cable cafe cake calendar camera camp campaign
  campus candle candy canvas cap capital car card care career carpet carpool carrot cart carton case cash cat catalog
  catalogue ceiling cell cement cereal ceremony cert certificate chair chance change channel chapter charger charity
  chart chat checklist cheers cheese chemistry cheque chess chicken child chip chocolate choir chore christening
  church cinema circle city claim class clip clock clothes cloud club coast coat code coffee color colour comedy
  computer concept concert condo conference congrats content contract control cookie corn corner cost costume cot
  couch counsel counter country county couple coupon course coursework court crate cream credential credit cricket
  cruise cup cupboard current curry curtain cushion cv daily dance dark dashboard data database date day deadline deal
  debate debt deck deed degree delivery dental deodorant desk dessert detail detergent device diagram diaper diary
  diet dinner direction dish dishwasher disk district doc dog dollar door dose downtown draft drawing dream dress
  drill drink drug dryer duty early easy economy effort egg election electric electricity employee end energy engine
  entry envelope episode equipment errand error essay evening event everyday exam excuse expect expense eye fabric
  face fact fair fall fan farm favor favour fee feedback feel fence fertiliser festival field figure filter final fine
  fire firmware first fish fitness flat flight floor floss flour flower flyer focus folder food footage football
  forecast forget form free freezer fresh fridge friend front fruit fuel full fun fund funeral furniture future gadget
  gallery game garbage garden gas gasoline gate gear generator gift girl glad glass glove goal golf good goodbye
  government graduation grass great green grill groceries grocery ground group guest guide gutter hair haircut half
  hall ham hammer hand handout handover happy hard hat head headcount headphone health heart heat heater hedge hello
  helmet help high history hockey holiday home homework honey hope horse hose hour house ice idea image individual
  industry info injection ink input instrument insulin interest internet inventory island issue item itinerary jacket
  jar jazz jersey jewellery job jog juice karate kettle key keyboard keycard kid kind kit kitchen know ladder lake
  lamp land landline language laptop large late laundry law lawn lawsuit layout leaflet league leak lease lecture
  ledger leg lemon lens lesson letter lettuce level licence license lid life lift light line linen link literature
  little lobby local location locker loft login logo long lot lottery love low luggage lunch machine magazine mail
  main mall manual manuscript map marathon market marriage mass massage mat material math maths matter mattress meal
  meat media medical medication medicine meds meeting member memo memory menu meter method metric microphone middle
  midterm mile milk mind minute mirror mixer mobile mock mockup model moment money monitor month monthly mood moon
  morning mortgage mosque mountain movie mower mug museum music nail name nap napkin nation nature new news newsletter
  nice night noodle note notebook notice number nut official oil old one onion online opera opinion orange original
  outline oven package page pain pair pallet pan pancake panel pant paper paperwork parade parcel park parking part
  party passport password past pasta path patient payment pdf pen pencil pepper period permit person personal pet
  petrol phone photo physics piano pic picnic picture pie piece pilates pill pillow pipe pizza place plan plane plant
  plastic plate play playlist podcast point police policy pool pork portal portfolio position poster pot potato power
  pram prayer premiere prescription present press pretty price pricing prize problem process prod product profile
  program programme progress project projector promise proposal prototype public pump puppy purchase purpose purse
  quarter quarterly question quick quiz race racket radiator radio rain rate ready real reason receipt recipe recital
  recording recycling red ref reference region rehearsal remember reminder remote rent response rest result resume
  reunion rice ride right risk river road roadmap role roof room roster rota round router rubbish rug rugby rule run
  safety salad salary sale salon salt sample sandwich sauce sausage say scanner scarf schedule school science score
  screen screenshot screw script sea season seat second section seed seminar sense series server service session
  shampoo shed sheet shelf shift shirt shoe shopping short shortlist show shower side sign signature sink site
  situation size sketchbook skin sky sleep slide small smoothie snack snow soap soccer social sock soda sofa software
  soil song sorry sound soup space spare speaker spec special speech sport spreadsheet spring sprint square stage
  staging stamp stand standup state statement station stats status steak step sticker stock storage story stove
  strategy street stroller stuff style subject success sugar suit suitcase summary summit sun supermarket supper
  supply surgery surprise survey swim syllabus symphony system table tablet tank tap tape task tax taxi tea template
  tender tennis tent term textbook theater theatre theory therapy thesis thing think third thought ticket tile timber
  time timeline timesheet timetable tire title toaster toilet tomato tool tooth toothpaste top topic tour tournament
  towel town toy track trade traffic trailer train transcript trash travel tray tree trip trophy trouble trouser truck
  true truth tuition tutorial tv tyre umbrella uniform unit user usual vacation value valve van vase vat vegetable
  version video view village visa vitamin voice voicemail volleyball volume voucher vpn wait wall wallet war wardrobe
  warranty washer way weather web webinar website wedding week weekend weekly wheel white whole wifi window wine
  winter wireframe wood word work workbook workout world wrong yard year yoga yogurt young zoo zumba`;

/** Endings that mark an ordinary word. */
export const WORD_ENDINGS =
  /..(tion|sion|ment|ness|ance|ence|ity|ship|ing|ware|ful|able|ical|ous|ive|ised|ized|ally|ology)s?$/;

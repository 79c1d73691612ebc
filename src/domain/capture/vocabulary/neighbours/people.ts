export const AROUND_PEOPLE = {
  it: 'it',
  shortHonorific: 'dr mr mrs ms prof eng ا د ه',
  inName: ". ' -",
  /** Folding makes منى (Mona) "from me", and علياء typed short is "on me". */
  monaOrFromMe: 'مني',
  aliaOrOnMe: 'عليا',
  /** With ه as typed, it is "from him". */
  mennaOrFromHim: 'منه',
  must: 'يجب ينبغي يتوجب يتعين',
  afterAla: 'أن ال',
  declinedAbu: 'أبي أبا',
  abuSpelling: 'أبي أبا بو',
  dhabi: 'ظبي dhabi',
  /** أم is "mother of", and also "or". */
  orOrUmm: 'أم',
  abd: 'عبد',
  which: 'اللي الذي التي',
  /** Also everyday words: "may need to", "will call". */
  modalName: 'may will',
  afterModal: 'need have be want also not',
  /** In lower case these are hardly ever names. */
  mostlyAThing: 'bill art will may summer autumn dawn eve hope grant chase miles max rose olive pat sue faith joy',
  /** Months of the Hijri year. */
  hijriName: 'ramadan rajab shaban',
  /** What follows these is a title. */
  naming: 'called named',
  /** A verb follows these, never a name: لن أنس. */
  beforeArabicVerb: 'لن لم سوف كي لكي ألا',
  /** May stand between a name and its verb, and is no family name. */
  slang: 'defo def deffo prob probs prolly obv obvs hasnt kinda sorta also says said gonna',
  /** Verbs whose object is hardly ever a thing. */
  callingVerb: `call phone ring text email message msg ask tell remind thank meet meeting ping invite contact chase nudge dm
    facetime whatsapp congratulate notify inform repay reimburse warn`,
  /** Other verbs that may have one. */
  fetchingVerb: 'pick collect fetch drop pay take bring hire babysit wake run',
  /** After these, "the tracker" is no trade. */
  takesThingOrPerson: 'update answer join query see treat train drive',
  meetingOf: 'اجتماع لاجتماع باجتماع اجتماعات',
  anyPeople: 'people folks',
  vagueAdjective: 'right wrong good new',
  tellingVerb: 'tell text ask remind message wish',
  /** "With" after these leads to a person. */
  gathering: `event party trip game plans meetings meeting meet appointment appt lunch dinner breakfast coffee drinks date call chat talk speak check interview session
    up discuss sync catchup confirm touch work working coordinate visit get`,
};

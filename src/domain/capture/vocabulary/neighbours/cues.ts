export const AROUND_CUES = {
  /** With no subject before them, these may go on from someone else's clause. */
  bareModal: 'will would should can',
  /** "You should know" promises nothing. */
  knowing: 'know',
  will: "will 'll",
  /** "I'll be out" sets the scene. */
  absent: 'out away off gone on in',
  /** A title that lost one of these would say the opposite. */
  refusal: "can't cant cannot won't wont couldn't لن",
  arabicNot: 'ما مش مو',
  arabicWill: 'رح راح',
  going: 'going',
  not: 'not',
  /** A name, but "hope to" is a wish. */
  hope: 'hope',
  /** "Make sure Sam gets it" is the user's task. */
  receives: 'gets receives knows sees has',
  /** "Waiting room" waits for no one. */
  afterWaiting: 'room rooms list',
  stateVerb: 'be need',
  arabicI: 'أنا',
  /** Also "a student", "a reply", "Ali", "my father" and "maybe". */
  asking: 'طالب',
  replied: 'رد ورد',
  modalLookalike: 'علي أبي ممكن',
  levantineWill: 'رح',
  /** The stems of سيصل, سأقوم and سيتم. */
  arriving: 'صل',
  undertaking: 'قوم',
  beingDone: 'تم',
  agreed: 'اتفق اتفقت اتفقنا',
};

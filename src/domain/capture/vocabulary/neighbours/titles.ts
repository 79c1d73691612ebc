export const IN_TITLES = {
  separator: ', ; : . ! ? - ... • * >',
  sentenceEnd: '. ! ? ;',
  backReference: 'it them this that those these one',
  toSomeone: 'له لها لهم لك لكم',
  withSomeone: 'بك بكم به بها بهم معك معكم معه معها معهم عليك عليه عليها عليهم إليك إليه إليها منك منه منها',
  formalThat: 'أن بأن كي لكي',
  beforeArabicNoun: 'ال هذا هذه هذي ذلك تلك بعض كل أحد إحدى',
  /** "Urgent care" is a name. */
  urgentAdjective: 'urgent critical',
  /** "Whenever he calls" is a condition. */
  clauseSubject: 'i he she they we you the it',
  /** "Send thanks" needs its last word. */
  beforeThanks: 'say send for a',
  /** Before a date, these only ask to keep what follows it: "mark 20 April as her birthday". */
  entering: 'set add put mark',
  /** "The meeting is" ends there only because its date came out. */
  copula: 'is was are were',
  /** هلا is "now" at the end of a clause, and Hala elsewhere. */
  nowOrHala: 'هلا',
  now: 'now',
  /** What is thanked for is not what is promised. */
  courtesy: 'thanks thank sorry apologies',
  letting: 'let lets letting',
  /** مهمة is "important", and also "a task". */
  task: 'مهمة',
};

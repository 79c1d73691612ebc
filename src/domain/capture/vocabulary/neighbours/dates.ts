export const AROUND_DATES = {
  /** After a number, these make it an amount. */
  amountOf: 'of %',
  measure: 'of inch inches day days hour hours cup cups',
  /** Nouns whose first letter looks like a preposition or "and". */
  arabicMeasure: 'بالمئة بالمائة بالمية لتر لترات ورقة ورقات وحدة وحدات لوح لوحة لوحات',
  codeJoiner: '- . / : _ #',
  dateSeparator: '- / .',
  yearSeparator: '- /',
  /** May stand between a day and its time. */
  joiner: ', - of من',
  partOf: 'of من',
  /** Before one unit, these count nothing: في يوم الميلاد. */
  inOrFrom: 'في من',
  singularUnit: 'day week hour month minute year',
  at: 'at @',
  after: 'after بعد',
  upTo: 'by until before قبل',
  /** A date after these is what the promise is for: "slides for Monday's class". */
  occasionLead: 'for at',
  /** Nouns that are things that happen at a time, and so lend the promise their date. */
  occasion: `meeting meetings appointment appt lunch dinner breakfast brunch party class lesson lecture exam test flight trip game
    match demo interview call conference event concert show deadline wedding presentation standup session practice visit review
    sync retro outing offsite`,
  personalObject: 'him her them you',
  /** "Stop by" is a verb. */
  visiting: 'stop drop swing come pop',
  by: 'by',
  /** So is "send it over". */
  particle: 'over around on',
  /** And "leave early". */
  early: 'early',
  pastSubject: 'i we you he she they',
  spending: 'spend spending enjoy أقضي سأقضي نقضي سنقضي قضاء',
  andOr: 'and or أو',
  should: 'should',
  have: "have 've",
  halfLetter: 'a p م',
  one: 'one واحد واحدة وحدة',
  /** Also adjectives: "the morning shift". */
  describingPart: 'morning afternoon evening',
  /** Between an hour and its part of the day. */
  beforePart: 'in at noon this tonight',
  beforeSatOrWed: 'the i we he she they to and',
  afterSat: 'down',
  monthLookalike: 'march آب',
  /** اليوم is also "the day". */
  today: 'اليوم',
  kindOfDay: 'الوطني العالمي المفتوح الأول الثاني الثالث الأخير الدراسي الرياضي نفسه كله',
  theAppointment: 'الموعد',
  itsAppointment: 'موعده موعدها ميعاده ميعادها معاده',
  /** موضوع is "about", and also "the matter of". */
  matter: 'موضوع',
  /** A name follows these. */
  saidToSomeone: 'وعدت وعدتني قالت كلمت',
};

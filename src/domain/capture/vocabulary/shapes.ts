/** What the form of a folded word suggests, where no list knows the word. */
export const SHAPES = {
  gerund: /..ing$/,
  plural: /[^aeiou]s$/,
  endsInS: /[^iu]s$/,
  adverb: /...ly$/,
  trade: /(er|or|ist|ian|ant|man)s?$/,
  year: /^(19|20)\d\d$/,
  /** The patterns of الحداد, المنجد, الحارس and الكهربجي. */
  arabicTrade: /^ال(..ا[^ء]|م.{3,}|.ا..|.{3,}ي)ه?$/,
  /** A participle or a noun of place, longer than most names that start with م. */
  longMimNoun: /^م.{4,}/,
  padded: /^0\d/,
  definite: /^ال/,
  /** The article, perhaps after ل or ب. */
  withArticle: /^(ال|لل|بال)/,
  withBa: /^ب/,
  withBaAndArticle: /^بال/,
  withLamAndArticle: /^لل/,
  withLam: /^ل[^ل]/,
  /** It may start with "and", "to" or "with". */
  withClitic: /^[ولب]/,
  /** "This": هالخميس. */
  withHal: /^هال/,
  /** "At the": عالخمسة. */
  withAal: /^عال/,
  /** The future of a third person, at the length of a plain verb: سيبيع. */
  shortFuture: /^س[يت].{3,4}$/,
  /** As typed, with its hamza: لأرى is no Larry. */
  inOrderThatI: /^لأ/,
  myFuture: /^و?س[ان]/,
  /** "Him", or the feminine ending of a noun. */
  endsInHa: /ه$/,
  accusative: /^(?!ال)..+[^هن]ا$/,
  endsInIt: /...(ها|هم)$/,
  endsInMe: /..(لي|ني)$/,
  /** The Egyptian denial around "to me": مبعتليش. */
  notToMe: /^م..+(لي|ني)ش$/,
  calling: /تصا?ل$/,
  /** A family name such as العتيبي, but no plural such as الكراسي. */
  nisba: /^ال(?!.وا.ي$)...*ي$/,
  servantName: /^عبدال../,
  /** A pronoun or a plural ending, which a name does not take. */
  inflected: /..(ك|كم|كما|ها|هم|هما|هن|تي|تني|ته|ات|وا)$|...[^اي]نا$/,
  /** Such as مخطوطة or تعليمات. */
  derivedNoun: /^[مت]|ات$/,
  /** An imperfect verb, as after the ل of purpose: لتشرب. */
  imperfect: /^ل?[يت].{3,}|^است/,
};

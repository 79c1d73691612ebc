export const LOANS = {
  iLent: "(i|we)? ('ve|have|had)? just? (lent|loaned|lended) out?",
  iBorrowed: "(i|we)? ('ve|have|had)? just? borrowed|(i|we) ('m|am|'re|are) borrowing",
  lentMe: "(has|'s)? (lent|loaned) (me|us)|let (me|us) borrow",
};

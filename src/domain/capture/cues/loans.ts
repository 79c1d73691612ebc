import { ahead, maybe, oneOf, rule, when, type Term } from '../grammar/terms';
import { party, subject, toParty } from '../people/party';
import { loans } from '../vocabulary';
import { is } from '../words/named';
import { opensClause } from '../words/wordClasses';
import { mine, theirs, thing, type Cue } from './cue';

const opening = when(opensClause);
const borrower = oneOf(party, toParty);
const owner = rule`${party} 's`((who) => who);
const toBorrower = oneOf(
  rule`to ${party}`((who) => who),
  toParty,
);

/** Whoever holds a lent thing owes it. The title names the thing, and not the lending. */
export const loanCue: Term<Cue> = oneOf(
  // Lent Faisal my drill, lent my drill to Faisal, سلفت فيصل الدريل
  rule`${opening} ${loans.iLent} ${maybe(borrower)}`((who) => theirs('explicit', { party: who, isLoan: true })),
  rule`${opening} ${loans.iLent} ${thing} ${toBorrower}`((kept, who) =>
    theirs('explicit', { party: who, kept, isLoan: true }),
  ),
  rule`${opening} i? let ${party} borrow|have|use`(
    (who, { next }) => is.my(next) && theirs('explicit', { party: who, isLoan: true }),
  ),
  // I borrowed Faisal's ladder, borrowed a ladder from Faisal, استعرت من فيصل السلم
  rule`${opening} ${loans.iBorrowed} ${maybe(ahead(owner))}`(
    (who, { next }) => !is.monaOrFromMe(next) && mine('explicit', { party: who, isLoan: true }),
  ),
  rule`${opening} ${loans.iBorrowed} from|من ${party}`((who) => mine('explicit', { party: who, isLoan: true })),
  rule`${opening} ${loans.iBorrowed} ${thing} from|off|من ${party}`((kept, who) =>
    mine('explicit', { party: who, kept, isLoan: true }),
  ),
  // Faisal lent me his ladder, سلفني فيصل السلم
  rule`${subject} ${loans.lentMe}`((who) => mine('explicit', { party: who, isLoan: true })),
  rule`${opening} ${loans.lentMe} ${party}`((who) => mine('explicit', { party: who, isLoan: true })),
);

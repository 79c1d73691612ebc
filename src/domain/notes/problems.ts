export type NoteProblem = 'tooDeep' | 'tooLarge' | 'encrypted' | 'damaged' | 'pdfMissing';

/** A refusal that has words of its own for the user. */
export class NoteError extends Error {
  constructor(
    readonly problem: NoteProblem,
    options?: ErrorOptions,
  ) {
    super(problem, options);
  }
}

/** A browser lets only one tab hold the database. */
export class OpenElsewhereError extends Error {}

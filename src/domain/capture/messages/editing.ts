const SAMPLE = 12;

/** Neither its start nor its end is left: the user began another text, rather than changing this one. */
export function isReplaced(before: string, after: string): boolean {
  const [old, next] = [before.trim(), after.trim()];
  const sample = Math.min(SAMPLE, old.length, next.length);
  return sample === 0 || !(next.includes(old.slice(0, sample)) || next.includes(old.slice(-sample)));
}

export const withAdded = (text: string, added: string): string =>
  text.trim() ? `${text.trimEnd()}${/\n/.test(text + added) ? '\n' : ' '}${added}` : added;

/** Brings the text up to date with what dictation has heard, and keeps whatever was typed meanwhile. */
export function withTranscript(text: string, heardBefore: string, heard: string): string {
  const at = heardBefore ? text.lastIndexOf(heardBefore) : -1;
  if (at >= 0) return text.slice(0, at) + heard + text.slice(at + heardBefore.length);
  // The user has corrected the words heard so far, so only the new ones are added.
  const added = heard.split(' ').slice(heardBefore ? heardBefore.split(' ').length : 0);
  return added.length ? `${text.trimEnd()} ${added.join(' ')}`.trimStart() : text;
}

import type { Note } from '../notes/records';
import { fingerprint } from './fileNames';

/** For each device, the fingerprint of its last drawing that a version of a note grew from. */
export type Drawings = Record<string, string>;

const isAmong = (drawings: Drawings, print: string): boolean => Object.values(drawings).includes(print);
const printOf = ({ strokesJson }: Note): string => fingerprint(JSON.stringify(strokesJson));

/** Strokes that no device is known to have drawn were drawn on this one. */
export function withOwnDrawing(known: Drawings, note: Note, deviceId: string): Drawings {
  const print = printOf(note);
  return isAmong(known, print) ? known : { ...known, [deviceId]: print };
}

/** Whether taking a later version would wipe out strokes of this device that the other one never saw. */
export function drewUnseen(known: Drawings, note: Note, deviceId: string, incoming: Drawings): boolean {
  const own = withOwnDrawing(known, note, deviceId)[deviceId];
  return own !== undefined && !isAmong(incoming, own) && !isAmong(incoming, printOf(note));
}

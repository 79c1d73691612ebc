import { z } from 'zod';
import { jsonIn } from '../web/json';

// One small file in which each device names what it wrote last, so that a sync need not list the folder. It is only a
// short cut: whatever it fails to say, the next full comparison finds.

export interface Posting {
  /** How many files the device has ever written. */
  count: number;
  /** The last few of them, the earliest first. */
  names: string[];
}

/** The latest to post comes first. */
export type Bulletin = ({ device: string } & Posting)[];

/** By device, the `count` up to which its files were taken in. */
export type ReadUpTo = Record<string, number>;

const MOST_CHARACTERS = 15_000;
const MOST_DEVICES = 30;

const schema = z.array(z.object({ device: z.string(), count: z.int().nonnegative(), names: z.array(z.string()) }));

/** Null for a file that is missing or damaged. */
export const readBulletin = (text: string | null): Bulletin | null => schema.safeParse(jsonIn(text)).data ?? null;

export const countsIn = (bulletin: Bulletin): ReadUpTo =>
  Object.fromEntries(bulletin.map(({ device, count }) => [device, count]));

/** Null when more was written than the bulletin still names. */
export function unreadNames(bulletin: Bulletin, readUpTo: ReadUpTo, deviceId: string): string[] | null {
  const unread = bulletin
    .filter(({ device }) => device !== deviceId)
    .map(({ device, count, names }) => ({ names, behind: count - (readUpTo[device] ?? 0) }))
    .filter(({ behind }) => behind > 0);
  if (unread.some(({ names, behind }) => behind > names.length)) return null;
  return unread.flatMap(({ names, behind }) => names.slice(-behind));
}

function lastThatFit(names: readonly string[], room: number): string[] {
  let [first, left] = [names.length, room];
  while (first > 0 && (left -= (names[first - 1]?.length ?? 0) + '"",'.length) >= 0) first--;
  return names.slice(first);
}

export const withNames = ({ count, names }: Posting, written: readonly string[]): Posting => ({
  count: count + written.length,
  names: lastThatFit([...names, ...written], MOST_CHARACTERS / 2),
});

/** Each device has half the room that those before it left. */
export function withPosting(bulletin: Bulletin, device: string, posting: Posting): Bulletin {
  let room = MOST_CHARACTERS;
  const all = [{ device, ...posting }, ...bulletin.filter((each) => each.device !== device)];
  return all.slice(0, MOST_DEVICES).map((each) => {
    const names = lastThatFit(each.names, room / 2);
    room -= JSON.stringify(names).length;
    return { ...each, names };
  });
}

import { groupBy } from '../../common/collections';
import type { Instant } from '../../time/days';
import type { Mark, ParsedPromise } from '../types';
import { entriesOf, type Entry } from './entries';
import { isAction } from './gist';
import { gistOfStretches } from './passages';
import { promiseOf, startOf, wordsOf } from './promises';
import type { Reader } from './reader';
import { isUser, partyNamed, saysMe } from './speakers';

export { createReader, type Reader } from './reader';

/** A promise in a text, or words between promises that the user may make one. */
export interface Row {
  /** Names it by its words, so it holds while other rows change. */
  key: string;
  /** Its share of the text, as typed. */
  typed: string;
  /** What was read. It stands at `start` in the text. */
  sentence: string;
  start: number;
  isPromise: boolean;
  /** The user joined another row to it. */
  joinedKeys: string[];
  /** Set for a message: whether the user wrote it, and who is at the other end. */
  message: { isMine: boolean; partner: ParsedPromise['person'] } | null;
  /** Its own stamp, or else when the text was written. */
  writtenAt: Instant;
  isStamped: boolean;
  promise: ParsedPromise;
  /** Reads it again, leaving those marks of its sentence in the title. */
  readWithout(declined: readonly Mark[]): ParsedPromise;
}

export interface TextReading {
  rows: Row[];
  /** The names in a chat of two or more, any of which may be the user's. Empty where the chat itself says "Me". */
  speakers: { name: string; isUser: boolean }[];
}

interface Options {
  /** It came from another app, so someone else may have written it. */
  isReceived?: boolean;
  /** The keys of rows that the user joined to the row above. */
  joined?: readonly string[];
}

/** The nearest other speaker before the entry, or else after it. */
function partnersOf(entries: readonly Entry[], reader: Reader): (string | undefined)[] {
  const isList = entries.some(({ line }) => line.kind === 'item');
  const others = entries.map(({ line: { voice } }) => {
    const isSpeech = voice.kind === 'message' || !isList;
    return isSpeech
      ? ([voice.sender, voice.addressee].find((name) => name && !isUser(name, reader)) ?? undefined)
      : undefined;
  });
  let last = others.find(Boolean);
  return others.map((name) => (last = name ?? last));
}

function speakersIn(entries: readonly Entry[], reader: Reader): TextReading['speakers'] {
  const spoken = entries.filter(
    ({ line, gist }) =>
      line.voice.kind === 'message' ||
      (line.voice.kind === 'label' && gist.kind !== 'command' && gist.kind !== 'thing'),
  );
  const names = [
    ...new Set(spoken.flatMap(({ line: { voice } }) => [voice.sender ?? [], voice.addressee ?? []].flat())),
  ];
  return names.length > 1 && !names.some(saysMe) ? names.map((name) => ({ name, isUser: isUser(name, reader) })) : [];
}

/** Reads every promise in a text: a sentence, a list, minutes, a chat or an e-mail. There is always a row. */
export function readRows(text: string, reader: Reader, { isReceived = false, joined = [] }: Options = {}): TextReading {
  const all = entriesOf(text, isReceived, reader);
  const answersTo = groupBy(all, ({ answers }) => answers);
  const seen = new Map<string, number>();
  const kept: { key: string; entry: Entry; joinedKeys: string[] }[] = [];
  for (const entry of answersTo.get(undefined) ?? []) {
    const typed = [entry, ...(answersTo.get(entry) ?? [])].map((part) => part.typed).join('\n');
    const repeat = seen.get(entry.typed) ?? 0;
    seen.set(entry.typed, repeat + 1);
    const key = `${repeat} ${entry.typed}`;
    const above = kept.at(-1);
    if (!above || !joined.includes(key)) {
      kept.push({ key, entry: { ...entry, typed }, joinedKeys: [] });
      continue;
    }
    const stretches = [...above.entry.stretches, ...entry.stretches];
    const leader = isAction(above.entry.gist) || !entry.isPromise ? above.entry : entry;
    const gist = { ...gistOfStretches(text, stretches, leader.line.voice, reader), kind: leader.gist.kind };
    const isPromise = above.entry.isPromise || entry.isPromise;
    above.entry = { ...leader, stretches, gist, isPromise, typed: `${above.entry.typed}\n${typed}` };
    above.joinedKeys.push(key);
  }

  const partners = partnersOf(
    kept.map(({ entry }) => entry),
    reader,
  );
  const rows = kept.map(({ key, entry, joinedKeys }, at): Row => {
    const { voice } = entry.line;
    const isMine = voice.sender !== null && isUser(voice.sender, reader);
    const otherEnd = isMine ? partners[at] : voice.sender;
    return {
      key,
      typed: entry.typed,
      sentence: wordsOf(text, entry),
      start: startOf(entry),
      isPromise: entry.isPromise,
      joinedKeys,
      message: voice.kind === 'own' ? null : { isMine, partner: otherEnd ? partyNamed(otherEnd, reader).person : null },
      writtenAt: voice.at ?? reader.situation.now,
      isStamped: voice.at !== undefined,
      promise: promiseOf(text, entry, partners[at], reader),
      readWithout: (declined) => promiseOf(text, entry, partners[at], reader, declined),
    };
  });
  return { rows, speakers: speakersIn(all, reader) };
}

/** The promises of a text. Where none stands out, the likeliest row is taken for one. */
export function promisesAmong(rows: readonly Row[]): Row[] {
  const promises = rows.filter(({ isPromise }) => isPromise);
  if (promises.length > 0) return promises;
  return [
    rows.find(({ promise }) => promise.day) ??
      rows.reduce((a, b) => (b.promise.title.length > a.promise.title.length ? b : a)),
  ];
}

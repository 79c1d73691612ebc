import { isAction } from './gist';
import { readHeading, type HeadingWords, type Topic } from './headings';
import { sentenceOf } from './lines';
import type { Passage } from './passages';
import type { Reader } from './reader';

export interface Verdict {
  isPromise: boolean;
  /** What the heading above it says of it. */
  topic?: Topic;
  /** A heading such as "Tomorrow:". */
  datedBy?: Passage;
}

interface Page {
  /** It records a meeting, so most of its lines are no task. */
  isMinutes: boolean;
  hasPledge: boolean;
  /** Short lines with neither bullets nor doers, as another app exports its tasks. */
  isBareList: boolean;
}

function isHeading({ gist, line, isWhole }: Passage, words: HeadingWords, next: Passage | undefined): boolean {
  if (!isWhole || !next || line.kind === 'frame' || line.voice.kind === 'message') return false;
  if (words.isMarked || (words.isNamed && line.kind === 'prose'))
    return gist.kind !== 'pledge' || !gist.things.length || !!words.topic;
  const mayHead =
    line.kind === 'prose' && gist.kind !== 'pledge' && (gist.kind !== 'command' || gist.first.kind === 'arabic');
  return mayHead && (next.line.kind === 'item' || gist.kind === 'detail');
}

/** "Marketing sync, 11 Jan" names the page. "Meeting with Sam tomorrow" is one of its tasks. */
const isTitle = ({ gist, line }: Passage, { namesMeeting }: HeadingWords, reader: Reader): boolean =>
  line.kind === 'prose' &&
  gist.kind !== 'pledge' &&
  namesMeeting &&
  (!gist.day || gist.day <= reader.situation.today || gist.first.next.kind === 'edge');

function isPromise({ gist, line, isWhole }: Passage, topic: Topic | undefined, page: Page, reader: Reader): boolean {
  const isItem = line.kind === 'item';
  if (line.kind === 'frame') return false;
  if (topic === 'remarks' && isItem) return isAction(gist) && (!!gist.day || (gist.kind === 'pledge' && !!gist.person));
  if (isAction(gist)) return true;
  if (!isWhole || line.voice.kind === 'message' || gist.kind === 'chatter' || gist.kind === 'detail') return false;
  const isListed = topic === 'tasks' || topic === 'waiting';
  if (gist.kind === 'remark') return isItem && (isListed || !(page.isMinutes || page.hasPledge));
  if (isListed && (isItem || !page.isMinutes)) return true;
  if (gist.day)
    return (
      !(page.isMinutes || page.hasPledge) ||
      isItem ||
      line.voice.kind === 'label' ||
      (!page.isMinutes && gist.day > reader.situation.today)
    );
  return !page.isMinutes && (isItem || (line.voice.kind === 'own' && page.isBareList));
}

/** Says which passages are promises. Headings, attendance and remarks are none. */
export function judgePassages(text: string, passages: readonly Passage[], reader: Reader): Verdict[] {
  const lines = passages.map((passage) => ({
    passage,
    words: readHeading(sentenceOf(text, passage.stretches), reader),
  }));
  const hasPledge = passages.some(({ gist }) => gist.kind === 'pledge');
  const [first] = lines;
  const hasAttendance = lines.some(({ words }) => words.listsAttendance);
  // A few words above what people will do name the occasion: "Supplier call".
  const headsPledges =
    hasPledge &&
    first?.passage.gist.kind === 'thing' &&
    !first.passage.gist.day &&
    first.passage.line.kind === 'prose' &&
    !first.words.topic;
  const headsAttendance = hasAttendance && first?.passage.gist.kind !== 'pledge';
  const hasTitle =
    !!first &&
    lines.length > 1 &&
    first.passage.isWhole &&
    (headsPledges || headsAttendance || isTitle(first.passage, first.words, reader));
  const page = {
    isMinutes: hasTitle || hasAttendance,
    hasPledge,
    isBareList: !hasPledge && passages.length > 2 && passages.every(({ isWhole }) => isWhole),
  };
  let section: Omit<Verdict, 'isPromise'> = {};
  return lines.map(({ passage, words }, at) => {
    const { gist } = passage;
    if (isHeading(passage, words, passages[at + 1])) {
      const topic = words.isMarked || words.isNamed ? words.topic : undefined;
      section = {
        topic,
        datedBy: gist.saysDay && (gist.kind === 'detail' || topic === 'tasks') && !page.isMinutes ? passage : undefined,
      };
      return { isPromise: false };
    }
    const isFrame = (at === 0 && hasTitle) || ((words.isField || words.listsAttendance) && gist.kind !== 'pledge');
    return { ...section, isPromise: !isFrame && isPromise(passage, section.topic, page, reader) };
  });
}

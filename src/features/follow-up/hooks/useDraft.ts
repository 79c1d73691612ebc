import { useState } from 'react';
import { useWords } from '@/components/core/Appearance';
import type { Chronicle } from '@/domain/followUp/chronicle';
import type { Message } from '@/domain/followUp/messageLinks';
import type { Channel, DraftTone, Language, Person } from '@/domain/records/types';
import { attemptUndoably } from '@/hooks/useAttempt';
import { useKeptDraft } from '@/hooks/useKeptDraft';
import { draftMessage } from '@/i18n/wording/drafts';
import { core } from '@/services/core/live';
import { recordFollowUp } from '@/services/followUp/recording';

/** All that picks a draft's words. */
export interface Version {
  tone: DraftTone;
  language: Language;
  itemIds: readonly string[];
}

interface Edit extends Version {
  body: string;
}

export interface Draft extends Version {
  message: Message;
  edited: boolean;
  /** Some edit has not left the app, so closing would lose it. */
  unsent: boolean;
  /** The unsent edits that are not on show. */
  otherEdits: Version[];
  choose(change: Partial<Version>): void;
  /** Null goes back to the app's own words. */
  edit(body: string | null): void;
  /** Edits any version, provided that it still reads `from`. Gives whether it did. */
  replace(version: Version, from: string, to: string): boolean;
  markSent(channel: Channel): void;
}

const keyOf = ({ tone, language, itemIds }: Version): string => [tone, language, ...[...itemIds].sort()].join();
const besides = (version: Version, edits: Edit[]): Edit[] => edits.filter((edit) => keyOf(edit) !== keyOf(version));

/** Each version keeps its own edit, so that trying or sending another loses nothing. `path` reopens the screen. */
export function useDraft(path: string, chronicles: Chronicle[], reader: Person | undefined, usual: Version): Draft {
  const words = useWords();
  // Fixed, so that the draft does not come to cite the follow-up that it is itself.
  const [now] = useState(core.now);
  const [unsent, setUnsent] = useKeptDraft<Edit[]>(path, []);
  const [sent, setSent] = useState<Edit[]>([]);
  const [version, setVersion] = useState<Version>(unsent[0] ?? usual);
  const { tone, language } = version;

  const tickedIn = ({ itemIds }: Version): Chronicle[] => chronicles.filter(({ item }) => itemIds.includes(item.id));
  const templateOf = (some: Version): Message =>
    tickedIn(some).length
      ? draftMessage({ words: words.in(some.language), tone: some.tone, reader }, tickedIn(some), now)
      : { subject: '', body: '' };
  const editOf = (some: Version): string | undefined =>
    [...unsent, ...sent].find((edit) => keyOf(edit) === keyOf(some))?.body;

  function write(some: Version, text: string | null): void {
    const made = text === null || text === templateOf(some).body ? [] : [{ ...some, body: text }];
    setSent((edits) => besides(some, edits));
    setUnsent((edits) => [...made, ...besides(some, edits)]);
  }

  const others = (edits: Edit[]): Edit[] => besides(version, edits);
  const template = templateOf(version);
  const body = editOf(version) ?? template.body;
  const edited = body !== template.body;

  return {
    ...version,
    message: { ...template, body },
    edited,
    unsent: unsent.some((edit) => edit.body.trim()),
    otherEdits: others(unsent),
    choose: (change) => setVersion((current) => ({ ...current, ...change })),
    edit: (text) => write(version, text),
    replace(some, from, to) {
      const isUntouched = (editOf(some) ?? templateOf(some).body) === from;
      if (isUntouched) write(some, to);
      return isUntouched;
    },
    markSent(channel) {
      if (edited) setSent((edits) => [{ ...version, body }, ...others(edits)]);
      setUnsent(others);
      const notice = words.t(channel === 'copy' ? 'followUp.copied' : 'followUp.noted');
      void attemptUndoably(
        () =>
          recordFollowUp(
            core,
            tickedIn(version).map(({ item }) => item.id),
            { tone, language, channel },
          ),
        notice,
      );
    },
  };
}

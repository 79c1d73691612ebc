import { useState } from 'react';
import type { Choices, RowChoice } from '@/domain/capture/messages/choices';
import { isReplaced } from '@/domain/capture/messages/editing';
import type { Source } from '@/domain/records/types';
import type { Instant } from '@/domain/time/days';
import { useKeptDraft } from '@/hooks/useKeptDraft';
import type { PreviewRow } from '@/services/capture/preview';
import { core } from '@/services/core/live';

export interface CaptureStart {
  /** The link that opens this form again. */
  path: string;
  text?: string;
  source?: Source;
  writtenAt?: Instant;
  pendingId?: string;
  personId?: string;
}

interface Typed {
  text: string;
  source: Source;
  /** Null until the user types. */
  writtenAt: Instant | null;
  joined: readonly string[];
  choices: Choices;
}

export interface CaptureActions {
  setText(change: (text: string) => string, source?: Source): void;
  choose(row: PreviewRow, change: (choice: RowChoice) => RowChoice): void;
  join(key: string): void;
  split(row: PreviewRow): void;
  readAsOfNow(): void;
  /** Empties the form for another promise. */
  clear(): void;
}

export interface CaptureText extends Typed {
  writtenAt: Instant;
  isChanged: boolean;
  actions: CaptureActions;
  forget(): void;
}

const NOTHING: Typed = { text: '', source: 'typed', writtenAt: null, joined: [], choices: {} };

// Apart from the hook, which the compiler would leave unmemoised for this pattern.
function withChoice(
  choices: Choices,
  { choiceKey, id, row }: PreviewRow,
  next: (choice: RowChoice) => RowChoice,
): Choices {
  const { [choiceKey]: choice = {}, ...others } = choices;
  return { ...others, [id]: { ...next(choice), about: row.promise.title } };
}

/** All that the user has typed and chosen. It survives a restart, and keeps the moment at which it was begun. */
export function useCaptureText({ path, text = '', source = 'typed', writtenAt }: CaptureStart): CaptureText {
  const [openedAt] = useState(core.now);
  const blank = { ...NOTHING, text, source, writtenAt: writtenAt ?? null };
  const [typed, set, forget] = useKeptDraft<Typed>(path, blank);
  const change = (changes: (latest: Typed) => Partial<Typed>): void =>
    set((latest) => ({ ...latest, ...changes(latest) }));

  const actions: CaptureActions = {
    setText: (next, from) =>
      change((latest) => {
        const edited = next(latest.text);
        if (!isReplaced(latest.text, edited))
          return { text: edited, source: from ?? latest.source, writtenAt: latest.writtenAt ?? openedAt };
        return { text: edited, source: from ?? 'typed', writtenAt: edited ? core.now() : null, joined: [] };
      }),
    choose: (row, next) => change(({ choices }) => ({ choices: withChoice(choices, row, next) })),
    join: (key) => change(({ joined }) => ({ joined: [...joined, key] })),
    split: ({ row }) => change(({ joined }) => ({ joined: joined.filter((key) => !row.joinedKeys.includes(key)) })),
    readAsOfNow: () => change(() => ({ writtenAt: core.now() })),
    clear: () => set(NOTHING),
  };
  const isChanged = (typed.text !== text && typed.text.trim() !== '') || Object.keys(typed.choices).length > 0;
  return { ...typed, writtenAt: typed.writtenAt ?? openedAt, isChanged, actions, forget };
}

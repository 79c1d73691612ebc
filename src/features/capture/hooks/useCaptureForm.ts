import { useState } from 'react';
import { useWords } from '@/components/core/Appearance';
import { makeDue } from '@/domain/time/due';
import { faultIn, type ItemDraft, type PersonChoice } from '@/domain/ledger/itemDraft';
import { LIMITS } from '@/domain/records/limits';
import type { Source } from '@/domain/records/types';
import { useAttempt } from '@/hooks/useAttempt';
import { draftFaultText } from '@/i18n/wording/item';
import { tooLongText } from '@/i18n/wording/incomingText';
import { core } from '@/services/core/live';
import { captureItem } from '@/services/items/saving';
import { useReading } from './useReading';

export interface CaptureStart {
  text?: string;
  edits?: Partial<ItemDraft>;
  source?: Source;
  pendingId?: string;
}

export interface CaptureForm {
  text: string;
  /** The fields that the user changed by hand. */
  edits: Partial<ItemDraft>;
  setText: (text: string, source?: Source) => void;
  fields: {
    draft: ItemDraft;
    onEdit: (edits: Partial<ItemDraft>) => void;
    directionGuessed: boolean;
    personChoices: PersonChoice[];
  };
  error: string | null;
  busy: boolean;
  saved: boolean;
  unsaved: boolean;
  save: () => Promise<void>;
}

export function useCaptureForm(start: CaptureStart): CaptureForm {
  const words = useWords();
  const [{ text, source }, setInput] = useState({ text: start.text ?? '', source: start.source ?? 'typed' });
  // Laid over each new reading, so that a field the user edited is never overwritten.
  const [edits, setEdits] = useState(start.edits ?? {});
  const [stage, setStage] = useState<'typing' | 'refused' | 'saved'>('typing');
  const { busy, run } = useAttempt();
  const tooLong = text.length > LIMITS.capturedTextLength;
  const { title, person, direction, day, time, urgency, note, ...reading } = useReading(tooLong ? '' : text);
  const draft = {
    title,
    person,
    direction,
    dueAt: day && makeDue(day, time),
    urgency,
    note,
    repeat: reading.repeat,
    remindAt: reading.remindAt,
    saidInHijri: reading.saidInHijri,
    ...edits,
  };
  const fault = faultIn(draft);

  return {
    text,
    edits,
    setText: (next, from = source) => setInput({ text: next, source: from }),
    fields: {
      draft,
      onEdit: (changed) => setEdits({ ...edits, ...changed }),
      directionGuessed: reading.directionGuessed && text.trim() !== '' && !edits.direction,
      personChoices: edits.person === undefined ? reading.personChoices : [],
    },
    error: tooLong ? tooLongText(words) : stage === 'refused' && fault ? draftFaultText(words, fault) : null,
    busy,
    saved: stage === 'saved',
    unsaved: stage !== 'saved' && (text !== (start.text ?? '') || Object.keys(edits).length > 0),
    async save() {
      if (stage === 'saved') return;
      if (fault || tooLong) setStage('refused');
      else if (await run(() => captureItem(core, draft, source, start.pendingId))) setStage('saved');
    },
  };
}

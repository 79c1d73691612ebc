import { useRef, useState } from 'react';
import { useWords } from '@/components/core/Appearance';
import { faultIn } from '@/domain/ledger/itemDraft';
import { LIMITS } from '@/domain/records/limits';
import type { Instant } from '@/domain/time/days';
import { useAttempt } from '@/hooks/useAttempt';
import { draftFaultText } from '@/i18n/wording/item';
import { tooLongText } from '@/i18n/wording/incomingText';
import { confirmCapture } from '@/services/capture/confirm';
import type { Preview, PreviewRow } from '@/services/capture/preview';
import { core } from '@/services/core/live';
import type { Undo } from '@/services/core/types';
import { useCaptureText, type CaptureActions, type CaptureStart } from './useCaptureText';
import { usePreview } from './usePreview';

export interface Saved {
  rows: PreviewRow[];
  undo: Undo | null;
  /** The form stays open, empty. */
  addsAnother: boolean;
}

export interface CaptureForm {
  text: string;
  writtenAt: Instant;
  /** It came from outside, and waited. */
  hasWaited: boolean;
  preview: Preview;
  /** Set unless the text holds several promises. */
  single: PreviewRow | undefined;
  /** The row for which the last save was refused. */
  faulty: PreviewRow | undefined;
  actions: CaptureActions;
  error: string | null;
  busy: boolean;
  unsaved: boolean;
  saved: Saved | null;
  save(how?: { addsAnother?: boolean; asNew?: boolean }): Promise<void>;
  forget(): void;
}

export function useCaptureForm(start: CaptureStart): CaptureForm {
  const words = useWords();
  const typed = useCaptureText(start);
  const { text, writtenAt, actions, forget } = typed;
  const [isRefused, setRefused] = useState(false);
  const [frozen, setFrozen] = useState<Pick<CaptureForm, 'text' | 'preview'> | null>(null);
  const [saved, setSaved] = useState<Saved | null>(null);
  const isClosing = useRef(false);
  const { busy, run } = useAttempt();
  const tooLong = text.length > LIMITS.capturedTextLength;
  const current = usePreview({ ...typed, text: tooLong || frozen ? '' : text, personId: start.personId });
  // While it is being saved, the text would be read again, and as news of itself.
  const { preview, text: shownText } = frozen ?? { preview: current, text };
  const ticked = preview.rows.filter((row) => row.ticked);
  const faulty = isRefused ? ticked.find(({ draft }) => faultIn(draft)) : undefined;
  const fault = faulty && faultIn(faulty.draft);
  const isSeveral = preview.rows.filter(({ isListed }) => isListed).length > 1 || ticked.length !== 1;

  const save: CaptureForm['save'] = async ({ addsAnother = false, asNew = false } = {}) => {
    if (isClosing.current) return;
    if (tooLong || !ticked.length || ticked.some(({ draft }) => faultIn(draft))) return setRefused(true);
    const rows = asNew ? preview.rows.map((row) => ({ ...row, isNews: false })) : preview.rows;
    await run(async () => {
      setFrozen({ text, preview });
      const { undo } = await confirmCapture(core, { ...preview, rows }, saved ? undefined : start.pendingId).catch(
        (error: unknown) => {
          setFrozen(null);
          throw error;
        },
      );
      isClosing.current = !addsAnother;
      setRefused(false);
      setSaved({ rows: rows.filter((row) => row.ticked), undo, addsAnother });
      if (!addsAnother) return forget();
      actions.clear();
      setFrozen(null);
    });
  };

  const refusal = fault
    ? draftFaultText(words, fault)
    : isRefused && !ticked.length
      ? words.t('capture.noneTicked')
      : null;
  return {
    text: shownText,
    writtenAt,
    hasWaited: start.writtenAt === writtenAt,
    preview,
    single: isSeveral ? undefined : ticked[0],
    faulty,
    actions,
    error: tooLong ? tooLongText(words) : refusal,
    busy,
    unsaved: !frozen && typed.isChanged,
    saved,
    save,
    forget,
  };
}

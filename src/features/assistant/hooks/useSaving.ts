import { useNavigation } from '@react-navigation/native';
import { useEffect, useMemo, useRef, useState } from 'react';
import { useWords } from '@/components/core/Appearance';
import { faultIn } from '@/domain/ledger/itemDraft';
import { editsOf } from '@/domain/records/kinds';
import { attemptUndoably } from '@/hooks/useAttempt';
import { useCore } from '@/hooks/useCore';
import { previewSaid, type Said } from '@/services/assistant/conversation';
import { confirmCapture } from '@/services/capture/confirm';
import type { PreviewRow } from '@/services/capture/preview';
import { core } from '@/services/core/live';
import type { News } from '@/services/core/types';

interface Saving {
  rows: PreviewRow[];
  /** What was `reviewed` was saved in Capture, perhaps with changes. */
  stage: 'offered' | 'saved' | 'reviewed';
  /** Capture has a question to ask first, such as which Sam. */
  needsReview: boolean;
  save: () => void;
  review: () => void;
}

const savesText = (news: News): boolean =>
  news.type === 'records' &&
  news.origin === 'app' &&
  editsOf('item', news.edits).some(({ before, after }) => !!after?.typedText && before?.typedText !== after.typedText);

/** Saves what was said to the assistant, in one tap or through Capture. */
export function useSaving(said: Said): Saving {
  const { t } = useWords();
  const navigation = useNavigation();
  const [stage, setStage] = useState<Saving['stage']>('offered');
  const [savedRows, setSavedRows] = useState<PreviewRow[] | null>(null);
  const inReview = useRef(false);
  const isSaving = useRef(false);
  // An earlier statement may since have added this one's person, or the promise that it is news of.
  const open = useCore((state) => state.open);
  const people = useCore((state) => state.people);
  const preview = useMemo(() => previewSaid({ ...core.state.getState(), open, people }, said), [open, people, said]);
  const rows = preview.rows.filter(({ ticked }) => ticked);

  useEffect(() => core.listen((news) => inReview.current && savesText(news) && setStage('reviewed')), []);
  useEffect(() => navigation.addListener('focus', () => (inReview.current = false)), [navigation]);

  async function save(): Promise<void> {
    if (isSaving.current) return;
    isSaving.current = true;
    await attemptUndoably(
      async () => {
        const { undo } = await confirmCapture(core, preview, said.id);
        setSavedRows(rows);
        setStage('saved');
        return undo && (() => undo().then(() => setStage('offered')));
      },
      t('capture.saved', { count: rows.length }),
    );
    isSaving.current = false;
  }

  return {
    rows: (stage === 'saved' && savedRows) || rows,
    stage,
    needsReview: !rows.length || rows.some(({ draft, reading }) => faultIn(draft) || reading.personChoices.length > 0),
    save: () => void save(),
    review() {
      inReview.current = true;
      navigation.navigate(
        'Capture',
        said.meaning.kind === 'capture' ? { pendingId: said.id } : { text: said.text, source: 'assistant' },
      );
    },
  };
}

import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useWords } from '@/components/core/Appearance';
import { showNotice } from '@/components/feedback/notices';
import { faultIn, type DraftFault, type ItemDraft } from '@/domain/ledger/itemDraft';
import type { Item } from '@/domain/records/types';
import { useAttempt } from '@/hooks/useAttempt';
import { useCore } from '@/hooks/useCore';
import { storedIsCurrent } from '@/hooks/useStored';
import { core } from '@/services/core/live';
import { editItem } from '@/services/items/editing';
import { useItemActions } from './useItemActions';

/** Done takes the place of Save and of Reopen, so it waits out the second half of a double tap. */
const DOUBLE_TAP_MS = 500;

export interface ItemEditorModel {
  draft: ItemDraft;
  unsaved: boolean;
  fault: DraftFault | null;
  saving: boolean;
  /** False while there are edits to save, and for a moment after each action. */
  canAct: boolean;
  edit(changed: Partial<ItemDraft>): void;
  save(): Promise<void>;
  reopen(): Promise<void>;
  /** Leaves the screen once it has worked. */
  close(how: 'finish' | 'cancel' | 'remove'): Promise<void>;
}

const differing = (edits: Partial<ItemDraft>, stored: ItemDraft): Partial<ItemDraft> =>
  Object.fromEntries(Object.entries(edits).filter(([field, value]) => value !== stored[field as keyof ItemDraft]));

export function useItemEditor(item: Item): ItemEditorModel {
  const { t } = useWords();
  const navigation = useNavigation();
  const actions = useItemActions();
  const { busy, run } = useAttempt();
  const person = useCore(({ people }) => people.get(item.personId ?? '') ?? null);
  const [edits, setEdits] = useState<Partial<ItemDraft>>({});
  const [stage, setStage] = useState<'ready' | 'acting' | 'resting'>('ready');
  const stored: ItemDraft = { ...item, person, repeat: item.turn?.repeat ?? null };
  const unsaved = Object.keys(edits).length > 0;

  useEffect(() => {
    if (stage !== 'resting') return;
    const timer = setTimeout(() => setStage('ready'), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [stage]);

  async function act(action: () => Promise<boolean>): Promise<boolean> {
    setStage('acting');
    const worked = await action();
    setStage(worked ? 'resting' : 'ready');
    return worked;
  }

  return {
    draft: { ...stored, ...edits },
    unsaved,
    fault: faultIn(edits),
    saving: busy,
    canAct: !unsaved && stage === 'ready',
    edit: (changed) => setEdits(differing({ ...edits, ...changed }, stored)),
    async save() {
      if (!(await act(() => run(() => editItem(core, item.id, edits).then(storedIsCurrent))))) return;
      // What was typed while it was being saved stays.
      setEdits((latest) => (latest === edits ? {} : latest));
      showNotice({ message: t('item.detail.saved') });
    },
    reopen: async () => void (await act(() => actions.reopen([item.id]))),
    async close(how) {
      if (await act(() => actions[how]([item.id]))) navigation.goBack();
    },
  };
}

import { useNavigation } from '@react-navigation/native';
import { useWords } from '@/components/core/Appearance';
import { showNotice } from '@/components/feedback/notices';
import { faultIn, type DraftFault, type ItemDraft } from '@/domain/ledger/itemDraft';
import type { Item } from '@/domain/records/types';
import { isSameRepeat } from '@/domain/repeats/comparing';
import type { Scope } from '@/domain/repeats/types';
import { itemPath } from '@/domain/web/appLinks';
import { useAttempt } from '@/hooks/useAttempt';
import { useCore } from '@/hooks/useCore';
import { useKeptDraft } from '@/hooks/useKeptDraft';
import { storedIsCurrent } from '@/hooks/useStored';
import { core } from '@/services/core/live';
import { editItem } from '@/services/items/editing';
import { itemActions } from '../itemActions';

type Edits = Partial<ItemDraft>;

const NO_EDITS: Edits = {};
const OF_THE_SERIES = ['title', 'person', 'direction', 'urgency', 'dueAt', 'remindAt'] as const;

export interface ItemEditorModel {
  draft: ItemDraft;
  unsaved: boolean;
  fault: DraftFault | null;
  saving: boolean;
  /** The edits could be meant for this turn or for the rest too. A new repeat is always for the rest. */
  needsScope: boolean;
  edit(changed: Edits): void;
  save(scope?: Scope): Promise<void>;
  reopen(): Promise<unknown>;
  /** Leaves the screen once it has worked. */
  close(how: 'finish' | 'skip' | 'cancel' | 'remove', scope?: Scope): Promise<void>;
}

function isUnchanged(field: keyof ItemDraft, edits: Edits, stored: ItemDraft): boolean {
  if (field === 'repeat' && edits.repeat && stored.repeat) return isSameRepeat(edits.repeat, stored.repeat);
  if (field === 'person' && edits.person && stored.person) return edits.person.id === stored.person.id;
  return edits[field] === stored[field];
}

const differing = (edits: Edits, stored: ItemDraft): Edits =>
  Object.fromEntries(Object.entries(edits).filter(([field]) => !isUnchanged(field as keyof ItemDraft, edits, stored)));

export function useItemEditor(item: Item): ItemEditorModel {
  const { t } = useWords();
  const navigation = useNavigation();
  const { busy, run } = useAttempt();
  const person = useCore(({ people }) => people.get(item.personId ?? '') ?? null);
  const [edits, setEdits] = useKeptDraft(itemPath(item.id), NO_EDITS);
  const stored: ItemDraft = { ...item, person, repeat: item.turn?.repeat ?? null };
  const isOpenTurn = item.status === 'open' && item.turn !== null;

  return {
    draft: { ...stored, ...edits },
    unsaved: Object.keys(edits).length > 0,
    fault: faultIn(edits),
    saving: busy,
    needsScope: isOpenTurn && edits.repeat === undefined && OF_THE_SERIES.some((field) => field in edits),
    edit: (changed) => setEdits((latest) => differing({ ...latest, ...changed }, stored)),
    async save(scope) {
      if (!(await run(() => editItem(core, item.id, edits, scope).then(storedIsCurrent)))) return;
      // What was typed while it was being saved stays.
      setEdits((latest) => (latest === edits ? NO_EDITS : latest));
      showNotice({ message: t('item.detail.saved') });
    },
    reopen: () => itemActions.reopen([item.id]),
    async close(how, scope) {
      // Through `run`, so that a second press cannot go back twice.
      await run(async () => (await itemActions[how]([item.id], scope)) && navigation.goBack());
    },
  };
}

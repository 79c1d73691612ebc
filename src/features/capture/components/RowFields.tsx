import type { ReactElement } from 'react';
import type { ItemDraft } from '@/domain/ledger/itemDraft';
import { DraftFields } from '@/features/item';
import type { PreviewRow } from '@/services/capture/preview';
import type { CaptureActions } from '../hooks/useCaptureText';
import { DuePrompt } from './DuePrompt';
import { MarkChips } from './MarkChips';
import { PersonPrompt } from './PersonPrompt';

/** Every field of one promise, with what the reading was unsure of. */
export function RowFields({ row, actions }: { row: PreviewRow; actions: CaptureActions }): ReactElement {
  const edit = (changed: Partial<ItemDraft>): void =>
    actions.choose(row, (choice) => ({ ...choice, edits: { ...choice.edits, ...changed } }));
  return (
    <>
      <DraftFields
        draft={row.draft}
        onEdit={edit}
        directionGuessed={row.isGuessed}
        underPerson={<PersonPrompt row={row} onPick={(person) => edit({ person })} />}
        underDue={<DuePrompt row={row} onPick={(dueAt) => edit({ dueAt })} />}
      />
      <MarkChips row={row} actions={actions} />
    </>
  );
}

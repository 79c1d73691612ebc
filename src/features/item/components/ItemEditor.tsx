import Check from 'lucide-react-native/icons/check';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useWords } from '@/components/core/Appearance';
import { Button } from '@/components/core/Button';
import { DiscardGuard } from '@/components/forms/DiscardGuard';
import { FieldError } from '@/components/forms/Field';
import { RoundButton } from '@/components/core/RoundButton';
import { Screen } from '@/components/layout/Screen';
import type { Item } from '@/domain/records/types';
import { ItemNudges } from '@/features/nudges';
import { draftFaultText } from '@/i18n/wording/item';
import { useItemEditor, type ItemEditorModel } from '../hooks/useItemEditor';
import { CompletionRow } from './CompletionRow';
import { DraftFields } from './DraftFields';
import { OpenItemActions } from './OpenItemActions';
import { Postponements } from './Postponements';
import { TitleCard } from './TitleCard';

function MainAction({ editor, isOpen }: { editor: ItemEditorModel; isOpen: boolean }): ReactElement {
  const words = useWords();
  const { t } = words;
  const { unsaved, fault, saving, canAct } = editor;
  if (unsaved) {
    return (
      <>
        {fault && <FieldError>{draftFaultText(words, fault)}</FieldError>}
        <Button label={t('common.save')} busy={saving} disabled={fault !== null} onPress={editor.save} />
      </>
    );
  }
  return isOpen ? (
    <Button label={t('item.done')} glyph={Check} disabled={!canAct} onPress={() => editor.close('finish')} />
  ) : (
    <Button label={t('item.reopen')} look="soft" glyph={RotateCcw} disabled={!canAct} onPress={editor.reopen} />
  );
}

export function ItemEditor({ item }: { item: Item }): ReactElement {
  const { t } = useWords();
  const editor = useItemEditor(item);
  const { draft, edit, canAct, close } = editor;
  const isOpen = item.status === 'open';
  return (
    <Screen
      title={t('item.detail.title')}
      footer={<MainAction editor={editor} isOpen={isOpen} />}
      actions={
        <RoundButton label={t('common.delete')} glyph={Trash} disabled={!canAct} onPress={() => close('remove')} />
      }
    >
      <TitleCard item={item} draft={draft} onEdit={edit} />
      {isOpen && <OpenItemActions item={item} disabled={!canAct} onCancel={() => close('cancel')} />}
      {item.completedAt !== null && <CompletionRow itemId={item.id} completedAt={item.completedAt} />}
      <DraftFields draft={draft} onEdit={edit} stored={item} />
      {isOpen && <ItemNudges itemId={item.id} />}
      <Postponements itemId={item.id} />
      <DiscardGuard unsaved={editor.unsaved} />
    </Screen>
  );
}

import Check from 'lucide-react-native/icons/check';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useWords } from '@/components/core/Appearance';
import { Button } from '@/components/core/Button';
import { DiscardGuard } from '@/components/forms/DiscardGuard';
import { FieldError } from '@/components/forms/Field';
import { RoundButton } from '@/components/core/RoundButton';
import { AfterPaint } from '@/components/layout/AfterPaint';
import { Screen } from '@/components/layout/Screen';
import type { Item } from '@/domain/records/types';
import { ItemNudges } from '@/features/nudges';
import { draftFaultText } from '@/i18n/wording/item';
import { useItemEditor, type ItemEditorModel } from '../hooks/useItemEditor';
import { ChaseCard } from './chase/ChaseCard';
import { Timeline } from './chase/Timeline';
import { CompletionRow } from './CompletionRow';
import { DraftFields } from './DraftFields';
import { OpenItemActions } from './OpenItemActions';
import { ScopeSheet } from './repeat/ScopeSheet';
import { TitleCard } from './TitleCard';

function MainAction({
  editor,
  isOpen,
  onSave,
}: {
  editor: ItemEditorModel;
  isOpen: boolean;
  onSave: () => void;
}): ReactElement {
  const words = useWords();
  const { t } = words;
  const { unsaved, fault, saving } = editor;
  if (unsaved) {
    return (
      <>
        {fault && <FieldError>{draftFaultText(words, fault)}</FieldError>}
        <Button label={t('common.save')} busy={saving} disabled={fault !== null} onPress={onSave} />
      </>
    );
  }
  return isOpen ? (
    <Button label={t('item.done')} glyph={Check} onPress={() => editor.close('finish')} />
  ) : (
    <Button label={t('item.reopen')} look="soft" glyph={RotateCcw} onPress={editor.reopen} />
  );
}

export function ItemEditor({ item }: { item: Item }): ReactElement {
  const { t } = useWords();
  const editor = useItemEditor(item);
  const { draft, edit, unsaved, save, close } = editor;
  const [asking, setAsking] = useState<'edit' | 'remove' | null>(null);
  const isOpen = item.status === 'open';
  return (
    <Screen
      title={t('item.detail.title')}
      footer={
        <MainAction editor={editor} isOpen={isOpen} onSave={() => (editor.needsScope ? setAsking('edit') : save())} />
      }
      actions={
        <RoundButton
          label={t('common.delete')}
          glyph={Trash}
          disabled={unsaved}
          onPress={() => (isOpen && item.turn ? setAsking('remove') : close('remove'))}
        />
      }
    >
      <TitleCard item={item} draft={draft} onEdit={edit} />
      <ChaseCard item={item} />
      {isOpen && <OpenItemActions item={item} disabled={unsaved} onClose={close} />}
      {item.completedAt !== null && <CompletionRow item={item} completedAt={item.completedAt} />}
      <DraftFields draft={draft} onEdit={edit} stored={item} />
      <AfterPaint>
        {isOpen && <ItemNudges itemId={item.id} />}
        <Timeline itemId={item.id} />
      </AfterPaint>
      {asking && (
        <ScopeSheet
          action={asking}
          onChoose={(scope) => (asking === 'edit' ? save(scope) : close('remove', scope))}
          onClose={() => setAsking(null)}
        />
      )}
      <DiscardGuard unsaved={unsaved} />
    </Screen>
  );
}

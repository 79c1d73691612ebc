import FolderInput from 'lucide-react-native/icons/folder-input';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { useWords } from '@/components/core/Appearance';
import { Button } from '@/components/core/Button';
import { Waiting } from '@/components/feedback/Placeholders';
import { Row } from '@/components/lists/Row';
import { RowGroup } from '@/components/lists/RowGroup';
import { Sheet } from '@/components/layout/Sheet';
import { Text } from '@/components/core/Text';
import { branchesFrom } from '@/domain/notes/tree';
import { usePro } from '@/features/pro';
import { core } from '@/services/core/live';
import { deleteFolder, deleteNote, moveFolder, moveNote, renameFolder, renameNote } from '@/services/notes/filing';
import { useNoteTask } from '../hooks/useNoteTask';
import { NameForm } from './NameForm';
import { Places, type FiledEntry } from './Places';

const CHANGES = {
  folder: { rename: renameFolder, move: moveFolder, remove: deleteFolder },
  note: { rename: renameNote, move: moveNote, remove: deleteNote },
};

type Step = 'menu' | 'rename' | 'move' | 'delete';

/** All steps share one sheet, because iOS cannot show a second while the first is closing. */
export function EntrySheet({ onClose, ...props }: FiledEntry & { onClose: () => void }): ReactElement {
  const { entry } = props;
  const { t, quote } = useWords();
  const { requirePro } = usePro();
  const { busy, run, share } = useNoteTask();
  const [step, setStep] = useState<Step>('menu');
  const [name, setName] = useState(entry.name);
  const { rename, move, remove } = CHANGES[entry.kind];

  const edit = (next: Step): void => (requirePro() ? setStep(next) : onClose());
  const finish = (change: () => Promise<unknown>): void => run(() => change().then(onClose));
  const noteCount = entry.kind === 'folder' ? branchesFrom(entry.branch).flatMap(({ notes }) => notes).length : 0;

  return (
    <Sheet title={t(`notes.steps.${step}`, { name: quote(entry.name) })} onClose={onClose}>
      {step === 'menu' && busy && <Waiting />}
      {step === 'menu' && !busy && (
        <RowGroup>
          {entry.kind === 'note' && <Row glyph={Share} title={t('notes.export')} onPress={() => share(entry.id)} />}
          <Row glyph={Pencil} title={t('notes.rename')} onPress={() => edit('rename')} />
          <Row glyph={FolderInput} title={t('notes.move')} onPress={() => edit('move')} />
          <Row glyph={Trash} tone="late" title={t('common.delete')} onPress={() => setStep('delete')} />
        </RowGroup>
      )}
      {step === 'rename' && (
        <NameForm
          name={name}
          submitLabel={t('common.save')}
          busy={busy}
          onChange={setName}
          onSubmit={(next) => finish(() => rename(core, entry.id, next))}
        />
      )}
      {step === 'move' && <Places {...props} onChoose={(place) => finish(() => move(core, entry.id, place))} />}
      {step === 'delete' && (
        <>
          <Text tone="muted">
            {noteCount ? t('notes.deletesNotes', { count: noteCount }) : t('notes.deletesForGood')}
          </Text>
          <Button
            hue="late"
            label={t('common.delete')}
            busy={busy}
            onPress={() => finish(() => remove(core, entry.id))}
          />
          <Button look="plain" label={t('common.cancel')} onPress={onClose} />
        </>
      )}
    </Sheet>
  );
}

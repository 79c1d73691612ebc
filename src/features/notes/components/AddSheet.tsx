import FileUp from 'lucide-react-native/icons/file-up';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import Notebook from 'lucide-react-native/icons/notebook-pen';
import { useState, type ReactElement } from 'react';
import { useWords } from '@/components/core/Appearance';
import { Waiting } from '@/components/feedback/Placeholders';
import { Row } from '@/components/lists/Row';
import { RowGroup } from '@/components/lists/RowGroup';
import { Segmented } from '@/components/forms/Segmented';
import { Sheet } from '@/components/layout/Sheet';
import { PAPERS, type Paper } from '@/domain/notes/records';
import { pickFile } from '@/platform/files/adapter';
import { core } from '@/services/core/live';
import { createFolder, createNotebook } from '@/services/notes/filing';
import { loadPdfs, useNoteTask } from '../hooks/useNoteTask';
import { NameForm } from './NameForm';

interface Props {
  folderId: string | null;
  onOpenNote: (id: string) => void;
  onClose: () => void;
}

export function AddSheet({ folderId, onOpenNote, onClose }: Props): ReactElement {
  const { t } = useWords();
  const { busy, run } = useNoteTask();
  const [step, setStep] = useState<'add' | 'newNotebook' | 'newFolder'>('add');
  const [name, setName] = useState('');
  const [paper, setPaper] = useState<Paper>('ruled');

  function openNote(id: string): void {
    onClose();
    onOpenNote(id);
  }
  const addPdf = (): void =>
    run(async () => {
      const file = await pickFile(['application/pdf']);
      if (file) openNote(await (await loadPdfs()).importPdf(core, file, folderId));
    }, t('notes.importFailed'));
  const create = (title: string): void =>
    run(() =>
      step === 'newFolder'
        ? createFolder(core, title, folderId).then(onClose)
        : createNotebook(core, title, paper, folderId).then(openNote),
    );

  return (
    <Sheet title={t(`notes.${step}`)} onClose={onClose}>
      {step !== 'add' ? (
        <NameForm name={name} submitLabel={t('notes.create')} busy={busy} onChange={setName} onSubmit={create}>
          {step === 'newNotebook' && (
            <Segmented
              label={t('notes.paper')}
              options={PAPERS.map((value) => ({ value, label: t(`notes.papers.${value}`) }))}
              value={paper}
              onChange={setPaper}
            />
          )}
        </NameForm>
      ) : busy ? (
        <Waiting />
      ) : (
        <RowGroup>
          <Row glyph={Notebook} title={t('notes.newNotebook')} onPress={() => setStep('newNotebook')} />
          <Row glyph={FileUp} title={t('notes.importPdf')} onPress={addPdf} />
          <Row glyph={FolderPlus} title={t('notes.newFolder')} onPress={() => setStep('newFolder')} />
        </RowGroup>
      )}
    </Sheet>
  );
}

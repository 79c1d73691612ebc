import type { ReactElement } from 'react';
import { useWords } from '@/components/core/Appearance';
import { useParams } from '@/components/layout/useParams';
import { ProLock } from '@/features/pro';
import { EditorView } from '../components/EditorView';
import { useNoteEditor } from '../hooks/useNoteEditor';

/** The editor lives outside the lock, so that locking loses neither the page nor unsaved strokes. */
function OpenNote({ id }: { id: string }): ReactElement {
  const model = useNoteEditor(id);
  return (
    <ProLock title={useWords().t('common.tabs.Notes')}>
      <EditorView {...model} />
    </ProLock>
  );
}

export function NoteScreen(): ReactElement {
  const { id } = useParams<'Note'>();
  return <OpenNote key={id} id={id} />;
}

import type { ReactElement } from 'react';
import { useWords } from '@/components/core/Appearance';
import { useParams } from '@/components/layout/useParams';
import { ProLock } from '@/features/pro';
import { FolderView } from '../components/FolderView';

export function NotesScreen(): ReactElement {
  return (
    <ProLock title={useWords().t('common.tabs.Notes')} kind="tab">
      <FolderView folderId={null} />
    </ProLock>
  );
}

export function FolderScreen(): ReactElement {
  const { id } = useParams<'Folder'>();
  return (
    <ProLock title={useWords().t('common.tabs.Notes')}>
      <FolderView folderId={id} />
    </ProLock>
  );
}

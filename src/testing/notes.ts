import type { Folder, Note } from '@/domain/notes/records';
import { version } from './records';

export const aFolder = (id: string, parentId: string | null = null): Folder => ({ id, name: id, parentId, ...version });

export const aNotebook = (fields: Partial<Note> = {}): Note => ({
  id: 'notebook',
  folderId: null,
  kind: 'notebook',
  paper: 'ruled',
  title: 'Site visit',
  pageCount: 1,
  strokesJson: ['[]'],
  pdfPath: null,
  ...version,
  ...fields,
});

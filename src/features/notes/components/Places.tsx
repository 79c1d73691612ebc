import Folder from 'lucide-react-native/icons/folder';
import type { ReactElement } from 'react';
import { useWords } from '@/components/core/Appearance';
import { Row } from '@/components/lists/Row';
import { RowGroup } from '@/components/lists/RowGroup';
import { Text } from '@/components/core/Text';
import { branchesFrom, placesFor, type NoteTree } from '@/domain/notes/tree';
import type { Entry } from '../entries';

export interface FiledEntry {
  tree: NoteTree;
  entry: Entry;
  /** Where the entry is now. */
  folderId: string | null;
}

/** The folders that an entry can move to. */
export function Places({
  tree,
  entry,
  folderId,
  onChoose,
}: FiledEntry & { onChoose: (id: string | null) => void }): ReactElement {
  const { t, quote } = useWords();
  const allowed = entry.kind === 'folder' ? placesFor(tree, entry.branch) : branchesFrom(tree.top);
  const places = allowed.map(({ folder }) => folder).filter((folder) => (folder?.id ?? null) !== folderId);
  if (places.length === 0) return <Text tone="muted">{t('notes.nowhereToMove')}</Text>;
  return (
    <RowGroup>
      {places.map((folder) => {
        const parent = tree.byId.get(folder?.parentId ?? '')?.folder;
        return (
          <Row
            key={folder?.id ?? ''}
            glyph={Folder}
            typed
            title={folder?.name ?? t('notes.topLevel')}
            hint={parent ? t('notes.inside', { name: quote(parent.name) }) : undefined}
            onPress={() => onChoose(folder?.id ?? null)}
          />
        );
      })}
    </RowGroup>
  );
}

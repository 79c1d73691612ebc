import { StackActions, useNavigation } from '@react-navigation/native';
import FilePlus from 'lucide-react-native/icons/file-plus';
import FolderX from 'lucide-react-native/icons/folder-x';
import Lock from 'lucide-react-native/icons/lock';
import Notebook from 'lucide-react-native/icons/notebook-pen';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWords } from '@/components/core/Appearance';
import { Banner } from '@/components/feedback/Banner';
import { Button } from '@/components/core/Button';
import { RoundButton } from '@/components/core/RoundButton';
import { GroupedList } from '@/components/lists/GroupedList';
import { Blank, Unread } from '@/components/feedback/Placeholders';
import { Screen } from '@/components/layout/Screen';
import { usePro } from '@/features/pro';
import { useStored } from '@/hooks/useStored';
import { core } from '@/services/core/live';
import { readTree } from '@/services/notes/filing';
import { space } from '@/theme/metrics';
import { entriesOf, type Entry } from '../entries';
import { AddSheet } from './AddSheet';
import { EntryRow } from './EntryRow';
import { EntrySheet } from './EntrySheet';

/** What one folder holds. Null is the top level, which is the tab. */
export function FolderView({ folderId }: { folderId: string | null }): ReactElement {
  const { t } = useWords();
  const navigation = useNavigation();
  const { unlocked, requirePro } = usePro();
  const query = useStored(['noteTree'], () => readTree(core));
  const tree = query.isError ? undefined : query.data;
  const [adding, setAdding] = useState(false);
  const [chosenId, setChosenId] = useState<string | null>(null);

  const branch = folderId === null ? tree?.top : tree?.byId.get(folderId);
  const entries = branch ? entriesOf(branch) : [];
  const chosen = entries.find(({ id }) => id === chosenId);
  const add = (): void => setAdding(requirePro());
  const open = ({ kind, id }: Pick<Entry, 'kind' | 'id'>): void =>
    navigation.dispatch(StackActions.push(kind === 'folder' ? 'Folder' : 'Note', { id }));

  const readOnly = !unlocked && (
    <View style={styles.banner}>
      <Banner
        hue="accent"
        glyph={Lock}
        message={t('notes.withoutPro')}
        actions={[{ label: t('notes.unlock'), onPress: requirePro }]}
      />
    </View>
  );

  function placeholder(): ReactElement {
    if (!tree) return <Unread query={query} />;
    if (!branch) return <Blank glyph={FolderX} title={t('notes.folderGone')} hint={t('notes.goneHint')} />;
    return (
      <Blank glyph={Notebook} title={t(folderId === null ? 'notes.none' : 'notes.noneHere')} hint={t('notes.noneHint')}>
        {!unlocked && <Button look="soft" label={t('notes.unlock')} onPress={requirePro} />}
      </Blank>
    );
  }

  return (
    <Screen
      kind={folderId === null ? 'tab' : 'page'}
      title={branch?.folder?.name ?? t('common.tabs.Notes')}
      typed={!!branch?.folder}
      scrolls={false}
      actions={branch && <RoundButton selected glyph={FilePlus} label={t('notes.add')} onPress={add} />}
    >
      <GroupedList
        groups={[{ rows: entries }]}
        header={entries.length ? readOnly : placeholder()}
        renderRow={(entry) => <EntryRow entry={entry} onOpen={open} onMore={({ id }) => setChosenId(id)} />}
      />
      {adding && (
        <AddSheet
          folderId={folderId}
          onOpenNote={(id) => open({ kind: 'note', id })}
          onClose={() => setAdding(false)}
        />
      )}
      {tree && chosen && (
        <EntrySheet tree={tree} entry={chosen} folderId={folderId} onClose={() => setChosenId(null)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { paddingBottom: space.md },
});

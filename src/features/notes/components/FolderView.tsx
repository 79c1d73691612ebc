import { StackActions, useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import FolderX from 'lucide-react-native/icons/folder-x';
import Lock from 'lucide-react-native/icons/lock';
import Notebook from 'lucide-react-native/icons/notebook-pen';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AddButton } from '@/components/AddButton';
import { useWords } from '@/components/Appearance';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ListCell } from '@/components/Card';
import { Blank, ReadFailure, Waiting } from '@/components/Placeholders';
import { Screen } from '@/components/Screen';
import { usePro } from '@/features/pro';
import { useStored } from '@/hooks/useStored';
import { core } from '@/services/core/live';
import { readTree } from '@/services/notes/filing';
import { ADD_BUTTON_CLEARANCE, space } from '@/theme/metrics';
import { entriesOf, type Entry } from '../entries';
import { AddSheet } from './AddSheet';
import { EntryRow } from './EntryRow';
import { EntrySheet } from './EntrySheet';

/** What one folder holds. Null is the top level, which is the tab. */
export function FolderView({ folderId }: { folderId: string | null }): ReactElement {
  const { t } = useWords();
  const navigation = useNavigation();
  const { unlocked, requirePro } = usePro();
  const { data: tree, isError, refetch } = useStored(['noteTree'], () => readTree(core));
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
    if (isError) return <ReadFailure onRetry={() => void refetch()} />;
    if (!tree) return <Waiting />;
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
      floating={branch && <AddButton label={t('notes.add')} onPress={add} />}
    >
      {entries.length > 0 && !isError ? (
        <FlashList
          data={entries}
          keyExtractor={({ id }) => id}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={styles.list}
          ListHeaderComponent={readOnly || null}
          renderItem={({ item, index }) => (
            <ListCell first={index === 0} last={index === entries.length - 1}>
              <EntryRow entry={item} onOpen={open} onMore={({ id }) => setChosenId(id)} />
            </ListCell>
          )}
        />
      ) : (
        <ScrollView contentContainerStyle={styles.list}>{placeholder()}</ScrollView>
      )}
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
  list: { paddingHorizontal: space.lg, paddingBottom: ADD_BUTTON_CLEARANCE },
  banner: { paddingBottom: space.md },
});

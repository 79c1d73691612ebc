import { useNavigation } from '@react-navigation/native';
import Merge from 'lucide-react-native/icons/merge';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useWords } from '@/components/core/Appearance';
import { Button } from '@/components/core/Button';
import { Text } from '@/components/core/Text';
import { Sheet } from '@/components/layout/Sheet';
import { Row } from '@/components/lists/Row';
import { RowGroup } from '@/components/lists/RowGroup';
import type { Person } from '@/domain/records/types';
import { attemptUndoably } from '@/hooks/useAttempt';
import { core } from '@/services/core/live';
import { deletePerson } from '@/services/people/changes';

/** One sheet for the menu and its question: iOS cannot present a second while the first is closing. */
export function PersonMenu({ person, onClose }: { person: Person; onClose: () => void }): ReactElement {
  const { t, quote } = useWords();
  const navigation = useNavigation();
  const [asking, setAsking] = useState(false);
  const [id, name] = [person.id, quote(person.name)];

  function open(screen: 'EditPerson' | 'MergePerson'): void {
    onClose();
    navigation.navigate(screen, { id });
  }
  async function remove(): Promise<void> {
    onClose();
    if (await attemptUndoably(() => deletePerson(core, id), t('people.deleted', { name }))) navigation.goBack();
  }

  return (
    <Sheet title={asking ? t('people.deleteQuestion', { name }) : name} onClose={onClose}>
      {asking ? (
        <>
          <Text tone="muted">{t('people.deleteEffect')}</Text>
          <Button label={t('common.delete')} hue="late" onPress={remove} />
          <Button label={t('common.cancel')} look="plain" onPress={onClose} />
        </>
      ) : (
        <RowGroup>
          <Row title={t('common.edit')} glyph={Pencil} onPress={() => open('EditPerson')} />
          <Row title={t('people.merge')} glyph={Merge} onPress={() => open('MergePerson')} />
          <Row title={t('common.delete')} glyph={Trash} tone="late" onPress={() => setAsking(true)} />
        </RowGroup>
      )}
    </Sheet>
  );
}

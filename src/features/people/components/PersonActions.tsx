import { useNavigation } from '@react-navigation/native';
import Merge from 'lucide-react-native/icons/merge';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useWords } from '@/components/core/Appearance';
import { Chip, Chips } from '@/components/core/Chip';
import { ConfirmSheet } from '@/components/layout/Sheet';
import type { Person } from '@/domain/records/types';
import { attemptUndoably } from '@/hooks/useAttempt';
import { core } from '@/services/core/live';
import { deletePerson } from '@/services/people/changes';

export function PersonActions({ person }: { person: Person }): ReactElement {
  const { t, quote } = useWords();
  const navigation = useNavigation();
  const [asking, setAsking] = useState(false);
  const [id, name] = [person.id, quote(person.name)];

  async function remove(): Promise<void> {
    setAsking(false);
    if (await attemptUndoably(() => deletePerson(core, id), t('people.deleted', { name }))) navigation.goBack();
  }

  return (
    <Chips>
      <Chip
        label={t('common.edit')}
        glyph={Pencil}
        hue="accent"
        onPress={() => navigation.navigate('EditPerson', { id })}
      />
      <Chip
        label={t('people.merge')}
        glyph={Merge}
        hue="accent"
        onPress={() => navigation.navigate('MergePerson', { id })}
      />
      <Chip label={t('common.delete')} glyph={Trash} hue="late" onPress={() => setAsking(true)} />
      {asking && (
        <ConfirmSheet
          title={t('people.deleteQuestion', { name })}
          message={t('people.deleteEffect')}
          confirmLabel={t('common.delete')}
          onConfirm={remove}
          onClose={() => setAsking(false)}
        />
      )}
    </Chips>
  );
}

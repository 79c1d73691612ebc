import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useWords } from '@/components/core/Appearance';
import { showNotice } from '@/components/feedback/notices';
import { fieldsOf, personFaults, type FieldFault, type PersonFields } from '@/domain/people/contactDetails';
import { namesakeOf } from '@/domain/people/roster';
import type { Person } from '@/domain/records/types';
import { attempt, useAttempt } from '@/hooks/useAttempt';
import { useKeptDraft } from '@/hooks/useKeptDraft';
import { contacts } from '@/platform/contacts/adapter';
import { core } from '@/services/core/live';
import { editPerson } from '@/services/people/editing';

export interface PersonForm {
  fields: PersonFields;
  /** Empty until the first try at saving. */
  faults: FieldFault[];
  unsaved: boolean;
  busy: boolean;
  /** Someone who already has the new name. Saving waits for a choice about them. */
  namesake: Person | null;
  change(fields: Partial<PersonFields>): void;
  fillFromContacts(): void;
  save(): void;
  saveApart(): void;
  /** Saves all but the new name, which the namesake brings. */
  saveForMerge(): Promise<boolean>;
  keepEditing(): void;
}

/** A detail from Contacts becomes the one in use, and what was there stays beside it. */
const withFirst = (list: readonly string[], first: string | null): readonly string[] =>
  first ? [first, ...list.filter((text) => text.trim() && text !== first)] : list;

export function usePersonForm(person: Person): PersonForm {
  const { t } = useWords();
  const navigation = useNavigation();
  const { busy, run } = useAttempt();
  const [edits, setEdits, forget] = useKeptDraft<Partial<PersonFields>>(
    `person/${encodeURIComponent(person.id)}/edit`,
    {},
  );
  const [stage, setStage] = useState<'editing' | 'refused' | 'saved'>('editing');
  const [namesake, setNamesake] = useState<Person | null>(null);
  const fields = { ...fieldsOf(person), ...edits };
  const faults = personFaults(edits);
  const change: PersonForm['change'] = (changed) => setEdits((current) => ({ ...current, ...changed }));

  // In an effect, so that the question about unsaved text is off by then.
  useEffect(() => {
    if (stage === 'saved') navigation.goBack();
  }, [stage, navigation]);

  async function pickContact(): Promise<void> {
    const card = await contacts.pick();
    if (card === 'cancelled') return;
    if (card === 'refused') return showNotice({ message: t('people.contactsRefused'), failure: true });
    if (!card.phone && !card.email) return showNotice({ message: t('people.contactEmpty') });
    const emails = fields.emails.filter((email) => !personFaults({ emails: [email] }).length);
    const phones = fields.phones.filter((phone) => !personFaults({ phones: [phone] }).length);
    change({
      ...(card.phone && { phones: withFirst(phones, card.phone) }),
      ...(card.email && { emails: withFirst(emails, card.email) }),
    });
  }

  async function store(changed: Partial<PersonFields>): Promise<boolean> {
    setNamesake(null);
    const stored = await run(() => editPerson(core, person.id, changed));
    if (stored) forget();
    return stored;
  }
  const saveApart = async (): Promise<void> => void ((await store(edits)) && setStage('saved'));

  return {
    fields,
    faults: stage === 'refused' ? faults : [],
    unsaved: Object.keys(edits).length > 0,
    busy,
    namesake,
    change,
    fillFromContacts: () => void attempt(pickContact, t('people.contactsRefused')),
    save() {
      const other = namesakeOf(person, fields.names[0] ?? '', core.state.getState().people.values());
      if (faults.length) setStage('refused');
      else if (other) setNamesake(other);
      else void saveApart();
    },
    saveApart,
    saveForMerge: () => store({ ...edits, names: [person.name, ...fields.names.slice(1)] }),
    keepEditing: () => setNamesake(null),
  };
}

import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useWords } from '@/components/core/Appearance';
import { showNotice } from '@/components/feedback/notices';
import { personFaults, type PersonFields } from '@/domain/people/contactDetails';
import type { Person } from '@/domain/records/types';
import { attempt, useAttempt } from '@/hooks/useAttempt';
import { contacts } from '@/platform/contacts/adapter';
import { core } from '@/services/core/live';
import { editPerson } from '@/services/people/changes';

export interface PersonForm {
  fields: PersonFields;
  /** Empty until the first try at saving. */
  faults: ReturnType<typeof personFaults>;
  unsaved: boolean;
  busy: boolean;
  change(fields: Partial<PersonFields>): void;
  fillFromContacts(): void;
  save(): void;
}

export function usePersonForm({ id, name, phone, email }: Person): PersonForm {
  const { t } = useWords();
  const navigation = useNavigation();
  const { busy, run } = useAttempt();
  const [edits, setEdits] = useState<Partial<PersonFields>>({});
  const [stage, setStage] = useState<'editing' | 'refused' | 'saved'>('editing');
  const fields = { name, phone: phone ?? '', email: email ?? '', ...edits };
  const faults = personFaults(fields);
  const change: PersonForm['change'] = (changed) => setEdits((current) => ({ ...current, ...changed }));

  // In an effect, so that the question about unsaved text is off by then.
  useEffect(() => {
    if (stage === 'saved') navigation.goBack();
  }, [stage, navigation]);

  async function pickContact(): Promise<void> {
    const card = await contacts.pick();
    if (card === 'cancelled') return;
    if (card === 'refused') return showNotice({ message: t('people.contactsRefused'), failure: true });
    if (!card.phone && !card.email) showNotice({ message: t('people.contactEmpty') });
    change({ phone: card.phone ?? fields.phone, email: card.email ?? fields.email });
  }

  return {
    fields,
    faults: stage === 'refused' ? faults : {},
    unsaved: stage !== 'saved' && Object.keys(edits).length > 0,
    busy,
    change,
    fillFromContacts: () => void attempt(pickContact, t('people.contactsRefused')),
    async save() {
      if (Object.keys(faults).length) setStage('refused');
      else if (await run(() => editPerson(core, id, fields))) setStage('saved');
    },
  };
}

import User from 'lucide-react-native/icons/user';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';
import { useWords } from '@/components/core/Appearance';
import { Chip } from '@/components/core/Chip';
import { fold } from '@/domain/common/text';
import type { PersonChoice } from '@/domain/ledger/itemDraft';
import { recentPeople } from '@/domain/people/recentPeople';
import { useCore } from '@/hooks/useCore';
import type { PreviewRow } from '@/services/capture/preview';
import { Prompt } from './Prompt';

const MOST_RECENT = 3;
const MOST_CHOICES = 6;

interface Props {
  row: PreviewRow;
  onPick: (person: PersonChoice) => void;
}

/** Where the person is in doubt: which of two, whether a name in another script was meant, or who it was at all. */
export function PersonPrompt({ row: { reading, draft, row }, onPick }: Props): ReactElement | null {
  const { t, quote } = useWords();
  const people = useCore((state) => state.people);
  const open = useCore((state) => state.open);
  const done = useCore((state) => state.done);
  const { person, personChoices, personFound } = reading;
  const chipsOf = (choices: PersonChoice[]): ReactElement[] =>
    choices.map(({ id, name }) => (
      <Chip key={id} label={quote(name)} spokenLabel={name} glyph={User} onPress={() => onPick({ id, name })} />
    ));
  const asNew = (name: string): ReactElement => (
    <Chip
      label={t('capture.who.addNew', { name: quote(name) })}
      glyph={UserPlus}
      onPress={() => onPick({ id: null, name })}
    />
  );

  if (personFound && person && draft.person?.id === person.id) {
    const message = t('capture.who.matched', { typed: quote(personFound.typed), name: quote(person.name) });
    return (
      <Prompt inset message={message}>
        {personFound.by === 'script' && asNew(personFound.typed)}
      </Prompt>
    );
  }
  if (draft.person || !reading.title) return null;
  if (person && personChoices.length > 0) {
    return (
      <Prompt inset warns message={t('capture.who.which', { name: quote(person.name) })}>
        {chipsOf(personChoices.slice(0, MOST_CHOICES))}
        {!personChoices.some(({ name }) => fold(name) === fold(person.name)) && asNew(person.name)}
      </Prompt>
    );
  }
  const asksSender = !!row.message && !row.message.isMine;
  const recent = recentPeople([...open, ...done], people, MOST_RECENT);
  if (!asksSender && !recent.length) return null;
  return (
    <Prompt inset warns message={asksSender ? t('capture.who.said') : undefined}>
      {chipsOf(recent)}
    </Prompt>
  );
}

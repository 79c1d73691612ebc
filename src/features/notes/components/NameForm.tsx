import { useState, type ReactElement, type ReactNode } from 'react';
import { useWords } from '@/components/core/Appearance';
import { Button } from '@/components/core/Button';
import { Field } from '@/components/forms/Field';
import { LIMITS } from '@/domain/records/limits';

interface Props {
  name: string;
  submitLabel: string;
  busy: boolean;
  onChange: (name: string) => void;
  onSubmit: (name: string) => void;
  /** Further fields. */
  children?: ReactNode;
}

export function NameForm({ name, submitLabel, busy, onChange, onSubmit, children }: Props): ReactElement {
  const { t } = useWords();
  const [tried, setTried] = useState(false);
  const tidy = name.trim();
  const submit = (): void => (tidy ? onSubmit(tidy) : setTried(true));
  return (
    <>
      <Field
        label={t('notes.name')}
        value={name}
        onChangeText={onChange}
        onSubmitEditing={submit}
        maxLength={LIMITS.titleLength}
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        error={tried && !tidy ? t('notes.nameRequired') : null}
      />
      {children}
      <Button label={submitLabel} busy={busy} onPress={submit} />
    </>
  );
}

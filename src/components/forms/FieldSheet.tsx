import { useState, type ReactElement } from 'react';
import type { TextInputProps } from 'react-native';
import { useWords } from '../core/Appearance';
import { Button } from '../core/Button';
import { Field } from './Field';
import { Sheet } from '../layout/Sheet';

interface Props extends Pick<TextInputProps, 'inputMode' | 'keyboardType' | 'maxLength'> {
  title: string;
  label: string;
  initial?: string;
  submitLabel?: string;
  /** Says why the text will not do. */
  refuse?: (text: string) => string | null;
  /** The sheet stays open, with its text, if this gives false. */
  onSubmit: (text: string) => Promise<boolean> | void;
  onClose: () => void;
}

/** Asks for one short value. */
export function FieldSheet({
  title,
  initial = '',
  submitLabel,
  refuse,
  onSubmit,
  onClose,
  ...field
}: Props): ReactElement {
  const { t } = useWords();
  const [text, setText] = useState(initial);
  const [error, setError] = useState<string | null>(null);

  const edit = (typed: string): void => {
    setText(typed);
    setError(null);
  };
  const submit = async (): Promise<void> => {
    const fault = refuse?.(text);
    if (fault) setError(fault);
    else if ((await onSubmit(text)) !== false) onClose();
  };

  return (
    <Sheet title={title} onClose={onClose} footer={<Button label={submitLabel ?? t('common.save')} onPress={submit} />}>
      <Field
        {...field}
        value={text}
        onChangeText={edit}
        onSubmitEditing={submit}
        error={error}
        autoFocus
        selectTextOnFocus
      />
    </Sheet>
  );
}

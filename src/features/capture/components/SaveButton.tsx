import type { ReactElement } from 'react';
import { useWords } from '@/components/core/Appearance';
import { Button } from '@/components/core/Button';
import { FieldError } from '@/components/forms/Field';
import type { CaptureForm } from '../hooks/useCaptureForm';

/** The reason for a refusal sits on it, where the keyboard cannot hide it. */
export function SaveButton({ form }: { form: CaptureForm }): ReactElement {
  const { t } = useWords();
  return (
    <>
      {!!form.error && <FieldError>{form.error}</FieldError>}
      <Button label={t('common.save')} busy={form.busy} onPress={form.save} />
    </>
  );
}

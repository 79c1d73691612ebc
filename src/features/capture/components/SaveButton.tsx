import type { ReactElement } from 'react';
import { useWords } from '@/components/Appearance';
import { Button } from '@/components/Button';
import { FieldError } from '@/components/Field';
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

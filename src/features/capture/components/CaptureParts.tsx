import type { ReactElement, ReactNode } from 'react';
import { useWords } from '@/components/Appearance';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { BareInput, FieldError } from '@/components/Field';
import type { CaptureForm } from '../hooks/useCaptureForm';

export function SentenceCard({ form, children }: { form: CaptureForm; children?: ReactNode }): ReactElement {
  const { t } = useWords();
  return (
    <Card>
      <BareInput
        label={t('capture.sentence')}
        placeholder={t('capture.example')}
        variant="large"
        multiline
        autoFocus
        blurOnSubmit
        submitBehavior="submit"
        returnKeyType="done"
        value={form.text}
        onChangeText={(text) => form.setText(text)}
        onSubmitEditing={form.save}
        style={{ minHeight: 64, maxHeight: 220, textAlignVertical: 'top' }}
      />
      {children}
    </Card>
  );
}

export function SaveButton({ form }: { form: CaptureForm }): ReactElement {
  const { t } = useWords();
  return (
    <>
      {!!form.error && <FieldError>{form.error}</FieldError>}
      <Button label={t('common.save')} busy={form.busy} onPress={form.save} />
    </>
  );
}

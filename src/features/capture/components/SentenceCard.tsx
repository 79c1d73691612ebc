import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useWords } from '@/components/core/Appearance';
import { Card } from '@/components/core/Card';
import { BareInput } from '@/components/forms/Field';
import type { CaptureForm } from '../hooks/useCaptureForm';

interface Props {
  form: CaptureForm;
  placeholder: string;
  autoFocus?: boolean;
  /** Other ways to fill it. */
  children?: ReactNode;
}

export function SentenceCard({ form, children, ...input }: Props): ReactElement {
  const { t } = useWords();
  return (
    <Card>
      <BareInput
        {...input}
        label={t('capture.sentence')}
        variant="large"
        multiline
        blurOnSubmit
        submitBehavior="submit"
        returnKeyType="done"
        value={form.text}
        onChangeText={(text) => form.setText(text)}
        onSubmitEditing={form.save}
        style={styles.sentence}
      />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ sentence: { minHeight: 64, maxHeight: 256, textAlignVertical: 'top' } });

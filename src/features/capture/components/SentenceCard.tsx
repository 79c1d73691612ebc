import type { ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet, type TextInput } from 'react-native';
import { useWords } from '@/components/core/Appearance';
import { Card } from '@/components/core/Card';
import type { CaptureForm } from '../hooks/useCaptureForm';
import { declineField, hueOfField } from '../marks';
import { MarkedInput } from './MarkedInput';

interface Props {
  form: CaptureForm;
  placeholder: string;
  autoFocus?: boolean;
  ref?: Ref<TextInput>;
  /** Other ways to fill it. */
  children?: ReactNode;
}

/** A longer text, or one of many lines, scrolls in a low field so that its preview shows. Marks could not follow it. */
const isLong = (text: string): boolean => text.length > 200 || /\n.*\n/.test(text);

export function SentenceCard({ form, children, ...input }: Props): ReactElement {
  const { t } = useWords();
  const { text, preview, actions } = form;
  const scrolls = isLong(text);
  const marks = (scrolls ? [] : preview.rows.filter(({ ticked }) => ticked)).flatMap((row) =>
    row.reading.marks.map(({ field, start, end }) => ({
      field,
      start: row.row.start + start,
      end: row.row.start + end,
      hue: hueOfField(field, row),
      row,
    })),
  );
  return (
    <Card>
      <MarkedInput
        {...input}
        label={t('capture.sentence')}
        variant={scrolls || text.includes('\n') ? 'body' : 'large'}
        multiline
        blurOnSubmit
        submitBehavior="submit"
        returnKeyType="done"
        value={text}
        marks={marks}
        onPressMark={({ row, field }) => declineField(actions, row, field)}
        onChangeText={(typed) => actions.setText(() => typed)}
        onSubmitEditing={() => void form.save()}
        style={[styles.sentence, scrolls && styles.low]}
      />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ sentence: { minHeight: 64, textAlignVertical: 'top' }, low: { maxHeight: 120 } });

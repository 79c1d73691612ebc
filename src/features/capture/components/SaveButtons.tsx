import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLargeText, useWords } from '@/components/core/Appearance';
import { Button } from '@/components/core/Button';
import { FieldError } from '@/components/forms/Field';
import { useCore } from '@/hooks/useCore';
import { newsText } from '@/i18n/wording/capture';
import { space } from '@/theme/metrics';
import type { CaptureForm } from '../hooks/useCaptureForm';

/** "Add as new" beside news, and otherwise "Save and add another". */
export function OtherSaveButton({ form }: { form: CaptureForm }): ReactElement {
  const { t } = useWords();
  const asNew = !!form.single?.isNews;
  return (
    <Button
      look={asNew ? 'plain' : 'soft'}
      label={t(asNew ? 'capture.news.addAsNew' : 'capture.addAnother')}
      disabled={form.busy}
      onPress={() => void form.save({ asNew, addsAnother: !asNew })}
      style={styles.other}
    />
  );
}

/** The reason for a refusal sits on them, where the keyboard cannot hide it. Large text leaves room for only one. */
export function SaveButtons({ form, hasOther }: { form: CaptureForm; hasOther?: boolean }): ReactElement {
  const words = useWords();
  const today = useCore((state) => state.today);
  const largeText = useLargeText();
  const news = form.single?.isNews && form.single.news;
  return (
    <>
      {!!form.error && <FieldError>{form.error}</FieldError>}
      <View style={news ? styles.stacked : styles.buttons}>
        <Button
          label={news ? newsText(words, news, today, 'offer') : words.t('common.save')}
          busy={form.busy}
          onPress={() => void form.save()}
          style={!news && styles.main}
        />
        {hasOther && !largeText && <OtherSaveButton form={form} />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // A screen reader meets the main button first.
  buttons: { flexDirection: 'row-reverse', gap: space.sm },
  // News names its promise, which needs the whole line.
  stacked: { gap: space.xs },
  other: { flexShrink: 1 },
  main: { flex: 1, minWidth: 104 },
});

import Split from 'lucide-react-native/icons/split';
import type { ReactElement } from 'react';
import { useLargeText, useWords } from '@/components/core/Appearance';
import { Chip, Chips } from '@/components/core/Chip';
import { SectionTitle } from '@/components/layout/SectionTitle';
import type { CaptureForm } from '../hooks/useCaptureForm';
import { NewsCard } from './NewsCard';
import { RowFields } from './RowFields';
import { RowList } from './RowList';
import { OtherSaveButton } from './SaveButtons';
import { WhichIsYou } from './WhichIsYou';
import { WrittenWhen } from './WrittenWhen';

/** What the text was read as: one promise's fields, or a list of several. */
export function CapturePreview({ form }: { form: CaptureForm }): ReactElement {
  const { t } = useWords();
  const largeText = useLargeText();
  const { single, actions, preview } = form;
  return (
    <>
      <WhichIsYou speakers={preview.speakers} />
      <WrittenWhen form={form} />
      {single?.news && single.isNews && (
        <>
          <NewsCard news={single.news} />
          {largeText ? <OtherSaveButton form={form} /> : <SectionTitle>{t('capture.news.orNew')}</SectionTitle>}
        </>
      )}
      {single && <RowFields row={single} actions={actions} />}
      {single && single.row.joinedKeys.length > 0 && (
        <Chips>
          <Chip label={t('capture.rows.split')} glyph={Split} onPress={() => actions.split(single)} />
        </Chips>
      )}
      <RowList form={form} />
    </>
  );
}

import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useWords } from '@/components/core/Appearance';
import { Banner } from '@/components/feedback/Banner';
import { Button } from '@/components/core/Button';
import { ReadFailure } from '@/components/feedback/Placeholders';
import { RowGroup } from '@/components/lists/RowGroup';
import { SectionTitle } from '@/components/layout/SectionTitle';
import { tooLongText } from '@/i18n/wording/incomingText';
import { shareRefusal } from '@/services/capture/shares';
import { usePendingCaptures } from '../hooks/usePendingCaptures';
import { PendingRow } from './PendingRow';

/** What came from outside the app and waits to be confirmed. It draws nothing when there is none. */
export function PendingCaptures(): ReactElement {
  const words = useWords();
  const { t } = words;
  const { captures, total, showMore, retry, review, discard } = usePendingCaptures();
  const refusal = useStore(shareRefusal);
  return (
    <>
      {refusal && (
        <Banner
          glyph={TriangleAlert}
          message={refusal === 'tooLong' ? tooLongText(words) : t('common.saveFailed')}
          actions={[{ label: t('common.close'), onPress: () => shareRefusal.setState(null) }]}
        />
      )}
      {retry && <ReadFailure onRetry={retry} />}
      {total > 0 && (
        <>
          <SectionTitle tone="accent">{t('incomingText.waiting', { count: total })}</SectionTitle>
          <RowGroup>
            {captures.map((capture) => (
              <PendingRow
                key={capture.id}
                capture={capture}
                onReview={() => review(capture)}
                onDiscard={() => discard(capture)}
              />
            ))}
            {showMore && <Button look="plain" label={t('incomingText.showMore')} onPress={showMore} />}
          </RowGroup>
        </>
      )}
    </>
  );
}

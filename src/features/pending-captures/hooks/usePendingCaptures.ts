import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useWords } from '@/components/core/Appearance';
import { attemptUndoably } from '@/hooks/useAttempt';
import { useStored } from '@/hooks/useStored';
import { core } from '@/services/core/live';
import { discardPendingCapture, listPendingCaptures, type PendingCapture } from '@/services/capture/pendingCaptures';

const PAGE = 3;

interface PendingCapturesModel {
  captures: PendingCapture[];
  /** Given while some are not shown. */
  showMore?: () => void;
  total: number;
  /** Given when they could not be read. */
  retry?: () => void;
  review(capture: PendingCapture): void;
  discard(capture: PendingCapture): void;
}

export function usePendingCaptures(): PendingCapturesModel {
  const navigation = useNavigation();
  const { t } = useWords();
  const [shown, setShown] = useState(PAGE);
  const { data = [], isError, refetch } = useStored(['pendingCaptures'], () => core.read(listPendingCaptures));
  return {
    captures: data.slice(0, shown),
    total: data.length,
    showMore: data.length > shown ? () => setShown(shown * PAGE) : undefined,
    retry: isError ? () => void refetch() : undefined,
    review: ({ id }) => navigation.navigate('Capture', { pendingId: id }),
    discard: (capture) => void attemptUndoably(() => discardPendingCapture(core, capture), t('incomingText.discarded')),
  };
}

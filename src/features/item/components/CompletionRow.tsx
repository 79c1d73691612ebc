import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { useState, type ReactElement } from 'react';
import { useWords } from '@/components/core/Appearance';
import { Row } from '@/components/lists/Row';
import { RowGroup } from '@/components/lists/RowGroup';
import { dayOf, type Day, type Instant } from '@/domain/time/days';
import { attempt } from '@/hooks/useAttempt';
import { useCore } from '@/hooks/useCore';
import { fullDue } from '@/i18n/wording/dates';
import { core } from '@/services/core/live';
import { correctCompletion } from '@/services/items/editing';
import { DueSheet } from './DueSheet';

/** The day a promise was kept, which can be corrected when it was ticked off later. */
export function CompletionRow({ itemId, completedAt }: { itemId: string; completedAt: Instant }): ReactElement {
  const words = useWords();
  const { t } = words;
  const today = useCore((state) => state.today);
  const [correcting, setCorrecting] = useState(false);
  const title = t('item.detail.completed');
  const correct = (day: Day): Promise<boolean> => attempt(() => correctCompletion(core, itemId, day));
  return (
    <>
      <RowGroup>
        <Row
          title={title}
          glyph={CalendarCheck}
          hint={fullDue(words, dayOf(completedAt), today)}
          onPress={() => setCorrecting(true)}
        />
      </RowGroup>
      {correcting && (
        <DueSheet
          dayOnly
          title={title}
          confirmLabel={t('common.save')}
          initial={dayOf(completedAt)}
          refuse={(day) => (day > today ? t('item.detail.completedAhead') : null)}
          onPick={correct}
          onClose={() => setCorrecting(false)}
        />
      )}
    </>
  );
}

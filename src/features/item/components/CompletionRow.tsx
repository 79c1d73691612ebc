import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { useState, type ReactElement } from 'react';
import { useWords } from '@/components/core/Appearance';
import { Row } from '@/components/lists/Row';
import { RowGroup } from '@/components/lists/RowGroup';
import type { Item } from '@/domain/records/types';
import { dayOf, type Day, type Instant } from '@/domain/time/days';
import { attempt } from '@/hooks/useAttempt';
import { useCore } from '@/hooks/useCore';
import { fullDue, plainDue } from '@/i18n/wording/dates';
import { core } from '@/services/core/live';
import { correctCompletion, earliestCompletion } from '@/services/items/editing';
import { DueSheet } from './DueSheet';

/** The day a promise was kept, which can be corrected when it was ticked off later. */
export function CompletionRow({ item, completedAt }: { item: Item; completedAt: Instant }): ReactElement {
  const words = useWords();
  const { t } = words;
  const today = useCore((state) => state.today);
  const [correcting, setCorrecting] = useState(false);
  const title = t('item.detail.completed');
  const correct = (day: Day): Promise<boolean> => attempt(() => correctCompletion(core, item.id, day));
  const madeOn = earliestCompletion(item);
  const refuse = (day: Day): string | null => {
    if (day > today) return t('item.detail.completedAhead');
    return day < madeOn ? t('item.detail.completedBefore', { day: plainDue(words, madeOn, today) }) : null;
  };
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
          refuse={refuse}
          onPick={correct}
          onClose={() => setCorrecting(false)}
        />
      )}
    </>
  );
}

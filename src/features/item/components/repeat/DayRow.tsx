import { useState, type ReactElement } from 'react';
import { useWords } from '@/components/core/Appearance';
import { Row } from '@/components/lists/Row';
import { RowGroup } from '@/components/lists/RowGroup';
import type { Day } from '@/domain/time/days';
import { useCore } from '@/hooks/useCore';
import { plainDue } from '@/i18n/wording/dates';
import { DueSheet } from '../DueSheet';

export function DayRow({
  title,
  day,
  onChange,
}: {
  title: string;
  day: Day;
  onChange: (day: Day) => void;
}): ReactElement {
  const words = useWords();
  const today = useCore((state) => state.today);
  const [picking, setPicking] = useState(false);
  return (
    <>
      <RowGroup>
        <Row title={title} value={plainDue(words, day, today)} onPress={() => setPicking(true)} />
      </RowGroup>
      {picking && (
        <DueSheet
          dayOnly
          title={title}
          confirmLabel={words.t('capture.setDate')}
          initial={day}
          onPick={onChange}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}

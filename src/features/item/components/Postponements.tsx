import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactElement } from 'react';
import { useWords } from '@/components/Appearance';
import { RowGroup, SectionTitle } from '@/components/Card';
import { Row } from '@/components/Row';
import type { Postponement } from '@/domain/records';
import { useCore } from '@/hooks/useCore';
import { shortMoment } from '@/i18n/wording/dates';
import { postponementText } from '@/i18n/wording/item';

export function Postponements({ postponements }: { postponements: Postponement[] }): ReactElement | null {
  const words = useWords();
  const today = useCore((state) => state.today);
  if (!postponements.length) return null;
  return (
    <>
      <SectionTitle>{words.t('item.detail.postponements')}</SectionTitle>
      <RowGroup>
        {postponements.map((move) => (
          <Row
            key={move.id}
            glyph={CalendarClock}
            title={postponementText(words, move, today)}
            hint={shortMoment(words, move.at, today)}
          />
        ))}
      </RowGroup>
    </>
  );
}

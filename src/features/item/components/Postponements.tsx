import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactElement } from 'react';
import { useWords } from '@/components/core/Appearance';
import { ReadFailure } from '@/components/feedback/Placeholders';
import { Row } from '@/components/lists/Row';
import { RowGroup } from '@/components/lists/RowGroup';
import { SectionTitle } from '@/components/layout/SectionTitle';
import { useCore } from '@/hooks/useCore';
import { useStored } from '@/hooks/useStored';
import { shortMoment } from '@/i18n/wording/dates';
import { postponementText } from '@/i18n/wording/item';
import { core } from '@/services/core/live';
import { readPostponements } from '@/services/items/reading';

export function Postponements({ itemId }: { itemId: string }): ReactElement | null {
  const words = useWords();
  const today = useCore((state) => state.today);
  const { data, isError, refetch } = useStored(['postponements', itemId], () => readPostponements(core, itemId));
  if (isError) return <ReadFailure onRetry={refetch} />;
  if (!data?.length) return null;
  return (
    <>
      <SectionTitle>{words.t('item.detail.postponements')}</SectionTitle>
      <RowGroup>
        {data.map((move) => (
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

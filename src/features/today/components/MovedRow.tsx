import { useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactElement } from 'react';
import { useWords } from '@/components/core/Appearance';
import { Row } from '@/components/lists/Row';
import { RowGroup } from '@/components/lists/RowGroup';
import type { Item } from '@/domain/records/types';
import type { Day } from '@/domain/time/days';
import { movedToText } from '@/i18n/wording/today';

/** Says where today's promises went, and opens the list of them. */
export function MovedRow({ moved, today }: { moved: readonly Item[]; today: Day }): ReactElement {
  const words = useWords();
  const navigation = useNavigation();
  return (
    <RowGroup>
      <Row
        title={movedToText(words, moved, today)}
        glyph={CalendarClock}
        tone="warning"
        onPress={() => navigation.navigate('Day', { day: today })}
      />
    </RowGroup>
  );
}

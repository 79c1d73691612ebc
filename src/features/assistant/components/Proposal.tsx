import type { ReactElement } from 'react';
import { useWords } from '@/components/Appearance';
import { Tag, Chips } from '@/components/Chip';
import { Text } from '@/components/Text';
import type { ParsedPromise } from '@/domain/capture';
import { makeDue } from '@/domain/due';
import { useCore } from '@/hooks/useCore';
import { fullDue } from '@/i18n/wording/dates';
import { partyText } from '@/i18n/wording/item';
import { DIRECTION_HUE } from '@/theme/colors';

export function Proposal({ promise }: { promise: ParsedPromise }): ReactElement {
  const words = useWords();
  const today = useCore((state) => state.today);
  const { title, direction, person, day, time, urgency } = promise;
  return (
    <>
      <Text role="heading" aria-level={2} aria-live="polite" variant="heading">
        {words.t('assistant.proposal')}
      </Text>
      <Text typed>{title}</Text>
      <Chips>
        <Tag label={partyText(words, direction, person?.name)} hue={DIRECTION_HUE[direction]} />
        {day !== null && <Tag label={fullDue(words, makeDue(day, time), today)} />}
        {urgency === 'high' && <Tag label={words.t('item.urgent')} hue="late" />}
      </Chips>
    </>
  );
}

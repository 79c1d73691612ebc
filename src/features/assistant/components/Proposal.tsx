import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useWords } from '@/components/core/Appearance';
import { Span, Text } from '@/components/core/Text';
import type { ParsedPromise } from '@/domain/capture';
import { makeDue } from '@/domain/time/due';
import { useCore } from '@/hooks/useCore';
import { fullDue } from '@/i18n/wording/dates';
import { partyText } from '@/i18n/wording/item';
import { separator } from '@/i18n/wording/punctuation';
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
      <View>
        <Text typed variant="strong">
          {title}
        </Text>
        <Text variant="caption" tone="muted">
          <Span tone={DIRECTION_HUE[direction]}>{partyText(words, direction, person?.name)}</Span>
          {day !== null && separator(words) + fullDue(words, makeDue(day, time), today)}
          {urgency === 'high' && <Span tone="late">{separator(words) + words.t('item.urgent')}</Span>}
        </Text>
      </View>
    </>
  );
}

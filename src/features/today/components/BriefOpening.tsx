import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useWords } from '@/components/core/Appearance';
import { Span, Text } from '@/components/core/Text';
import { nextFreeGap } from '@/domain/nudges/gaps';
import { useCore } from '@/hooks/useCore';
import { daySentences } from '@/i18n/wording/today';
import { plan } from '@/services/nudges/live';
import type { TodayModel } from '../hooks/useToday';

/** Apart from the card, since it alone follows the minute. */
export function BriefOpening({ model: { brief, mood, ahead, today } }: { model: TodayModel }): ReactElement {
  const words = useWords();
  const now = useCore((state) => state.now);
  const settings = useCore((state) => state.settings);
  const busy = useStore(plan, (state) => state.busy);
  const gap = nextFreeGap(busy, now, settings);
  const [standing, next] = daySentences(words, { brief, mood, next: ahead.next, gap, now, today });
  return (
    <Text>
      <Span strong>{standing}</Span>
      {!!next && ` ${next}`}
    </Text>
  );
}

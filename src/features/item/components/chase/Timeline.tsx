import Ban from 'lucide-react-native/icons/ban';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Check from 'lucide-react-native/icons/check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useWords } from '@/components/core/Appearance';
import { RoundButton } from '@/components/core/RoundButton';
import { ReadFailure } from '@/components/feedback/Placeholders';
import { SectionTitle } from '@/components/layout/SectionTitle';
import { Row } from '@/components/lists/Row';
import { RowGroup } from '@/components/lists/RowGroup';
import { timelineOf } from '@/domain/followUp/timeline';
import { attemptUndoably } from '@/hooks/useAttempt';
import { useCore } from '@/hooks/useCore';
import { useStored } from '@/hooks/useStored';
import { happeningText } from '@/i18n/wording/chased';
import { shortMoment } from '@/i18n/wording/dates';
import { core } from '@/services/core/live';
import { readChronicle } from '@/services/followUp/reading';
import { forgetFollowUp } from '@/services/followUp/recording';

const GLYPHS = {
  captured: Plus,
  followedUp: MessageCircle,
  wroteAfter: MessageCircle,
  noAnswer: Hourglass,
  moved: CalendarClock,
  done: Check,
  cancelled: Ban,
};

/** Captured, chased, moved and closed, in one list. The last follow-up can be taken back, as it may never have been sent. */
export function Timeline({ itemId }: { itemId: string }): ReactElement | null {
  const words = useWords();
  const { t } = words;
  const today = useCore((state) => state.today);
  const { data, isError, refetch } = useStored(['chronicle', itemId], () => readChronicle(core, itemId));
  if (isError) return <ReadFailure onRetry={refetch} />;
  if (!data) return null;
  const last = data.followUps.at(-1);
  const forget = last && (
    <RoundButton
      bare
      label={t('followUp.timeline.forget')}
      glyph={X}
      onPress={() => attemptUndoably(() => forgetFollowUp(core, last.id), t('followUp.timeline.forgotten'))}
    />
  );
  return (
    <>
      <SectionTitle>{t('followUp.timeline.title')}</SectionTitle>
      <RowGroup>
        {timelineOf(data).map((happening, index) => (
          <Row
            key={index}
            glyph={GLYPHS[happening.kind]}
            title={happeningText(words, happening, data.item.direction, today)}
            hint={shortMoment(words, happening.at, today)}
            trailing={'followUp' in happening && happening.followUp === last ? forget : undefined}
            slimTrailing
          />
        ))}
      </RowGroup>
    </>
  );
}

import Sunrise from 'lucide-react-native/icons/sunrise';
import type { ReactElement } from 'react';
import { useWords } from '@/components/core/Appearance';
import { Chip } from '@/components/core/Chip';
import { makeDue, type Due } from '@/domain/time/due';
import { useCore } from '@/hooks/useCore';
import { fullDue } from '@/i18n/wording/dates';
import type { PreviewRow } from '@/services/capture/preview';
import { Prompt } from './Prompt';

interface Props {
  row: PreviewRow;
  onPick: (dueAt: Due) => void;
}

/** Says which zone a time came from, and offers the coming morning for a "tomorrow" said after midnight. */
export function DuePrompt({ row: { reading, draft }, onPick }: Props): ReactElement | null {
  const words = useWords();
  const today = useCore((state) => state.today);
  const { day, time, zone, otherDay } = reading;
  if (!day || draft.dueAt !== makeDue(day, time) || !(zone || otherDay)) return null;
  const other = otherDay && makeDue(otherDay, time);
  const message = zone
    ? words.t('capture.fromZone', { time: words.time(zone.time), zone: words.quote(zone.words) })
    : undefined;
  return (
    <Prompt inset message={message}>
      {!!other && (
        <Chip
          label={words.t('capture.otherMorning', { when: fullDue(words, other, today) })}
          glyph={Sunrise}
          hue="warning"
          onPress={() => onPick(other)}
        />
      )}
    </Prompt>
  );
}

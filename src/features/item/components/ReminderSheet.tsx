import BellOff from 'lucide-react-native/icons/bell-off';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Sunset from 'lucide-react-native/icons/sunset';
import { useState, type ReactElement } from 'react';
import { useWords } from '@/components/core/Appearance';
import { Text } from '@/components/core/Text';
import { Sheet } from '@/components/layout/Sheet';
import { Row } from '@/components/lists/Row';
import { RowGroup } from '@/components/lists/RowGroup';
import { usualReminders } from '@/domain/nudges/reminderTimes';
import type { Item } from '@/domain/records/types';
import { clockTimeOf, isoTextOf, type Instant } from '@/domain/time/days';
import { deadlineOf, hasTime, type Due } from '@/domain/time/due';
import { useSilence } from '@/features/nudges';
import { attemptUndoably } from '@/hooks/useAttempt';
import { useCore } from '@/hooks/useCore';
import { momentInSentence } from '@/i18n/wording/nudges';
import { core } from '@/services/core/live';
import { setReminder } from '@/services/nudges/ownReminder';
import { DueSheet } from './DueSheet';

const GLYPHS = { inAnHour: Clock, thisEvening: Sunset, tomorrowMorning: Sunrise };

interface Props {
  remindAt: Instant | null;
  onChange: (remindAt: Instant | null) => void;
  onClose: () => void;
}

/** Asks when the user wants to be reminded. */
export function ReminderSheet({ remindAt, onChange, onClose }: Props): ReactElement {
  const { t, time } = useWords();
  const now = useCore((state) => state.now);
  const week = useCore((state) => state.settings);
  const silence = useSilence();
  const [picking, setPicking] = useState(false);
  const usual = usualReminders(now, week);
  const choose = (chosen: Instant | null): void => {
    onChange(chosen);
    onClose();
  };
  const faultIn = (due: Due): string | null => {
    if (!hasTime(due)) return t('nudges.reminder.needsTime');
    return deadlineOf(due) > core.now() ? null : t('nudges.reminder.isPast');
  };

  if (picking) {
    return (
      <DueSheet
        title={t('nudges.reminder.label')}
        confirmLabel={t('nudges.reminder.confirm')}
        initial={isoTextOf(remindAt && remindAt > now ? remindAt : (usual.at(-1)?.at ?? now))}
        refuse={faultIn}
        onPick={(due) => onChange(deadlineOf(due))}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title={t('nudges.reminder.label')} onClose={onClose}>
      {!!silence && <Text tone="warning">{silence}</Text>}
      <RowGroup>
        {usual.map(({ name, at }) => (
          <Row
            key={name}
            glyph={GLYPHS[name]}
            title={t(`nudges.reminder.${name}`)}
            value={time(clockTimeOf(at))}
            onPress={() => choose(at)}
          />
        ))}
        <Row glyph={CalendarDays} title={t('nudges.reminder.pick')} onPress={() => setPicking(true)} />
        {remindAt !== null && <Row glyph={BellOff} title={t('nudges.reminder.remove')} onPress={() => choose(null)} />}
      </RowGroup>
    </Sheet>
  );
}

/** The same for a saved item, such as from its row's menu. It saves at once, and offers Undo. */
export function ItemReminderSheet({ item, onClose }: { item: Item; onClose: () => void }): ReactElement {
  const words = useWords();
  const save = (remindAt: Instant | null): void => {
    const when = remindAt && momentInSentence(words, remindAt, core.state.getState().today);
    const message = when ? words.t('nudges.reminder.set', { when }) : words.t('nudges.reminder.removed');
    void attemptUndoably(() => setReminder(core, item.id, remindAt), message);
  };
  return <ReminderSheet remindAt={item.remindAt} onChange={save} onClose={onClose} />;
}

import { useNavigation } from '@react-navigation/native';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Ban from 'lucide-react-native/icons/ban';
import Bell from 'lucide-react-native/icons/bell';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Reply from 'lucide-react-native/icons/reply';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import { useEffect, useState, type ReactElement } from 'react';
import { useWords } from '@/components/core/Appearance';
import { Sheet } from '@/components/layout/Sheet';
import { Row } from '@/components/lists/Row';
import { RowGroup } from '@/components/lists/RowGroup';
import { awaitsAnswer } from '@/domain/followUp/answers';
import { useCore } from '@/hooks/useCore';
import { itemActions } from '../itemActions';
import { AnswerSheet } from './chase/AnswerSheet';
import { PickDateSheet } from './PickDateSheet';
import { ItemReminderSheet } from './ReminderSheet';

/** A choice that needs a sheet of its own, which takes the menu's place. */
type Step = 'answer' | 'date' | 'reminder';

/** All that can be done to an open promise from a list. It closes if the promise does. */
export function RowMenu({ id, onClose }: { id: string; onClose: () => void }): ReactElement | null {
  const { t, quote } = useWords();
  const navigation = useNavigation();
  const item = useCore(({ open }) => open).find((each) => each.id === id);
  const followUp = useCore(({ followUps }) => followUps.get(id));
  const [step, setStep] = useState<Step | null>(null);
  useEffect(() => {
    if (!item) onClose();
  }, [item, onClose]);
  const closingTo = (act: () => unknown) => (): void => {
    onClose();
    act();
  };

  if (!item) return null;
  if (step === 'answer') return <AnswerSheet id={id} onClose={onClose} />;
  if (step === 'date') return <PickDateSheet item={item} onClose={onClose} />;
  if (step === 'reminder') return <ItemReminderSheet item={item} onClose={onClose} />;
  return (
    <Sheet title={quote(item.title)} onClose={onClose}>
      <RowGroup>
        {awaitsAnswer(item, followUp) && (
          <Row title={t('followUp.answer.take')} glyph={Reply} onPress={() => setStep('answer')} />
        )}
        <Row title={t('item.snooze')} glyph={AlarmClock} onPress={closingTo(() => itemActions.snooze([id]))} />
        <Row title={t('today.pickDate')} glyph={CalendarDays} onPress={() => setStep('date')} />
        <Row title={t('nudges.reminder.label')} glyph={Bell} onPress={() => setStep('reminder')} />
        <Row
          title={t('item.followUp')}
          glyph={MessageCircle}
          onPress={closingTo(() => navigation.navigate('FollowUp', { id }))}
        />
        {item.turn ? (
          <Row title={t('repeat.skip')} glyph={SkipForward} onPress={closingTo(() => itemActions.skip([id]))} />
        ) : (
          <Row
            title={t('item.detail.cancel')}
            glyph={Ban}
            tone="late"
            onPress={closingTo(() => itemActions.cancel([id]))}
          />
        )}
      </RowGroup>
    </Sheet>
  );
}

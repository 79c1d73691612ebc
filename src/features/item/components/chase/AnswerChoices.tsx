import Check from 'lucide-react-native/icons/check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { useWords } from '@/components/core/Appearance';
import { Chip, Chips } from '@/components/core/Chip';
import { Text } from '@/components/core/Text';
import { likelyDues } from '@/domain/followUp/answers';
import type { FollowUp, Item } from '@/domain/records/types';
import { dueDay } from '@/domain/time/due';
import { attemptUndoably } from '@/hooks/useAttempt';
import { useCore } from '@/hooks/useCore';
import { shortDay } from '@/i18n/wording/dates';
import { core } from '@/services/core/live';
import { recordNoAnswer } from '@/services/followUp/recording';
import { itemActions } from '../../itemActions';
import { TypedAnswer } from './TypedAnswer';

interface Props {
  item: Item;
  followUp: FollowUp;
  /** Called once an answer is saved. */
  onAnswered?: () => void;
}

/** What a chased person can have said, one tap each. */
export function AnswerChoices({ item: { id, dueAt }, followUp, onAnswered }: Props): ReactElement {
  const words = useWords();
  const { t } = words;
  const { finish, moveTo } = itemActions;
  const today = useCore((state) => state.today);
  const week = useCore((state) => state.settings);
  const answer = async (saving: Promise<boolean>): Promise<void> => {
    if (await saving) onAnswered?.();
  };
  const noAnswer = (): Promise<boolean> =>
    attemptUndoably(() => recordNoAnswer(core, followUp.id), t('followUp.answer.noneNoted'));
  return (
    <>
      <Chips>
        <Chip label={t('followUp.answer.received')} glyph={Check} hue="owedToMe" onPress={() => answer(finish([id]))} />
        <Chip label={t('followUp.answer.none')} glyph={Hourglass} hue="warning" onPress={() => answer(noAnswer())} />
      </Chips>
      <Text variant="label" tone="muted">
        {t('followUp.answer.newDate')}
      </Text>
      <Chips>
        {likelyDues(dueAt, today, week).map((due) => (
          <Chip
            key={due}
            label={shortDay(words, dueDay(due), today)}
            hue="accent"
            onPress={() => answer(moveTo([id], due))}
          />
        ))}
      </Chips>
      <TypedAnswer dueAt={dueAt} onPick={(due) => answer(moveTo([id], due))} />
    </>
  );
}

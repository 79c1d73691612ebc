import { useNavigation } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useEffect, type ReactElement } from 'react';
import { useWords } from '@/components/core/Appearance';
import { Button } from '@/components/core/Button';
import { Text } from '@/components/core/Text';
import { Sheet } from '@/components/layout/Sheet';
import { useCore } from '@/hooks/useCore';
import { answerQuestion } from '@/i18n/wording/chased';
import { AnswerChoices } from './AnswerChoices';

/** Takes the answer to a chase from a list. It closes if the promise does. */
export function AnswerSheet({ id, onClose }: { id: string; onClose: () => void }): ReactElement | null {
  const words = useWords();
  const navigation = useNavigation();
  const today = useCore((state) => state.today);
  const item = useCore(({ open }) => open).find((each) => each.id === id);
  const followUp = useCore(({ followUps }) => followUps.get(id));
  useEffect(() => {
    if (!item || !followUp) onClose();
  }, [item, followUp, onClose]);
  const chaseAgain = (): void => {
    onClose();
    navigation.navigate('FollowUp', { id });
  };

  if (!item || !followUp) return null;
  return (
    <Sheet title={words.quote(item.title)} onClose={onClose}>
      <Text tone="muted">{answerQuestion(words, followUp, today)}</Text>
      <AnswerChoices item={item} followUp={followUp} onAnswered={onClose} />
      <Button look="plain" label={words.t('followUp.answer.again')} glyph={MessageCircle} onPress={chaseAgain} />
    </Sheet>
  );
}

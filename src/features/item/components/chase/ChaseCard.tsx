import { useNavigation } from '@react-navigation/native';
import Heart from 'lucide-react-native/icons/heart';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { useWords } from '@/components/core/Appearance';
import { Card } from '@/components/core/Card';
import { Text } from '@/components/core/Text';
import { Row } from '@/components/lists/Row';
import { RowGroup } from '@/components/lists/RowGroup';
import { awaitsAnswer } from '@/domain/followUp/answers';
import type { Item } from '@/domain/records/types';
import { useCore } from '@/hooks/useCore';
import { answerQuestion } from '@/i18n/wording/chased';
import { AnswerChoices } from './AnswerChoices';

/** The next step with the other party: taking their answer to a chase, or a last word once the promise is closed. */
export function ChaseCard({ item }: { item: Item }): ReactElement | null {
  const words = useWords();
  const navigation = useNavigation();
  const today = useCore((state) => state.today);
  const followUp = useCore(({ followUps }) => followUps.get(item.id));
  if (followUp && awaitsAnswer(item, followUp)) {
    return (
      <Card>
        <Text variant="strong">{answerQuestion(words, followUp, today)}</Text>
        <AnswerChoices item={item} followUp={followUp} />
      </Card>
    );
  }
  if (item.status === 'open' || item.personId === null) return null;
  const thanks = item.status === 'done' && item.direction === 'owed_to_me';
  return (
    <RowGroup>
      <Row
        title={words.t(thanks ? 'followUp.sayThanks' : 'followUp.letThemKnow')}
        glyph={thanks ? Heart : MessageCircle}
        onPress={() => navigation.navigate('FollowUp', { id: item.id })}
      />
    </RowGroup>
  );
}

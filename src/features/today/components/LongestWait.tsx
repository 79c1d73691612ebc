import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useWords } from '@/components/core/Appearance';
import { Avatar } from '@/components/core/Avatar';
import { Chip } from '@/components/core/Chip';
import { Row } from '@/components/lists/Row';
import type { Item } from '@/domain/records/types';
import { isAwaited, longestWait } from '@/domain/today/waits';
import { useCore } from '@/hooks/useCore';
import { waitText } from '@/i18n/wording/today';
import { Section } from './Section';

export function LongestWait({ open }: { open: readonly Item[] }): ReactElement | null {
  const words = useWords();
  const { t } = words;
  const navigation = useNavigation();
  const today = useCore((state) => state.today);
  const wait = longestWait(open, today);
  const person = useCore(({ people }) => people).get(wait?.personId ?? '');
  const awaited = open.filter((item) => isAwaited(item) && item.personId === wait?.personId);
  if (!wait || !person) return null;
  return (
    <Section title={t('today.waitingLongest')}>
      <Row
        title={person.name}
        typed
        hint={waitText(words, wait) + t('common.comma') + t('today.open', { count: awaited.length })}
        leading={<Avatar name={person.name} />}
        onPress={() => navigation.navigate('Person', { id: person.id })}
        trailing={
          <Chip
            label={t('item.followUp')}
            spokenLabel={t('item.actionOn', { action: t('item.followUp'), title: person.name })}
            hue="accent"
            onPress={() => navigation.navigate('FollowUpPerson', { id: person.id })}
          />
        }
      />
    </Section>
  );
}

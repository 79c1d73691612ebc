import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLargeText, useWords } from '@/components/core/Appearance';
import { Avatar } from '@/components/core/Avatar';
import { Text } from '@/components/core/Text';
import { Touchable } from '@/components/core/Touchable';
import { onTimeRecord, type Balance } from '@/domain/people/personRecord';
import { DIRECTIONS, type Person } from '@/domain/records/types';
import { percentText } from '@/i18n/wording/people';
import { DIRECTION_HUE, type Tone } from '@/theme/colors';
import { space } from '@/theme/metrics';
import { usePersonRecord } from '../hooks/usePersonRecord';

interface Props {
  person: Person;
  balance: Balance;
  onPress: (person: Person) => void;
}

export function PersonRow({ person, balance, onPress }: Props): ReactElement {
  const words = useWords();
  const { t } = words;
  const stacked = useLargeText();
  const { data, isError } = usePersonRecord(person.id);
  const percent = data ? onTimeRecord(data.i_owe, data.owed_to_me).onTimePercent : null;
  const rate = percent === null ? '' : percentText(words, percent);
  const counts: { text: string; tone: Tone }[] = DIRECTIONS.filter((ledger) => balance[ledger]).map((ledger) => ({
    text: t(`people.balance.${ledger}`, { open: balance[ledger] }),
    tone: DIRECTION_HUE[ledger],
  }));
  if (balance.late) counts.push({ text: t('people.late', { late: balance.late }), tone: 'late' });
  if (!counts.length) counts.push({ text: t('people.nothingOpen'), tone: 'muted' });
  if (isError) counts.push({ text: t('people.recordUnread'), tone: 'warning' });
  const spoken = [person.name, ...counts.map(({ text }) => text), ...(rate ? [`${t('people.onTime')} ${rate}`] : [])];

  return (
    <Touchable
      label={spoken.join(t('common.comma'))}
      onPress={() => onPress(person)}
      style={[styles.row, !stacked && styles.across]}
    >
      {!stacked && <Avatar name={person.name} />}
      <View style={!stacked && styles.fill}>
        <Text variant="strong" typed>
          {person.name}
        </Text>
        <View style={styles.counts}>
          {counts.map(({ text, tone }, index) => (
            <Text key={index} variant="caption" tone={tone}>
              {text}
            </Text>
          ))}
        </View>
      </View>
      {rate !== '' && (
        <View style={stacked ? styles.across : styles.rate}>
          <Text variant="strong">{rate}</Text>
          <Text variant="caption" tone="muted">
            {t('people.onTime')}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.lg, paddingVertical: space.md },
  across: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-start', gap: space.md },
  fill: { flex: 1 },
  counts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md },
  rate: { alignItems: 'flex-end' },
});

import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Divider } from 'react-native-paper';
import { useWords } from '@/components/Appearance';
import { Card } from '@/components/Card';
import { Figures } from '@/components/Figures';
import { ReadFailure, Waiting } from '@/components/Placeholders';
import { Text } from '@/components/Text';
import type { Balance } from '@/domain/personRecord';
import { DIRECTIONS } from '@/domain/records';
import { percentText } from '@/i18n/wording/people';
import { DIRECTION_HUE } from '@/theme/colors';
import { usePersonRecord } from '../hooks/usePersonRecord';

export function RecordCard({ personId, balance }: { personId: string; balance: Balance }): ReactElement {
  const words = useWords();
  const { t, digits } = words;
  const { data: record, isError, refetch } = usePersonRecord(personId);
  if (!record) return isError ? <ReadFailure onRetry={refetch} /> : <Waiting />;
  return (
    <Card>
      <Figures
        figures={[
          { label: t('people.onTime'), value: percentText(words, record.overall.onTimePercent), tone: 'accent' },
          { label: t('people.closed'), value: digits(record.overall.closed) },
          { label: t('people.stillLate'), value: digits(balance.late), tone: balance.late ? 'late' : 'text' },
        ]}
      />
      <Divider />
      {DIRECTIONS.map((ledger) => (
        <View key={ledger} accessible>
          <Text variant="label" tone={DIRECTION_HUE[ledger]}>
            {t(`item.direction.${ledger}`)}
          </Text>
          <Text variant="caption" tone="muted">
            {t('people.inLedger', {
              open: balance[ledger],
              closed: record[ledger].closed,
              rate: percentText(words, record[ledger].onTimePercent),
            })}
          </Text>
        </View>
      ))}
    </Card>
  );
}

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLargeText, useWords } from '@/components/core/Appearance';
import { Card } from '@/components/core/Card';
import { Figures } from '@/components/charts/Figures';
import { Unread } from '@/components/feedback/Placeholders';
import type { Balance } from '@/domain/people/personRecord';
import { DIRECTIONS } from '@/domain/records/types';
import { percentText } from '@/i18n/wording/people';
import { space } from '@/theme/metrics';
import { usePersonRecord } from '../hooks/usePersonRecord';
import { LedgerTile } from './LedgerTile';

export function RecordCard({ personId, balance }: { personId: string; balance: Balance }): ReactElement {
  const words = useWords();
  const { t, digits } = words;
  const stacked = useLargeText();
  const query = usePersonRecord(personId);
  const record = query.data;
  if (!record) return <Unread query={query} />;
  return (
    <Card>
      <Figures
        figures={[
          { label: t('people.onTime'), value: percentText(words, record.overall.onTimePercent), tone: 'accent' },
          { label: t('people.closed'), value: digits(record.overall.closed) },
          { label: t('people.stillLate'), value: digits(balance.late), tone: balance.late ? 'late' : 'text' },
        ]}
      />
      <View style={[styles.tiles, !stacked && styles.across]}>
        {DIRECTIONS.map((ledger) => (
          <LedgerTile key={ledger} ledger={ledger} open={balance[ledger]} record={record[ledger]} />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({ tiles: { gap: space.sm }, across: { flexDirection: 'row' } });

import type { ReactElement } from 'react';
import { Figures } from '@/components/charts/Figures';
import { useWords } from '@/components/core/Appearance';
import { Card } from '@/components/core/Card';
import { Text } from '@/components/core/Text';
import { onTimeRecord, type RecordTally } from '@/domain/people/personRecord';
import type { Direction } from '@/domain/records/types';
import { percentText } from '@/i18n/wording/people';
import { DIRECTION_HUE } from '@/theme/colors';

interface Props {
  ledger: Direction;
  tally: RecordTally;
  late: number;
}

/** One side's record. On time counts by the last date given, so the first date and what is still late stand beside it. */
export function RecordCard({ ledger, tally, late }: Props): ReactElement {
  const words = useWords();
  const { t, digits } = words;
  const { closed, keptFirst, everDated } = tally;
  return (
    <Card>
      <Text variant="label" tone={DIRECTION_HUE[ledger]}>
        {t(`people.record.${ledger}`)}
      </Text>
      <Figures
        figures={[
          { label: t('people.onTime'), value: percentText(words, onTimeRecord(tally).onTimePercent) },
          ...(everDated
            ? [{ label: t('people.keptFirst'), value: t('people.share', { part: keptFirst, whole: everDated }) }]
            : []),
          { label: t('people.closed'), value: digits(closed) },
          ...(late ? [{ label: t('people.stillLate'), value: digits(late), tone: 'late' } as const] : []),
        ]}
      />
    </Card>
  );
}

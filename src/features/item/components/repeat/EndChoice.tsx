import type { ReactElement } from 'react';
import { useWords } from '@/components/core/Appearance';
import { Chip, Chips } from '@/components/core/Chip';
import { Text } from '@/components/core/Text';
import { Stepper } from '@/components/forms/Stepper';
import { MOST_TIMES } from '@/domain/repeats/choices';
import type { Repeat } from '@/domain/repeats/types';
import { addMonths, type Day } from '@/domain/time/days';
import { DayRow } from './DayRow';

const USUAL_TIMES = 6;

interface Props {
  repeat: Repeat;
  first: Day;
  /** Of the open turn. The series cannot end before it. */
  number: number;
  onChange: (repeat: Repeat) => void;
}

export function EndChoice({ repeat, first, number, onChange }: Props): ReactElement {
  const { t } = useWords();
  const { pattern, until, count } = repeat;
  const end = (fields: Partial<Repeat>): void => onChange({ pattern, until: null, count: null, ...fields });
  const usualEnd = addMonths(first, pattern.unit === 'year' ? 12 * USUAL_TIMES : USUAL_TIMES);
  return (
    <>
      <Chips>
        <Text variant="strong">{t('repeat.ends')}</Text>
        <Chip
          label={t('repeat.end.never')}
          spokenLabel={`${t('repeat.ends')}: ${t('repeat.end.never')}`}
          selected={!until && !count}
          onPress={() => end({})}
        />
        <Chip label={t('repeat.end.until')} selected={!!until} onPress={() => end({ until: until ?? usualEnd })} />
        <Chip
          label={t('repeat.end.count')}
          selected={!!count}
          onPress={() => end({ count: count ?? number - 1 + USUAL_TIMES })}
        />
      </Chips>
      {!!until && <DayRow title={t('repeat.lastDate')} day={until} onChange={(day) => end({ until: day })} />}
      {!!count && (
        <Stepper
          title={t('repeat.times', { count })}
          previous={{
            label: t('repeat.fewer'),
            disabled: count <= Math.max(2, number),
            onPress: () => end({ count: count - 1 }),
          }}
          next={{ label: t('repeat.more'), disabled: count >= MOST_TIMES, onPress: () => end({ count: count + 1 }) }}
        />
      )}
    </>
  );
}

import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useWords } from '@/components/core/Appearance';
import { Chip, Chips } from '@/components/core/Chip';
import { Field } from '@/components/forms/Field';
import { readTypedTime } from '@/domain/time/typedTime';
import { useCore } from '@/hooks/useCore';

const NOON = '12:00';

interface Props {
  /** Empty for any time that day. */
  typed: string;
  onChange: (typed: string) => void;
  onSubmit: () => void;
}

/** A time to type, with the usual ones a tap away. */
export function TimeChoice({ typed, onChange, onSubmit }: Props): ReactElement {
  const { t, digits } = useWords();
  const { workStart, workEnd } = useCore(({ settings }) => settings);
  const usual = [...new Set([workStart, NOON, workEnd])].sort();
  return (
    <View>
      <Field
        label={t('calendar.time')}
        placeholder={t('calendar.anyTime')}
        value={typed}
        onChangeText={onChange}
        onSubmitEditing={onSubmit}
        keyboardType="numbers-and-punctuation"
        selectTextOnFocus
      />
      <Chips>
        <Chip label={t('calendar.anyTime')} selected={!typed.trim()} onPress={() => onChange('')} />
        {usual.map((time) => (
          <Chip
            key={time}
            label={digits(time)}
            selected={time === readTypedTime(typed)}
            onPress={() => onChange(digits(time))}
          />
        ))}
      </Chips>
    </View>
  );
}

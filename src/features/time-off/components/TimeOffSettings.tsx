import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import Plus from 'lucide-react-native/icons/plus';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import type { ReactElement } from 'react';
import { useWords } from '@/components/core/Appearance';
import { SectionTitle } from '@/components/layout/SectionTitle';
import { Row } from '@/components/lists/Row';
import { RowGroup } from '@/components/lists/RowGroup';
import { periodKey, periodsAhead } from '@/domain/time/timeOff';
import { useCore } from '@/hooks/useCore';
import { periodDays, periodName } from '@/i18n/wording/timeOff';

/** The periods that have not ended, and a way to add one. */
export function TimeOffSettings(): ReactElement {
  const words = useWords();
  const { t } = words;
  const navigation = useNavigation();
  const today = useCore((state) => state.today);
  const periods = periodsAhead(
    useCore(({ settings }) => settings.timeOff),
    today,
  );
  return (
    <>
      <SectionTitle>{t('timeOff.title')}</SectionTitle>
      <RowGroup>
        {periods.map((period) => (
          <Row
            key={periodKey(period)}
            glyph={period.hours ? Clock : TreePalm}
            title={periodName(words, period)}
            hint={periodDays(words, period, today)}
            onPress={() => navigation.navigate('TimeOff', { period: periodKey(period) })}
          />
        ))}
        <Row
          glyph={Plus}
          title={t('timeOff.add')}
          hint={periods.length ? undefined : t('timeOff.addHint')}
          onPress={() => navigation.navigate('TimeOff')}
        />
      </RowGroup>
    </>
  );
}

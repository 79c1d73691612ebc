import { useNavigation } from '@react-navigation/native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useLargeText, useWords } from '@/components/core/Appearance';
import { RoundButton } from '@/components/core/RoundButton';
import { Screen } from '@/components/layout/Screen';
import { partOfDay } from '@/domain/today/dayView';
import { AlertsBanner } from '@/features/nudges';
import { PendingCaptures } from '@/features/pending-captures';
import { useCore } from '@/hooks/useCore';
import { space } from '@/theme/metrics';
import { AheadSections } from '../components/AheadSections';
import { DueSection } from '../components/DueSection';
import { LateSection } from '../components/LateSection';
import { LongestWait } from '../components/LongestWait';
import { RingsCard } from '../components/RingsCard';
import { useToday } from '../hooks/useToday';

const TWO_COLUMNS_FROM = 740;
const FIRST_ROWS = 7;

function Day({ twoColumns }: { twoColumns: boolean }): ReactElement {
  const { t } = useWords();
  const model = useToday();
  const { brief, ahead, today } = model;
  const wait = brief.longestWait && <LongestWait wait={brief.longestWait} />;
  const column = [styles.column, twoColumns && styles.half];
  return (
    <View style={twoColumns ? styles.across : styles.column}>
      <View style={column}>
        <RingsCard model={model} />
        <AlertsBanner />
        <PendingCaptures />
        {twoColumns && wait}
      </View>
      <View key={today} style={column}>
        <LateSection late={brief.late} />
        <DueSection title={t('item.section.today')} items={brief.today} firstRows={FIRST_ROWS} />
        {!twoColumns && wait}
        <AheadSections ahead={ahead} today={today} />
      </View>
    </View>
  );
}

export function TodayScreen(): ReactElement {
  const { t, date } = useWords();
  const navigation = useNavigation();
  const today = useCore((state) => state.today);
  const part = useCore(({ now }) => partOfDay(new Date(now).getHours()));
  const largeText = useLargeText();
  const twoColumns = useWindowDimensions().width >= TWO_COLUMNS_FROM && !largeText;
  // With large text the header keeps to two lines, so that the rings show without scrolling.
  const dateStyle = largeText ? 'short' : 'long';
  return (
    <Screen
      kind="tab"
      wide={twoColumns}
      overline={date(today, { weekday: dateStyle, month: dateStyle })}
      title={t(`today.greeting.${part}`)}
      actions={
        !largeText && (
          <RoundButton label={t('review.title')} glyph={ChartColumn} onPress={() => navigation.navigate('Review')} />
        )
      }
    >
      <Day twoColumns={twoColumns} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  across: { flexDirection: 'row', gap: space.xl },
  column: { gap: space.md },
  half: { flex: 1 },
});

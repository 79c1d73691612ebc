import { useNavigation } from '@react-navigation/native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useLargeText, useWords } from '@/components/core/Appearance';
import { RoundButton } from '@/components/core/RoundButton';
import { Screen } from '@/components/layout/Screen';
import { partOfDay } from '@/domain/today/dayView';
import { useCore } from '@/hooks/useCore';
import { hijriDateText } from '@/i18n/wording/hijri';
import { separator } from '@/i18n/wording/punctuation';
import { DayView } from '../components/DayView';

const TWO_COLUMNS_FROM = 740;

export function TodayScreen(): ReactElement {
  const words = useWords();
  const { t } = words;
  const navigation = useNavigation();
  const today = useCore((state) => state.today);
  const showHijri = useCore(({ settings }) => settings.showHijri);
  const part = useCore(({ now }) => partOfDay(new Date(now).getHours()));
  const largeText = useLargeText();
  const twoColumns = useWindowDimensions().width >= TWO_COLUMNS_FROM && !largeText;
  // The date keeps to one line where it can, so that the promises stay in view.
  const style = largeText || showHijri ? 'short' : 'long';
  const date = words.date(today, { weekday: style, month: style });
  return (
    <Screen
      kind="tab"
      wide={twoColumns}
      overline={showHijri ? date + separator(words) + hijriDateText(words, today) : date}
      title={t(`today.greeting.${part}`)}
      actions={
        !largeText && (
          <RoundButton label={t('review.title')} glyph={ChartColumn} onPress={() => navigation.navigate('Review')} />
        )
      }
    >
      <DayView twoColumns={twoColumns} />
    </Screen>
  );
}

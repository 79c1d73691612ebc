import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWords } from '@/components/core/Appearance';
import { Banner } from '@/components/feedback/Banner';
import { Icon } from '@/components/core/Icon';
import { Text } from '@/components/core/Text';
import type { Instant } from '@/domain/time/days';
import type { Due } from '@/domain/time/due';
import { useCore } from '@/hooks/useCore';
import { momentInSentence } from '@/i18n/wording/nudges';
import { space } from '@/theme/metrics';
import { useExplainedNudges } from '../hooks/useExplainedNudges';
import { useNudger, usePlan } from '../hooks/usePlan';
import { useSilence } from '../hooks/useSilence';

interface Props {
  dueAt: Due | null;
  remindAt?: Instant | null;
}

/** When a promise saved with this date would first be nudged, and why. */
export function NextNudge({ dueAt, remindAt = null }: Props): ReactElement {
  const words = useWords();
  const { t } = words;
  const today = useCore((state) => state.today);
  const silence = useSilence();
  const calendar = usePlan(({ access }) => access?.calendar);
  const ask = useNudger();
  const [first] = useExplainedNudges({ id: '', dueAt, remindAt, turn: null });

  const sentence = first
    ? t('nudges.first', { when: momentInSentence(words, first.fireAt, today), why: t(`nudges.why.${first.reason}`) })
    : t(dueAt ? 'nudges.noneLeft' : 'nudges.noDate');
  const calendarWouldHelp = !silence && calendar === 'unasked' && (first?.reason === 'eve' || first?.reason === 'slot');

  return (
    <View style={styles.block}>
      <View style={styles.line}>
        <Icon glyph={first && !silence ? Bell : BellOff} size={18} />
        <Text variant="caption" tone="muted" style={styles.sentence}>
          {(first && silence) ?? sentence}
        </Text>
      </View>
      {calendarWouldHelp && (
        <Banner
          glyph={CalendarClock}
          hue="accent"
          message={t('nudges.calendarOffer')}
          actions={[{ label: t('nudges.useCalendar'), onPress: () => ask((nudger) => nudger.allowCalendar()) }]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: space.md },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingHorizontal: space.xs },
  sentence: { flex: 1 },
});

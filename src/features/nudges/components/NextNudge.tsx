import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWords } from '@/components/core/Appearance';
import { Banner } from '@/components/feedback/Banner';
import { Icon } from '@/components/core/Icon';
import { Text } from '@/components/core/Text';
import type { Due } from '@/domain/time/due';
import { useCore } from '@/hooks/useCore';
import { momentInSentence } from '@/i18n/wording/nudges';
import { space } from '@/theme/metrics';
import { useExplainedNudges } from '../hooks/useExplainedNudges';
import { useNudger, usePlan } from '../hooks/usePlan';

/** When a promise saved with this date would first be nudged, and why. */
export function NextNudge({ dueAt }: { dueAt: Due | null }): ReactElement {
  const words = useWords();
  const { t } = words;
  const today = useCore((state) => state.today);
  const rings = useCore(({ device }) => device.ringEnabled);
  const calendar = usePlan(({ access }) => access?.calendar);
  const ask = useNudger();
  const [first] = useExplainedNudges(dueAt);

  const sentence = first
    ? t('nudges.first', { when: momentInSentence(words, first.fireAt, today), why: t(`nudges.why.${first.reason}`) })
    : t(dueAt ? 'nudges.noneLeft' : 'nudges.noDate');
  const calendarWouldHelp = rings && calendar === 'unasked' && (first?.reason === 'eve' || first?.reason === 'slot');

  return (
    <View style={styles.block}>
      <View style={styles.line}>
        <Icon glyph={first && rings ? Bell : BellOff} size={18} />
        <Text variant="caption" tone="muted" style={styles.sentence}>
          {first && !rings ? t('nudges.notRinging') : sentence}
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

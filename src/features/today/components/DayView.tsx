import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWords } from '@/components/core/Appearance';
import { AfterPaint } from '@/components/layout/AfterPaint';
import { dueBefore, dueBetween } from '@/domain/time/dueRanges';
import { useLeaving } from '@/features/item';
import { AlertsBanner } from '@/features/nudges';
import { PendingCaptures } from '@/features/pending-captures';
import { SyncBanner } from '@/features/sync';
import { FeastOffer } from '@/features/time-off';
import { useCore } from '@/hooks/useCore';
import { space } from '@/theme/metrics';
import { useToday } from '../hooks/useToday';
import { AheadSections } from './AheadSections';
import { DueSection } from './DueSection';
import { EveningClose } from './EveningClose';
import { Forgotten } from './Forgotten';
import { Invitation } from './Invitation';
import { LongestWait } from './LongestWait';
import { MovedRow } from './MovedRow';
import { RingsCard } from './RingsCard';
import { WeekStrip } from './WeekStrip';

const LATE_ROOM = 3;
const TODAY_ROOM = 7;

/** All of Today under its title. What lies below the day's own promises is drawn after them, at start and on a change. */
export function DayView({ twoColumns }: { twoColumns: boolean }): ReactElement {
  const { t } = useWords();
  const { today, late, due, moved, rings, ending, blank } = useToday();
  const leaving = useLeaving();
  const open = useCore((state) => state.open);
  const [noticesHeight, setNoticesHeight] = useState(0);
  const crowded = !twoColumns && noticesHeight > 0 && late.length + due.length > 2;
  const column = [styles.column, twoColumns && styles.half];
  const looksBack = (
    <AfterPaint>
      <WeekStrip today={today} done={rings.dueToday.done} total={rings.dueToday.total} />
      <LongestWait open={open} />
    </AfterPaint>
  );
  return (
    <View style={twoColumns && !blank ? styles.across : styles.column}>
      <View style={blank ? styles.column : column}>
        {blank ? <Invitation /> : <RingsCard key={today} rings={rings} ending={ending} crowded={crowded} />}
        <View
          onLayout={({ nativeEvent }) => setNoticesHeight(nativeEvent.layout.height)}
          style={[styles.notices, !noticesHeight && styles.noRoom]}
        >
          <AlertsBanner />
          <SyncBanner />
          <EveningClose due={due} />
          <PendingCaptures />
        </View>
        {twoColumns && looksBack}
      </View>
      <View key={today} style={blank ? styles.column : column}>
        <DueSection
          late
          title={t('item.section.late')}
          items={late}
          leaving={dueBefore(leaving, today)}
          room={LATE_ROOM}
        />
        <DueSection
          title={t('item.section.today')}
          items={due}
          leaving={dueBetween(leaving, today, today)}
          room={TODAY_ROOM}
        />
        {moved.length > 0 && <MovedRow moved={moved} today={today} />}
        <AfterPaint>
          <FeastOffer />
          <AheadSections open={open} leaving={leaving} />
          <Forgotten open={open} />
        </AfterPaint>
        {!twoColumns && looksBack}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  across: { flexDirection: 'row', gap: space.xl },
  column: { gap: space.md },
  half: { flex: 1 },
  notices: { gap: space.sm },
  noRoom: { marginTop: -space.md },
});

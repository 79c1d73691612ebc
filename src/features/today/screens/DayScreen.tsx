import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import type { ReactElement } from 'react';
import { useWords } from '@/components/core/Appearance';
import { Blank, Unread } from '@/components/feedback/Placeholders';
import { Screen } from '@/components/layout/Screen';
import { useParams } from '@/components/layout/useParams';
import { GroupedList } from '@/components/lists/GroupedList';
import { ringOfDay, type Entry } from '@/domain/history/dayRecord';
import { isRealDay } from '@/domain/time/days';
import { PastRow } from '@/features/item';
import { useCore } from '@/hooks/useCore';
import { useStored } from '@/hooks/useStored';
import { isOtherYear } from '@/i18n/wording/dates';
import { countedTitle } from '@/i18n/wording/punctuation';
import { wentToText } from '@/i18n/wording/today';
import { core } from '@/services/core/live';
import { readDays } from '@/services/history/pastDays';

/** What was kept, missed and moved on one day. */
export function DayScreen(): ReactElement {
  const words = useWords();
  const { t } = words;
  const today = useCore((state) => state.today);
  const linked = useParams<'Day'>().day;
  const day = isRealDay(linked) ? linked : today;
  const query = useStored(['day', day], () => readDays(core, day, 1));
  const record = query.isError ? undefined : query.data?.[0];
  const { kept = [], missed = [], moved = [] } = record ?? {};
  const over = day < today;
  const ring = record && ringOfDay(record);
  const nothing = record ? <Blank glyph={CircleDashed} title={t('today.day.empty')} /> : <Unread query={query} />;
  return (
    <Screen
      title={words.date(day, { weekday: 'long', month: 'long', year: isOtherYear(day, today) })}
      overline={ring?.total ? t('today.day.share', { ...ring }) : undefined}
      scrolls={false}
    >
      <GroupedList<Entry>
        groups={[
          { title: countedTitle(words, t('today.day.kept'), kept.length), rows: kept },
          {
            title: countedTitle(words, t(over ? 'today.day.missed' : 'today.stillOpen'), missed.length),
            tone: over ? 'late' : undefined,
            rows: missed,
          },
          { title: countedTitle(words, t('today.day.moved'), moved.length), tone: 'warning', rows: moved },
        ]}
        renderRow={(entry) => (
          <PastRow
            item={entry.item}
            remark={moved.includes(entry) ? wentToText(words, entry.dueAt, today) : undefined}
          />
        )}
        footer={kept.length + missed.length + moved.length ? null : nothing}
      />
    </Screen>
  );
}

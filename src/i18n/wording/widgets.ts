import type { ClockTime } from '@/domain/time/days';
import { dueTime } from '@/domain/time/due';
import { LIMITS } from '@/domain/records/limits';
import type { Person } from '@/domain/records/types';
import type { RingName } from '@/domain/today/rings';
import type { SnapshotWording } from '@/domain/widgets/buildSnapshot';
import { PLURAL_STEPS } from '@/domain/widgets/countText';
import type { CountText, Labels, Voice } from '@/domain/widgets/snapshotFormat';
import type { StringKey, Words } from '../words';
import { briefingSentences } from './briefing';
import { partyText, rowDueText } from './item';
import { tooLongText } from './incomingText';
import { separator } from './punctuation';
import { turnText } from './repeats';

const MOST_SPOKEN = 5;

const formsOf = (words: Words, key: StringKey): CountText =>
  PLURAL_STEPS.map((count) => ({ from: count, text: words.t(key, { count }).replace(words.digits(count), '{count}') }));

function labelsIn(words: Words): Labels {
  const { t } = words;
  const ring = (name: RingName): string => t('widgets.ring', { name: t(`today.ring.${name}`) });
  return {
    todayCount: formsOf(words, 'widgets.todayCount'),
    dueTodayCount: formsOf(words, 'widgets.dueTodayCount'),
    lateCount: formsOf(words, 'widgets.lateCount'),
    late: t('widgets.late'),
    rings: { dueToday: ring('dueToday'), iOwe: ring('iOwe'), owedToMe: ring('owedToMe') },
    scopes: { both: t('common.appName'), i_owe: t('item.direction.i_owe'), owed_to_me: t('item.direction.owed_to_me') },
    allClear: t('widgets.allClear'),
    nextPrefix: t('widgets.nextPrefix'),
    empty: t('widgets.empty'),
    openForMore: t('widgets.openForMore'),
    outOfDate: t('widgets.outOfDate'),
    separator: separator(words),
    done: t('item.done'),
    undo: t('common.undo'),
    add: t('item.add'),
    openForBrief: t('widgets.openForBrief'),
  };
}

const voiceIn = (words: Words): Voice => ({
  oweToday: { none: words.t('widgets.voice.nothingOwed'), intro: formsOf(words, 'widgets.voice.owed') },
  whoOwesMe: { none: words.t('widgets.voice.nobodyOwes'), intro: formsOf(words, 'widgets.voice.awaited') },
  more: formsOf(words, 'widgets.voice.more'),
  separator: words.t('widgets.voice.separator'),
  mostSpoken: MOST_SPOKEN,
  captured: words.t('widgets.voice.captured'),
  tooLong: tooLongText(words),
  mostCapturedLength: LIMITS.capturedTextLength,
});

export function snapshotWording(words: Words, people: ReadonlyMap<string, Person>, hidden: boolean): SnapshotWording {
  const { language, rightToLeft } = words;
  return {
    fixed: {
      language,
      rightToLeft,
      digits: words.digits('0123456789'),
      labels: labelsIn(words),
      voice: voiceIn(words),
    },
    due: (due, day) => rowDueText(words, due, day),
    brief: (statement, now) => briefingSentences([statement], { words, people, now, hidden })[0],
    item({ title, direction, personId, dueAt, turn }) {
      const time = dueAt && dueTime(dueAt);
      const name = personId ? people.get(personId)?.name : undefined;
      const quoted = words.quote(title);
      return {
        title: hidden ? words.t('widgets.hiddenTitle') : quoted,
        party: partyText(words, direction, hidden ? undefined : name),
        spoken: name ? words.t(`widgets.voice.${direction}`, { title: quoted, name: words.quote(name) }) : quoted,
        time: time ? words.time(time) : '',
        turn: turn ? turnText(words, turn) : '',
      };
    },
  };
}

/** What the alert says that rings on the day to which an item was snoozed. */
export function snoozedText(words: Words, party: string, time: ClockTime | null): string {
  const when = time ? words.t('widgets.snoozed.timed', { time: words.time(time) }) : words.t('widgets.snoozed.untimed');
  return party + separator(words) + when;
}

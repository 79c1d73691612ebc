import type { Instant } from '../time/days';
import { countText } from './countText';
import type { InboxAction } from './inboxFormat';
import type { Snapshot } from './snapshotFormat';
import { viewOf } from './view';

type VoiceQuestion = 'oweToday' | 'whoOwesMe';

/** What the voice assistant says. */
export function spokenAnswer(
  question: VoiceQuestion,
  snapshot: Snapshot,
  now: Instant,
  actions: readonly InboxAction[] = [],
): string {
  const { voice, labels } = snapshot;
  const onlyDue = question === 'oweToday';
  const view = viewOf(snapshot, now, actions, onlyDue ? 'i_owe' : 'owed_to_me');
  if (!view) return labels.outOfDate;
  const count = onlyDue ? view.todayCount + view.lateCount : view.openCount;
  if (!count) return voice[question].none;

  const parts = view.rows
    .filter(({ ticked, dueDay }) => !ticked && (!onlyDue || (dueDay !== null && dueDay <= view.date)))
    .slice(0, voice.mostSpoken)
    .map(({ spoken }) => spoken);
  if (count > parts.length) parts.push(countText(snapshot, voice.more, count - parts.length));
  return countText(snapshot, voice[question].intro, count) + parts.join(voice.separator);
}

// Holds the Swift that runs while the app is closed to the TypeScript readers, on files that each side wrote.
import assert from 'node:assert/strict';
import { before, describe, test } from 'node:test';
import { addDays, dayOf, startOfDay } from '@/domain/time/days';
import { alertsAfter } from '@/domain/widgets/alerts';
import { spokenAnswer } from '@/domain/widgets/answers';
import { countText } from '@/domain/widgets/countText';
import { outcomesOf } from '@/domain/widgets/outcomes';
import { SCOPES } from '@/domain/widgets/snapshotFormat';
import { viewOf } from '@/domain/widgets/view';
import { responseKey } from '@/services/items/alertAndWidgetTaps';
import { compile, COUNTS, play, type Played } from './program';
import { storiesFrom, type Step, type Story } from './stories';

/** Cairo, Beirut and Santiago skip midnight when summer time starts. */
const ZONES = ['Asia/Riyadh', 'Africa/Cairo', 'Asia/Beirut', 'America/Santiago', 'Europe/London', 'Pacific/Auckland'];
const STORIES_PER_ZONE = 40;

type Outcome = Story & Played;

const isRecorded = ({ snapshot }: Story, { kind, text = '' }: Step): boolean =>
  kind !== 'followUp' && text.length <= snapshot.voice.mostCapturedLength;

function checkInbox(story: Outcome): void {
  const expected = story.steps
    .filter((step) => isRecorded(story, step))
    .map(({ alertId, ...step }, index) => ({
      ...step,
      version: 1,
      id: alertId ? responseKey(alertId, step.kind as 'done') : story.actions[index]?.id,
      ...(step.itemId && { origin: alertId ? 'notification' : 'widget' }),
    }));
  assert.deepEqual(story.actions, expected);
  assert.equal(new Set(story.actions.map(({ id }) => id)).size, expected.length);
  assert.equal(story.snapshotJson, JSON.stringify(story.snapshot));
}

function checkViews({ snapshot, moments, actions, seen, counts }: Outcome): void {
  const expected = moments.map((now) => ({
    views: SCOPES.map((scope) => viewOf(snapshot, now, actions, scope)),
    answers: [spokenAnswer('oweToday', snapshot, now, actions), spokenAnswer('whoOwesMe', snapshot, now, actions)],
  }));
  assert.deepEqual(seen, expected);
  assert.deepEqual(
    counts,
    COUNTS.map((count) => countText(snapshot, snapshot.labels.todayCount, count)),
  );
}

function checkReplies(story: Outcome): void {
  const { snapshot, steps, actions, replies } = story;
  steps.forEach((step, index) => {
    const reply = replies[index];
    const { captured, tooLong } = snapshot.voice;
    if (step.text) return assert.equal(reply, isRecorded(story, step) ? captured : tooLong);
    if (!isRecorded(story, step)) return assert.equal(reply, null);

    const pendingAfter = (last: number): string[] => {
      const taken = actions.filter(({ at }) => at <= last);
      return alertsAfter(snapshot, step.at, taken).map(
        ({ content, fireAt }) =>
          `${content.id} ${fireAt} ${content.title} ${content.timeSensitive} ${content.dataJson}`,
      );
    };
    assert.ok(reply && typeof reply === 'object');
    const kept = pendingAfter(step.at - 1).filter((alert) => !reply.cancel.some((id) => alert.startsWith(`${id} `)));
    assert.deepEqual([...kept, ...reply.schedule].sort(), pendingAfter(step.at).sort());
  });
}

function checkTimeline({ snapshot, moments: [now = 0], actions, turningPoints }: Outcome): void {
  const midnights = snapshot.days
    .filter(({ date }) => date >= dayOf(now))
    .map(({ date }) => startOfDay(addDays(date, 1)));
  const undoEnds = [...outcomesOf(snapshot, actions).values()]
    .flatMap(({ doneAt }) => (doneAt === null ? [] : doneAt + snapshot.undoMilliseconds))
    .filter((end) => end > now);
  const briefChanges = snapshot.days
    .filter(({ date }) => date === dayOf(now) || date === addDays(dayOf(now), 1))
    .flatMap(({ brief }) => brief.spans.map(({ from }) => from))
    .filter((from) => from > now);
  assert.deepEqual(
    turningPoints,
    [...new Set([now, ...undoEnds, ...briefChanges, ...midnights])].sort((a, b) => a - b),
  );
}

compile();

ZONES.forEach((zone, seed) => {
  describe(zone, () => {
    let stories: Outcome[] = [];
    before(async () => {
      process.env.TZ = zone;
      stories = play(await storiesFrom(seed, STORIES_PER_ZONE));
      assert.equal(stories.length, STORIES_PER_ZONE);
    });

    test('the app reads each action that Swift wrote', () => stories.forEach(checkInbox));
    test('widgets and Siri say what the TypeScript readers say', () => stories.forEach(checkViews));
    test('Done, Undo and Snooze leave the right alerts pending', () => stories.forEach(checkReplies));
    test('the timeline turns at each midnight, as each Undo ends and as the brief changes', () =>
      stories.forEach(checkTimeline));
  });
});

test('a snapshot of another version shows nothing, and taps are still kept', async () => {
  const [story] = await storiesFrom(1, 1);
  assert.ok(story);
  const steps = [{ at: 1, kind: 'done', itemId: 'a' }];
  const [played] = play([{ ...story, steps, snapshot: { ...story.snapshot, version: 1 } }]);
  assert.equal(played?.seen, undefined);
  assert.equal(played?.actions.length, 1);
});

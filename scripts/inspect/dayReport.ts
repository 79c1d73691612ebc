import { tallyEveryone } from '@/data/ledger/tallies';
import { idsOf } from '@/domain/common/collections';
import { instantAt } from '@/domain/time/days';
import { dueBefore, dueBetween } from '@/domain/time/dueRanges';
import { groupLedgers, SECTIONS, type Ledger } from '@/domain/ledger/sections';
import { balancesByPerson, NO_BALANCE, onTimeRecord } from '@/domain/people/personRecord';
import { startWith } from '@/domain/today/priority';
import { ringsFor } from '@/domain/today/rings';
import { longestWait } from '@/domain/today/waits';
import { viewOf } from '@/domain/widgets/view';
import type { Alert } from '@/platform/scheduler/types';
import type { Core, CoreState } from '@/services/core/types';
import type { Plan } from '@/services/nudges/planStore';
import { snapshotOf } from '@/services/widgets/snapshot';
import { printWallTime } from './wallTime';

const WIDGET_ROWS = 3;

const sectionIds = (ledger: Ledger): object =>
  Object.fromEntries(SECTIONS.map((section) => [section, idsOf(ledger[section])]));

async function peopleReport(core: Core): Promise<{ id: string }[]> {
  const { open, people, today } = core.state.getState();
  const balances = balancesByPerson(open, today);
  const tallies = await core.read(tallyEveryone);
  return Array.from(people.keys(), (id) => {
    const balance = balances.get(id) ?? NO_BALANCE;
    const { closed, onTimePercent } = onTimeRecord(...(tallies.get(id) ?? []));
    return { id, iOwe: balance.i_owe, owedToMe: balance.owed_to_me, closed, onTimePercent };
  });
}

/** What the medium widget will show on each day of the snapshot, if nothing is ticked. */
function widgetReport(state: CoreState): object[] {
  const snapshot = snapshotOf(state);
  return snapshot.days
    .flatMap(({ date }) => viewOf(snapshot, instantAt(date, '12:00')) ?? [])
    .map(({ date, todayCount, lateCount, rows }) => ({
      date,
      todayCount,
      lateCount,
      next: idsOf(rows.slice(0, WIDGET_ROWS)),
    }));
}

type DayReport = Record<string, unknown> & { people: { id: string }[] };

/** What the screens, the scheduler and the widgets hold. */
export async function dayReport(core: Core, { nudges }: Plan, pending: readonly Alert[]): Promise<DayReport> {
  const state = core.state.getState();
  const { open, done, today, settings } = state;
  const ledgers = groupLedgers(open, today, settings);
  return {
    ledger: { i_owe: sectionIds(ledgers.i_owe), owed_to_me: sectionIds(ledgers.owed_to_me) },
    people: await peopleReport(core),
    rings: ringsFor(open, done, today),
    brief: {
      late: idsOf(dueBefore(open, today)),
      today: idsOf(dueBetween(open, today, today)),
      longestWait: longestWait(open, today),
    },
    startWith: startWith(open, state.now)?.item.id ?? null,
    nudges: nudges.map(({ itemId, kind, fireAt, silent }) => ({ itemId, kind, fireAt: printWallTime(fireAt), silent })),
    notifications: pending.map(({ fireAt, data: { kind, itemIds } }) => ({
      fireAt: printWallTime(fireAt),
      kind,
      itemIds,
    })),
    widget: widgetReport(state),
  };
}

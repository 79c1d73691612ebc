import { localValue } from '@/data/database/localValues';
import { groupBy } from '@/domain/common/collections';
import { mergedInLedgerOrder } from '@/domain/ledger/sections';
import type { Item } from '@/domain/records/types';
import { UNDO_MILLISECONDS } from '@/domain/widgets/buildSnapshot';
import { INBOX_VERSION, type ItemAction } from '@/domain/widgets/inboxFormat';
import type { Scope, Snapshot } from '@/domain/widgets/snapshotFormat';
import { viewOf, type WidgetView } from '@/domain/widgets/view';
import type { Core, CoreState } from '../core/types';
import { wordsIn } from '../core/words';
import { applyTap } from '../items/alertAndWidgetTaps';
import { snapshotOf } from './snapshot';

/** By widget id. A widget that is not listed shows both ledgers. */
type Scopes = Partial<Record<number, Scope>>;

export interface WidgetContent {
  snapshot: Snapshot;
  scopes: Scopes;
  /** Android keeps a still picture, so it says which day the picture is of. */
  dateText: string;
  /** Shown in place of all else: the data could not be read, or the last press was not saved. */
  failure?: string;
  view(scope: Scope): WidgetView | null;
}

/** The widgets that the app draws itself, on Android and in the gallery. Their buttons change the database directly. */
export interface DrawnWidgets {
  content(): Promise<WidgetContent>;
  /** It never rejects: `content` tells of a failure. */
  press(button: 'done' | 'undo', itemId: string): Promise<void>;
  setScope(widgetId: number, scope: Scope | undefined): Promise<void>;
}

const storedScopes = localValue<Scopes>('widgetScopes', {});

interface Tick {
  action: ItemAction;
  /** What was open just before it. */
  openBefore: readonly Item[];
}

const seriesOf = ({ id, turn }: Item): string => turn?.seriesId ?? id;

/**
 * An item that was just ticked goes into the snapshot as it was before, with its series, and its tick beside it. The
 * reader then keeps every row in place, just as it does on iOS.
 */
function withTicksHeld(state: CoreState, ticks: readonly Tick[]): Pick<WidgetContent, 'snapshot' | 'view'> {
  const held = ticks.flatMap(({ action, openBefore }) => {
    const item = state.done.find(({ id, completedAt }) => id === action.itemId && completedAt === action.at);
    return item ? { action, item, before: openBefore.filter((each) => seriesOf(each) === seriesOf(item)) } : [];
  });
  const bySeries = groupBy(held, ({ item }) => seriesOf(item));
  const restored = [...bySeries.values()].flatMap(([first]) => first?.before ?? []);
  const snapshot = snapshotOf(state, {
    dayCount: 1,
    open: mergedInLedgerOrder(
      state.open.filter((item) => !bySeries.has(seriesOf(item))),
      restored,
    ),
    done: state.done.filter((done) => !held.some(({ item }) => item === done)),
  });
  const actions = held.map(({ action }) => action);
  return { snapshot, view: (scope) => viewOf(snapshot, state.now, actions, scope) };
}

export function createDrawnWidgets(core: Core): DrawnWidgets {
  let ticks: Tick[] = [];
  let failureShownUntil = 0;

  return {
    async content() {
      const scopes = await core
        .wake()
        .then(() => core.read(storedScopes.read))
        .catch(() => null);
      const state = core.state.getState();
      const { t, date } = wordsIn(state);
      ticks = ticks.filter(({ action }) => state.now < action.at + UNDO_MILLISECONDS);
      const saveFailure = state.now < failureShownUntil ? t('common.saveFailed') : undefined;
      return {
        ...withTicksHeld(state, ticks),
        scopes: scopes ?? {},
        dateText: date(state.today, { weekday: 'short' }),
        failure: scopes ? saveFailure : t('common.readFailed'),
      };
    },

    async press(kind, itemId) {
      const [id, at, origin] = [core.newId(), core.now(), 'widget'] as const;
      const action = { version: INBOX_VERSION, id, at, kind, itemId, origin } as const;
      const hold = async (): Promise<void> => void ticks.push({ action, openBefore: core.state.getState().open });
      const tap = { key: id, action: kind, itemId, at, origin };
      // Both are queued at once, so nothing comes between the look and the tap.
      await Promise.all([kind === 'done' && core.read(hold), applyTap(core, tap)]).catch(() => {
        failureShownUntil = core.now() + UNDO_MILLISECONDS;
      });
    },

    setScope: (widgetId, scope) =>
      core.write('widget', async ({ db }) =>
        storedScopes.write(db, { ...(await storedScopes.read(db)), [widgetId]: scope }),
      ),
  };
}

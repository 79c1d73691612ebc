import { localValue } from '@/data/database/localValues';
import { inLedgerOrder } from '@/domain/ledger/sections';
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

/**
 * An item that was just ticked goes into the snapshot as still open, with its tick beside it. The reader then keeps
 * its row in place, just as it does on iOS.
 */
function withTicksHeld(state: CoreState, ticks: readonly ItemAction[]): Pick<WidgetContent, 'snapshot' | 'view'> {
  const finishes = (tick: ItemAction, item: Item): boolean => tick.itemId === item.id && tick.at === item.completedAt;
  const held = state.done.filter((item) => ticks.some((tick) => finishes(tick, item)));
  const heldTicks = ticks.filter((tick) => held.some((item) => finishes(tick, item)));
  const reopened = held.map((item): Item => ({ ...item, status: 'open', completedAt: null }));
  const snapshot = snapshotOf(state, {
    dayCount: 1,
    open: held.length ? inLedgerOrder([...state.open, ...reopened]) : state.open,
    done: state.done.filter((item) => !held.includes(item)),
  });
  return { snapshot, view: (scope) => viewOf(snapshot, state.now, heldTicks, scope) };
}

export function createDrawnWidgets(core: Core): DrawnWidgets {
  let ticks: ItemAction[] = [];
  let failureShownUntil = 0;

  return {
    async content() {
      const scopes = await core
        .wake()
        .then(() => core.read(storedScopes.read))
        .catch(() => null);
      const state = core.state.getState();
      const { t, date } = wordsIn(state);
      ticks = ticks.filter(({ at }) => state.now < at + UNDO_MILLISECONDS);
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
      if (kind === 'done') ticks.push({ version: INBOX_VERSION, id, at, kind, itemId, origin });
      await applyTap(core, { key: id, action: kind, itemId, at, origin }).catch(() => {
        failureShownUntil = core.now() + UNDO_MILLISECONDS;
      });
    },

    setScope: (widgetId, scope) =>
      core.write('widget', async ({ db }) =>
        storedScopes.write(db, { ...(await storedScopes.read(db)), [widgetId]: scope }),
      ),
  };
}

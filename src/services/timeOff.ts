import type { Item } from '@/domain/records/types';
import { idsOf } from '@/domain/common/collections';
import type { Day } from '@/domain/time/days';
import { onDay } from '@/domain/time/due';
import { withPeriod, type PeriodChange } from '@/domain/time/timeOff';
import type { Core, Undo } from './core/types';
import { writeUndoably } from './core/undo';
import { moveItems, skipItems } from './items/changes';
import { putSettings } from './settings';

export const changeTimeOff = (core: Core, change: PeriodChange): Promise<Undo | null> =>
  writeUndoably(core, (writer) => {
    const { settings, today } = core.state.getState();
    return putSettings(writer, { timeOff: withPeriod(settings.timeOff, change, today) });
  });

/** Such a series has a turn on the first day back anyway, so its turn inside time off is skipped, not moved. */
export const isOfWorkingDays = ({ turn }: Item): boolean => turn?.repeat.pattern.unit === 'workingDay';

export const moveOutOfTimeOff = (core: Core, items: readonly Item[], day: Day): Promise<Undo | null> =>
  writeUndoably(core, async (writer) => {
    await skipItems(writer, idsOf(items.filter(isOfWorkingDays)));
    await moveItems(writer, idsOf(items.filter((item) => !isOfWorkingDays(item))), {
      to: ({ dueAt }) => onDay(dueAt, day),
    });
  });

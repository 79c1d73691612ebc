import { useState, type ReactElement } from 'react';
import { useLargeText, useWords } from '@/components/core/Appearance';
import { Button } from '@/components/core/Button';
import { Text } from '@/components/core/Text';
import { Sheet } from '@/components/layout/Sheet';
import { RowGroup } from '@/components/lists/RowGroup';
import type { Day } from '@/domain/time/days';
import { daysAround, dueWhileAway } from '@/domain/time/timeOff';
import type { TimeOff } from '@/domain/time/workingTime';
import { ChoiceRow } from '@/features/item';
import { attemptUndoably } from '@/hooks/useAttempt';
import { useCore } from '@/hooks/useCore';
import { plainDue } from '@/i18n/wording/dates';
import { core } from '@/services/core/live';
import { isOfWorkingDays, moveOutOfTimeOff } from '@/services/timeOff';

const SHOWN_AT_FIRST = 20;

/** Offers to move what is due inside a period that has just been saved. */
export function MoveOffer({ period, onClose }: { period: TimeOff; onClose: () => void }): ReactElement {
  const words = useWords();
  const { t } = words;
  const today = useCore((state) => state.today);
  const week = useCore((state) => state.settings);
  // Pinned, three buttons of large text would leave no room for the list.
  const pinsButtons = !useLargeText();
  const [inside] = useState(() => dueWhileAway(core.state.getState().open, period, today));
  const [staying, setStaying] = useState<readonly string[]>([]);
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  const chosen = inside.filter(({ id }) => !staying.includes(id));
  const { before, back } = daysAround(period, today, week);

  const toggle = (id: string): void =>
    setStaying((ids) => (ids.includes(id) ? ids.filter((each) => each !== id) : [...ids, id]));
  const moveButton = (day: Day, side: 'back' | 'before'): ReactElement => {
    const when = plainDue(words, day, today);
    const move = async (): Promise<void> => {
      const message = t('timeOff.move.moved', { when });
      if (await attemptUndoably(() => moveOutOfTimeOff(core, chosen, day), message)) onClose();
    };
    return (
      <Button
        label={t(`timeOff.move.${side}`, { when })}
        look={side === 'back' ? 'filled' : 'soft'}
        disabled={!chosen.length}
        onPress={move}
      />
    );
  };

  const buttons = (
    <>
      {moveButton(back, 'back')}
      {before && moveButton(before, 'before')}
      <Button label={t('timeOff.move.leave')} look="plain" onPress={onClose} />
    </>
  );
  return (
    <Sheet title={t('timeOff.move.title')} onClose={onClose} footer={pinsButtons && buttons}>
      <Text tone="muted">{t('timeOff.move.hint')}</Text>
      <RowGroup>
        {inside.slice(0, shown).map((item) => (
          <ChoiceRow key={item.id} item={item} chosen={!staying.includes(item.id)} onToggle={toggle} />
        ))}
      </RowGroup>
      {shown < inside.length && (
        <Button
          look="plain"
          label={t('nudges.settings.showAll', { total: inside.length })}
          onPress={() => setShown(inside.length)}
        />
      )}
      {chosen.some(isOfWorkingDays) && (
        <Text variant="caption" tone="muted">
          {t('timeOff.move.skipped')}
        </Text>
      )}
      {!pinsButtons && buttons}
    </Sheet>
  );
}

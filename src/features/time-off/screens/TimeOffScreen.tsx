import type { ReactElement } from 'react';
import { useWords } from '@/components/core/Appearance';
import { Button } from '@/components/core/Button';
import { DiscardGuard } from '@/components/forms/DiscardGuard';
import { FieldError } from '@/components/forms/Field';
import { Screen } from '@/components/layout/Screen';
import { useCore } from '@/hooks/useCore';
import { FeastChips } from '../components/FeastChips';
import { MoveOffer } from '../components/MoveOffer';
import { PeriodFields } from '../components/PeriodFields';
import { usePeriodForm } from '../hooks/usePeriodForm';

/** Adds or edits one period: days away, or days with other hours. */
export function TimeOffScreen(): ReactElement {
  const { t } = useWords();
  const { workStart, workEnd } = useCore(({ settings }) => settings);
  const form = usePeriodForm();
  const footer = (
    <>
      {!!form.fault && <FieldError>{form.fault}</FieldError>}
      <Button label={t('common.save')} onPress={form.save} />
    </>
  );
  return (
    <Screen kind="form" title={t('timeOff.title')} footer={footer}>
      <PeriodFields period={form.period} usualHours={{ workStart, workEnd }} onChange={form.change} />
      {form.exists ? (
        <Button look="plain" hue="late" label={t('timeOff.remove')} onPress={form.remove} />
      ) : (
        <FeastChips period={form.period} onChange={form.change} />
      )}
      {form.crowded && <MoveOffer period={form.crowded} onClose={form.leave} />}
      <DiscardGuard unsaved={form.unsaved} />
    </Screen>
  );
}

import { useState, type ReactElement } from 'react';
import { useWords } from '@/components/core/Appearance';
import { Button } from '@/components/core/Button';
import { Field } from '@/components/forms/Field';
import { readTypedDue } from '@/domain/capture';
import { dueAnswered } from '@/domain/followUp/answers';
import { dueDay, type Due } from '@/domain/time/due';
import { useCore } from '@/hooks/useCore';
import { fullDue } from '@/i18n/wording/dates';

/** A date in words. The button says how they were read, before anything moves. */
export function TypedAnswer({ dueAt, onPick }: { dueAt: Due | null; onPick: (due: Due) => void }): ReactElement {
  const words = useWords();
  const { t } = words;
  const now = useCore((state) => state.now);
  const today = useCore((state) => state.today);
  const locale = useCore((state) => state.locale);
  const week = useCore((state) => state.settings);
  const [typed, setTyped] = useState('');
  const [tried, setTried] = useState(false);
  const moment = typed.trim() ? readTypedDue(typed, { now, locale, week }) : null;
  const due = moment && dueAnswered(dueAt, moment, today);
  const fault = !due ? 'unread' : dueDay(due) < today ? 'past' : due === dueAt ? 'same' : null;
  const pick = (): void => (due && !fault ? onPick(due) : setTried(true));
  return (
    <>
      <Field
        label={t('followUp.answer.typed')}
        placeholder={t('followUp.answer.example')}
        value={typed}
        error={fault && (tried || due) ? t(`followUp.answer.faults.${fault}`) : null}
        returnKeyType="done"
        onChangeText={(text) => {
          setTyped(text);
          setTried(false);
        }}
        onSubmitEditing={pick}
        onBlur={() => setTried(typed.trim() !== '')}
      />
      {due && !fault && (
        <Button look="soft" label={t('followUp.answer.moveTo', { due: fullDue(words, due, today) })} onPress={pick} />
      )}
    </>
  );
}

import { useState, type ReactElement } from 'react';
import { useWords } from '@/components/core/Appearance';
import type { Item } from '@/domain/records/types';
import { forgotten } from '@/domain/today/dayView';
import { PickDateSheet } from '@/features/item';
import { attemptUndoably } from '@/hooks/useAttempt';
import { useCore } from '@/hooks/useCore';
import { core } from '@/services/core/live';
import { keepWaiting } from '@/services/items/revisiting';
import { ActionRow, ItemChip } from './ActionRow';
import { Section } from './Section';

function ForgottenRow({ item }: { item: Item }): ReactElement {
  const { t } = useWords();
  const [dating, setDating] = useState(false);
  const wait = (): void => void attemptUndoably(() => keepWaiting(core, item.id), t('today.forgotten.kept'));
  return (
    <ActionRow item={item}>
      <ItemChip item={item} label={t('today.forgotten.date')} onPress={() => setDating(true)} />
      <ItemChip item={item} label={t('today.forgotten.keep')} onPress={wait} />
      {dating && <PickDateSheet item={item} onClose={() => setDating(false)} />}
    </ActionRow>
  );
}

/** Undated promises get no nudge, so Today brings back those left alone for long. */
export function Forgotten({ open }: { open: readonly Item[] }): ReactElement | null {
  const { t } = useWords();
  const today = useCore((state) => state.today);
  const followUps = useCore((state) => state.followUps);
  const items = forgotten(open, followUps, today);
  if (!items.length) return null;
  return (
    <Section title={t('today.forgotten.title')}>
      {items.map((item) => (
        <ForgottenRow key={item.id} item={item} />
      ))}
    </Section>
  );
}

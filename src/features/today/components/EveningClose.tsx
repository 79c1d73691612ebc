import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useWords } from '@/components/core/Appearance';
import { Card } from '@/components/core/Card';
import { Chip, Chips } from '@/components/core/Chip';
import { Text } from '@/components/core/Text';
import { idsOf } from '@/domain/common/collections';
import type { Item } from '@/domain/records/types';
import { isClosingTime, leftToSettle } from '@/domain/today/dayView';
import { itemActions } from '@/features/item';
import { useCore } from '@/hooks/useCore';
import { radius, space } from '@/theme/metrics';

function Offer({ due }: { due: readonly Item[] }): ReactElement | null {
  const { t } = useWords();
  const { finish, snooze, skip, cancel } = itemActions;
  const now = useCore((state) => state.now);
  const left = leftToSettle(due, now);
  const ids = idsOf(left);
  // Letting one evening go must not end a series.
  const letGo = left.some(({ turn }) => turn) ? skip : cancel;
  if (!ids.length) return null;
  const title = t('today.close.title', { count: ids.length });
  const labelled = (action: string): { label: string; spokenLabel: string } => ({
    label: action,
    spokenLabel: t('item.actionOn', { action: t('today.close.name'), title: action }),
  });
  return (
    <Card style={styles.card}>
      <Text variant="label">{title}</Text>
      <Chips>
        <Chip {...labelled(t('today.close.done', { count: ids.length }))} hue="owedToMe" onPress={() => finish(ids)} />
        <Chip {...labelled(t('calendar.tomorrow'))} hue="accent" onPress={() => snooze(ids)} />
        <Chip {...labelled(t('today.close.letGo'))} onPress={() => letGo(ids)} />
      </Chips>
    </Card>
  );
}

/** After working hours, one tap settles all that is still open today, and one Undo takes it back. */
export function EveningClose({ due }: { due: readonly Item[] }): ReactElement | null {
  return useCore(({ now, settings }) => isClosingTime(now, settings)) ? <Offer due={due} /> : null;
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: space.md - 2, paddingBottom: space.xs, borderRadius: radius.list },
});

import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionTile } from '@/components/core/ActionTile';
import { useLargeText, useWords } from '@/components/core/Appearance';
import type { Due } from '@/domain/time/due';
import { isPostponement, snoozedDue } from '@/domain/ledger/moving';
import type { Item } from '@/domain/records/types';
import { useCore } from '@/hooks/useCore';
import { space } from '@/theme/metrics';
import { itemActions } from '../itemActions';
import { DueSheet } from './DueSheet';

interface Props {
  item: Item;
  disabled: boolean;
  onClose: (how: 'skip' | 'cancel') => void;
}

/** All that can be done with an open promise besides finishing it. */
export function OpenItemActions({ item: { id, dueAt, turn }, disabled, onClose }: Props): ReactElement {
  const { t } = useWords();
  const navigation = useNavigation();
  const largeText = useLargeText();
  const today = useCore((state) => state.today);
  const [postponing, setPostponing] = useState(false);
  const postpone = t('item.detail.postpone');
  const refuse = (due: Due): string | null => (dueAt && !isPostponement(dueAt, due) ? t('item.detail.notLater') : null);
  const tiles = [
    { label: postpone, glyph: CalendarClock, onPress: () => setPostponing(true) },
    { label: t('item.followUp'), glyph: MessageCircle, onPress: () => navigation.navigate('FollowUp', { id }) },
    ...(turn ? [{ label: t('repeat.skip'), glyph: SkipForward, onPress: () => onClose('skip') }] : []),
    {
      label: t(turn ? 'repeat.cancel' : 'item.detail.cancel'),
      glyph: Ban,
      hue: 'late' as const,
      wide: true,
      onPress: () => onClose('cancel'),
    },
  ];
  return (
    <View style={[styles.tiles, !largeText && styles.across]}>
      {tiles.map(({ wide, ...tile }) => (
        <View key={tile.label} style={!largeText && [styles.place, (wide || turn) && styles.wide]}>
          <ActionTile {...tile} disabled={disabled} />
        </View>
      ))}
      {postponing && (
        <DueSheet
          title={t('item.detail.postponeTo')}
          confirmLabel={postpone}
          initial={snoozedDue(dueAt, today)}
          refuse={refuse}
          onPick={(due) => itemActions.postpone([id], due)}
          onClose={() => setPostponing(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { gap: space.sm },
  across: { flexDirection: 'row', flexWrap: 'wrap' },
  // A tile takes a line of its own before its label is squeezed.
  place: { flexDirection: 'row', flexGrow: 1, flexBasis: 92 },
  wide: { flexBasis: 136 },
});

import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionTile } from '@/components/core/ActionTile';
import { useLargeText, useWords } from '@/components/core/Appearance';
import type { Due } from '@/domain/time/due';
import { isPostponement, snoozedDue } from '@/domain/ledger/moving';
import type { Item } from '@/domain/records/types';
import { useCore } from '@/hooks/useCore';
import { space } from '@/theme/metrics';
import { useItemActions } from '../hooks/useItemActions';
import { DueSheet } from './DueSheet';

interface Props {
  item: Item;
  disabled: boolean;
  onCancel: () => void;
}

/** All that can be done with an open promise besides finishing it. */
export function OpenItemActions({ item: { id, dueAt }, disabled, onCancel }: Props): ReactElement {
  const { t } = useWords();
  const navigation = useNavigation();
  const { moveTo } = useItemActions();
  const today = useCore((state) => state.today);
  const [postponing, setPostponing] = useState(false);
  const postpone = t('item.detail.postpone');
  const refuse = (due: Due): string | null => (dueAt && !isPostponement(dueAt, due) ? t('item.detail.notLater') : null);
  return (
    <View style={[styles.tiles, !useLargeText() && styles.across]}>
      <ActionTile label={postpone} glyph={CalendarClock} disabled={disabled} onPress={() => setPostponing(true)} />
      <ActionTile
        label={t('item.followUp')}
        glyph={MessageCircle}
        disabled={disabled}
        onPress={() => navigation.navigate('FollowUp', { id })}
      />
      <ActionTile label={t('item.detail.cancel')} glyph={Ban} hue="late" disabled={disabled} onPress={onCancel} />
      {postponing && (
        <DueSheet
          title={t('item.detail.postponeTo')}
          confirmLabel={postpone}
          initial={snoozedDue(dueAt, today)}
          refuse={refuse}
          onPick={(due) => moveTo([id], due)}
          onClose={() => setPostponing(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { gap: space.sm },
  across: { flexDirection: 'row' },
});

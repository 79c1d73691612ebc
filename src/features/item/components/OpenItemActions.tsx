import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors, useLargeText, useWords } from '@/components/Appearance';
import { Icon, type Glyph } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { Due } from '@/domain/due';
import { isPostponement, snoozedDue } from '@/domain/moving';
import type { Item } from '@/domain/records';
import { useCore } from '@/hooks/useCore';
import type { Hue } from '@/theme/colors';
import { radius, space } from '@/theme/metrics';
import { useItemActions } from '../hooks/useItemActions';
import { DueSheet } from './DueSheet';

interface TileProps {
  label: string;
  glyph: Glyph;
  hue?: Hue;
  disabled: boolean;
  onPress: () => void;
}

function Tile({ glyph, hue = 'accent', ...touch }: TileProps): ReactElement {
  const backgroundColor = useColors().card;
  return (
    <Touchable {...touch} style={[styles.tile, !useLargeText() && styles.share, { backgroundColor }]}>
      <Icon glyph={glyph} size={22} tone={hue} />
      <Text variant="label" tone={hue} centered>
        {touch.label}
      </Text>
    </Touchable>
  );
}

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
      <Tile label={postpone} glyph={CalendarClock} disabled={disabled} onPress={() => setPostponing(true)} />
      <Tile
        label={t('item.followUp')}
        glyph={MessageCircle}
        disabled={disabled}
        onPress={() => navigation.navigate('FollowUp', { id })}
      />
      <Tile label={t('item.detail.cancel')} glyph={Ban} hue="late" disabled={disabled} onPress={onCancel} />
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
  tile: { alignItems: 'center', gap: 2, paddingHorizontal: space.xs, paddingVertical: 10, borderRadius: radius.list },
  share: { flex: 1, justifyContent: 'flex-start' },
});

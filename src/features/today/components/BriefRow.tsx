import { useNavigation } from '@react-navigation/native';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLargeText, useNarrow, useWords } from '@/components/core/Appearance';
import { RoundButton } from '@/components/core/RoundButton';
import { Row } from '@/components/lists/Row';
import { RowGroup } from '@/components/lists/RowGroup';
import { Sheet } from '@/components/layout/Sheet';
import type { Item } from '@/domain/records/types';
import { ItemRow, useItemActions } from '@/features/item';
import { space } from '@/theme/metrics';

function RowActions({ item, late }: { item: Item; late?: boolean }): ReactElement {
  const { t, quote } = useWords();
  const navigation = useNavigation();
  const { snooze } = useItemActions();
  const [offering, setOffering] = useState(false);
  const largeText = useLargeText();
  const hasRoom = (!useNarrow() && item.urgency !== 'high') || largeText;
  const { id, title } = item;
  const followUp = (): void => {
    setOffering(false);
    navigation.navigate('FollowUp', { id });
  };
  const putOff = (): void => {
    setOffering(false);
    void snooze([id]);
  };
  return (
    <View style={[styles.actions, !largeText && styles.atEdge]}>
      {late && hasRoom && (
        <RoundButton
          selected
          glyph={MessageCircle}
          label={t('item.actionOn', { action: t('item.followUp'), title })}
          onPress={followUp}
        />
      )}
      <RoundButton
        bare
        glyph={EllipsisVertical}
        label={t('item.actionOn', { action: t('today.more'), title })}
        onPress={() => setOffering(true)}
      />
      {offering && (
        <Sheet title={quote(title)} onClose={() => setOffering(false)}>
          <RowGroup>
            <Row title={t('item.snooze')} glyph={AlarmClock} onPress={putOff} />
            <Row title={t('item.followUp')} glyph={MessageCircle} onPress={followUp} />
          </RowGroup>
        </Sheet>
      )}
    </View>
  );
}

/** Every row offers Snooze and Follow up. A late one has Follow up at hand, where there is room. */
export function BriefRow({ item, late }: { item: Item; late?: boolean }): ReactElement {
  return <ItemRow item={item} trailing={<RowActions item={item} late={late} />} />;
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row' },
  atEdge: { marginStart: -space.xs, marginEnd: -space.md },
});

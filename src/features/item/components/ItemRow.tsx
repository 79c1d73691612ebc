import { useNavigation } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Reply from 'lucide-react-native/icons/reply';
import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors, useLargeText, useNarrow, useWords } from '@/components/core/Appearance';
import { RoundButton } from '@/components/core/RoundButton';
import { Touchable } from '@/components/core/Touchable';
import { awaitsAnswer } from '@/domain/followUp/answers';
import { isLate } from '@/domain/ledger/sections';
import type { Item } from '@/domain/records/types';
import { isUrgent } from '@/domain/today/priority';
import { radius, ROW_TITLE_INSET, space } from '@/theme/metrics';
import { styleFor } from '@/theme/painted';
import { itemActions } from '../itemActions';
import { summaryOf, useStanding } from '../hooks/useItemSummary';
import { AnswerSheet } from './chase/AnswerSheet';
import { CheckCircle } from './CheckCircle';
import { ItemLines } from './ItemLines';
import { RowMenu } from './RowMenu';

interface Props {
  item: Item;
  /** Said in place of where it stands today, in a list about another time. */
  remark?: string;
  /** Follow up is offered beside the row, so the row need not. */
  followedUpBeside?: boolean;
  /** Shows the tick on an item that is drawn as it was when open. */
  ticked?: boolean;
  /** Asked at each tap, so that letting go of a swipe is not taken for one. */
  ignoresTaps?: () => boolean;
}

/** Three dots from one view. */
function Dots(): ReactElement {
  const { muted } = useColors();
  const dots = styleFor(`dots ${muted}`, () => ({
    backgroundColor: muted,
    boxShadow: `0 -7px ${muted}, 0 7px ${muted}`,
  }));
  return <View style={[styles.dot, dots]} />;
}

/** The one row of every list. The circle finishes or reopens, a tap opens, and a long press or the dots give the menu. */
export const ItemRow = memo(function ItemRow({ item, remark, followedUpBeside, ticked, ignoresTaps }: Props) {
  const words = useWords();
  const { t } = words;
  const navigation = useNavigation();
  const { finish, reopen } = itemActions;
  const standing = useStanding(item);
  const summary = summaryOf(words, item, standing, remark);
  const nextStep = awaitsAnswer(item, standing.followUp) ? 'answer' : isLate(item, standing.today) && 'chase';
  const stacked = useLargeText();
  const narrow = useNarrow();
  // The id, since a list may hand this row another promise while its menu is open.
  const [shown, show] = useState<{ id: string; Panel: typeof RowMenu } | null>(null);
  const { id, title, status } = item;
  const isOpen = status === 'open';
  const chases = isOpen && nextStep === 'chase' && !followedUpBeside && !stacked && (!narrow || isUrgent(item));
  const openMenu = (): unknown => ignoresTaps?.() || show({ id, Panel: RowMenu });

  return (
    <View style={styles.row}>
      <Touchable
        label={t('item.actionOn', { action: t(isOpen ? 'item.done' : 'item.reopen'), title })}
        onPress={() => ignoresTaps?.() || (isOpen ? finish : reopen)([id])}
        style={styles.check}
      >
        <CheckCircle status={ticked ? 'done' : status} direction={item.direction} />
      </Touchable>
      <View style={styles.body}>
        <Touchable
          label={[title, ...summary.map(({ text }) => text)].join(t('common.comma'))}
          onPress={() => ignoresTaps?.() || navigation.navigate('Item', { id })}
          onLongPress={isOpen ? openMenu : undefined}
          style={isOpen ? styles.lines : styles.wholeLines}
        >
          <ItemLines item={item} summary={summary} />
        </Touchable>
        {chases && (
          <RoundButton
            selected
            glyph={MessageCircle}
            label={t('item.actionOn', { action: t('item.followUp'), title })}
            onPress={() => ignoresTaps?.() || navigation.navigate('FollowUp', { id })}
          />
        )}
        {nextStep === 'answer' && !stacked && (
          <RoundButton
            selected
            directional
            glyph={Reply}
            label={t('item.actionOn', { action: t('followUp.answer.take'), title })}
            onPress={() => ignoresTaps?.() || show({ id, Panel: AnswerSheet })}
          />
        )}
        {isOpen && (
          <Touchable
            label={t('item.actionOn', { action: t('today.more'), title })}
            onPress={openMenu}
            style={styles.more}
          >
            <Dots />
          </Touchable>
        )}
      </View>
      {shown && <shown.Panel id={shown.id} onClose={() => show(null)} />}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  check: { width: ROW_TITLE_INSET, alignItems: 'center' },
  body: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  lines: { flex: 1, paddingVertical: 9, paddingEnd: space.xs },
  wholeLines: { flex: 1, paddingVertical: 9, paddingEnd: space.md },
  more: { alignSelf: 'stretch', alignItems: 'center' },
  dot: { width: 4, height: 4, borderRadius: radius.pill },
});

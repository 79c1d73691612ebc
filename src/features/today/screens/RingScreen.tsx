import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import type { ReactElement } from 'react';
import { useWords } from '@/components/core/Appearance';
import { GroupedList } from '@/components/lists/GroupedList';
import { Blank } from '@/components/feedback/Placeholders';
import { useParams } from '@/components/layout/useParams';
import { Screen } from '@/components/layout/Screen';
import { inLedgerOrder } from '@/domain/ledger/sections';
import { itemsInRing, RING_NAMES } from '@/domain/today/rings';
import { ItemRow } from '@/features/item';
import { useCore } from '@/hooks/useCore';
import { countedTitle } from '@/i18n/wording/punctuation';
import { RING_HUES } from '@/theme/colors';

/** The items behind one ring's numbers. */
export function RingScreen(): ReactElement {
  const words = useWords();
  const { t } = words;
  const params = useParams<'Ring'>();
  // A link can hold any name.
  const name = RING_NAMES.find((each) => each === params.name) ?? 'dueToday';
  const today = useCore((state) => state.today);
  const open = itemsInRing(
    useCore((state) => state.open),
    name,
    today,
  );
  const done = inLedgerOrder(
    itemsInRing(
      useCore((state) => state.done),
      name,
      today,
    ),
  );
  const total = open.length + done.length;
  return (
    <Screen title={t(`today.ring.${name}`)} overline={t('today.share', { done: done.length, total })} scrolls={false}>
      <GroupedList
        groups={[
          { title: countedTitle(words, t('today.stillOpen'), open.length), rows: open },
          { title: countedTitle(words, t('today.done'), done.length), rows: done },
        ]}
        renderRow={(item) => <ItemRow item={item} />}
        footer={total ? null : <Blank glyph={CircleDashed} hue={RING_HUES[name]} title={t('today.ringEmpty')} />}
      />
    </Screen>
  );
}

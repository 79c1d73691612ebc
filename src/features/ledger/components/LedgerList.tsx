import ListChecks from 'lucide-react-native/icons/list-checks';
import { memo, type ReactElement, type ReactNode } from 'react';
import { useWords } from '@/components/core/Appearance';
import { Blank } from '@/components/feedback/Placeholders';
import { GroupedList } from '@/components/lists/GroupedList';
import { SECTIONS, type Ledger } from '@/domain/ledger/sections';
import type { Direction, Item } from '@/domain/records/types';
import { countStaying, LeavingRow } from '@/features/item';
import { countedTitle } from '@/i18n/wording/punctuation';
import type { LedgerModel, Listing } from '../hooks/useLedger';
import { OtherMatches } from './OtherMatches';
import { SwipeRow } from './SwipeRow';

/** With more than this, the search is still being typed, and nobody would see the end of the list. */
const MANY_MATCHES = 20;

const rowsOf = (ledger: Ledger): Item[] => SECTIONS.flatMap((section) => ledger[section]);

interface Props extends Pick<LedgerModel, 'show'> {
  direction: Direction;
  listing: Listing;
  header: ReactNode;
}

/** One ledger's sections. */
export const LedgerList = memo(function LedgerList({
  direction,
  listing: { ledgers, leaving, query },
  header,
  show,
}: Props) {
  const words = useWords();
  const { t } = words;
  const sections = ledgers[direction];
  function footer(): ReactElement | null {
    const shown = rowsOf(sections).length;
    if (!query.trim()) return shown ? null : <Blank glyph={ListChecks} title={t('ledger.empty')} />;
    if (shown > MANY_MATCHES) return null;
    const other = direction === 'i_owe' ? 'owed_to_me' : 'i_owe';
    const others = rowsOf(ledgers[other]).filter((item) => !leaving.includes(item));
    return (
      <OtherMatches
        query={query}
        others={others}
        foundHere={shown > 0}
        onShowOthers={() => show({ direction: other })}
      />
    );
  }

  return (
    <GroupedList
      subject={query}
      header={header}
      groups={SECTIONS.map((section) => ({
        title: countedTitle(words, t(`item.section.${section}`), countStaying(sections[section], leaving)),
        tone: section === 'late' ? 'late' : undefined,
        rows: sections[section],
      }))}
      renderRow={(item) => (leaving.includes(item) ? <LeavingRow item={item} /> : <SwipeRow item={item} />)}
      footer={footer()}
    />
  );
});

import { useRoute, type RouteProp } from '@react-navigation/native';
import { useState } from 'react';
import { searchItems } from '@/domain/ledger/search';
import { groupLedgers, mergedInLedgerOrder, type Ledger } from '@/domain/ledger/sections';
import { DIRECTIONS, type Direction, type Item } from '@/domain/records/types';
import { useLeaving } from '@/features/item';
import { useCore } from '@/hooks/useCore';

type Params = { Ledger: { direction?: string } | undefined };

interface View {
  direction: Direction;
  /** Null while the search is closed. */
  query: string | null;
}

export interface Listing {
  query: string;
  /** They still hold the rows that are `leaving`. */
  ledgers: Record<Direction, Ledger>;
  leaving: readonly Item[];
}

export interface LedgerModel extends View {
  listing: Listing;
  countOf(direction: Direction): number;
  show(view: Partial<View>): void;
}

/**
 * What a tap or a link chose last. Writing a tap to the route would redraw every navigator. A link to a ledger closes
 * the search, which could hide what it came to show.
 */
function useView(): [View, LedgerModel['show']] {
  const { params } = useRoute<RouteProp<Params, 'Ledger'>>();
  const linked = DIRECTIONS.find((known) => known === params?.direction);
  const [seen, setSeen] = useState(params);
  const [view, setView] = useState<View>({ direction: linked ?? 'i_owe', query: null });
  if (seen !== params) {
    setSeen(params);
    if (linked) setView({ direction: linked, query: null });
  }
  return [view, (changed) => setView((current) => ({ ...current, ...changed }))];
}

/** The open items that match the search. */
export function useLedger(): LedgerModel {
  const [{ direction, query }, show] = useView();
  const open = useCore((state) => state.open);
  const people = useCore((state) => state.people);
  const today = useCore((state) => state.today);
  const settings = useCore((state) => state.settings);
  const leaving = useLeaving();
  const found = searchItems(open, people, query ?? '');
  const ledgers = groupLedgers(mergedInLedgerOrder(found, leaving), today, settings);
  const listing = { query: query ?? '', ledgers, leaving };
  return {
    direction,
    query,
    listing,
    countOf: (side) => found.filter((item) => item.direction === side).length,
    show,
  };
}

import { useRoute, type RouteProp } from '@react-navigation/native';
import { useState } from 'react';
import { groupLedgers, type Ledger } from '@/domain/ledger/sections';
import { DIRECTIONS, type Direction } from '@/domain/records/types';
import { searchItems } from '@/domain/ledger/search';
import { useCore } from '@/hooks/useCore';

type Params = { Ledger: { direction?: string } | undefined };

interface LedgerModel {
  direction: Direction;
  sections: Ledger;
  countOf(direction: Direction): number;
  show(direction: Direction): void;
}

/** The ledger that a tap or a link chose last. Writing a tap to the route would redraw every navigator. */
function useChosenDirection(): [Direction, (direction: Direction) => void] {
  const { params } = useRoute<RouteProp<Params, 'Ledger'>>();
  const linked = DIRECTIONS.find((known) => known === params?.direction);
  const [chosen, choose] = useState({ direction: linked ?? 'i_owe', params });
  if (chosen.params !== params) choose({ direction: linked ?? chosen.direction, params });
  return [chosen.direction, (direction) => choose({ direction, params })];
}

/** The open items that match a search. */
export function useLedger(query: string): LedgerModel {
  const [direction, show] = useChosenDirection();
  const open = useCore((state) => state.open);
  const people = useCore((state) => state.people);
  const today = useCore((state) => state.today);
  const settings = useCore((state) => state.settings);
  const ledgers = groupLedgers(searchItems(open, people, query), today, settings);
  return {
    direction,
    sections: ledgers[direction],
    countOf: (side) => Object.values(ledgers[side]).reduce((total, rows) => total + rows.length, 0),
    show,
  };
}

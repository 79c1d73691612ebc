import { useNavigation, useRoute, type NavigationProp, type RouteProp } from '@react-navigation/native';
import { groupLedgers, type Ledger } from '@/domain/ledger';
import { DIRECTIONS, type Direction } from '@/domain/records';
import { searchItems } from '@/domain/search';
import { useCore } from '@/hooks/useCore';

type Params = { Ledger: { direction?: string } | undefined };

interface LedgerModel {
  direction: Direction;
  sections: Ledger;
  countOf(direction: Direction): number;
  show(direction: Direction): void;
}

/** The open items that match a search. The chosen ledger lives in the route, so links can change it. */
export function useLedger(query: string): LedgerModel {
  const navigation = useNavigation<NavigationProp<Params, 'Ledger'>>();
  const { params } = useRoute<RouteProp<Params, 'Ledger'>>();
  const open = useCore((state) => state.open);
  const people = useCore((state) => state.people);
  const today = useCore((state) => state.today);
  const settings = useCore((state) => state.settings);
  const direction = DIRECTIONS.find((known) => known === params?.direction) ?? 'i_owe';
  const ledgers = groupLedgers(searchItems(open, people, query), today, settings);
  return {
    direction,
    sections: ledgers[direction],
    countOf: (side) => Object.values(ledgers[side]).reduce((total, rows) => total + rows.length, 0),
    show: (side) => navigation.setParams({ direction: side }),
  };
}

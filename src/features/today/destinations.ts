import { CommonActions, type NavigationAction } from '@react-navigation/native';
import type { Item } from '@/domain/records/types';
import type { Day } from '@/domain/time/days';
import { dueDay } from '@/domain/time/due';
import type { Statement } from '@/domain/today/briefing';

type Routes = ReactNavigation.RootParamList;

const to = <Name extends keyof Routes>(name: Name, params: Routes[Name]): NavigationAction =>
  CommonActions.navigate(name, params);

/** Own work opens, and what is owed is chased. */
const toWorkOn = ({ id, direction }: Item): NavigationAction => to(direction === 'i_owe' ? 'Item' : 'FollowUp', { id });

/** Several promises open where they can be finished or moved together. */
function toSettle(items: readonly Item[]): NavigationAction {
  const [first, last] = [items[0], items.at(-1)];
  if (!first?.dueAt || !last?.dueAt) return CommonActions.navigate('Ledger');
  return first === last
    ? to('Item', { id: first.id })
    : to('CatchUp', { from: dueDay(first.dueAt), to: dueDay(last.dueAt) });
}

/** Where a tap on a sentence of the brief leads. */
export function destinationOf(statement: Statement, today: Day): NavigationAction {
  switch (statement.kind) {
    case 'start':
      return statement.chasedToday ? to('Item', { id: statement.item.id }) : toWorkOn(statement.item);
    case 'gap':
      return toWorkOn(statement.item);
    case 'together':
      return to(statement.direction === 'i_owe' ? 'Person' : 'FollowUpPerson', { id: statement.personId });
    case 'away':
    case 'daysOff':
    case 'heavyTomorrow':
      return toSettle(statement.items);
    case 'next':
      return to('Day', { day: statement.day });
    case 'load':
      return statement.late ? to('CatchUp', { to: today }) : to('Day', { day: today });
    case 'clear':
      return statement.how === 'finished' || statement.how === 'putOff'
        ? to('Day', { day: today })
        : CommonActions.navigate('Ledger');
  }
}

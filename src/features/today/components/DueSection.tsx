import { useNavigation } from '@react-navigation/native';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useState, type ReactElement } from 'react';
import { useWords } from '@/components/core/Appearance';
import { Button } from '@/components/core/Button';
import { Row } from '@/components/lists/Row';
import { mergedInLedgerOrder } from '@/domain/ledger/sections';
import type { Item } from '@/domain/records/types';
import { folded } from '@/domain/today/dayView';
import { countStaying, ItemRow, LeavingRow } from '@/features/item';
import { countedTitle } from '@/i18n/wording/punctuation';
import { Section } from './Section';

const ROWS_PER_PRESS = 20;

interface Props {
  title: string;
  items: readonly Item[];
  /** Those of its rows that were just ticked off. */
  leaving: readonly Item[];
  /** How many rows show before the user asks for more. */
  room: number;
  /** The rest of a late list is in Catch up. */
  late?: boolean;
}

export function DueSection({ title, items, leaving, room, late }: Props): ReactElement | null {
  const words = useWords();
  const { t } = words;
  const navigation = useNavigation();
  const [limit, setLimit] = useState(room);
  const rows = mergedInLedgerOrder(items, leaving);
  if (!rows.length) return null;
  const shown = folded(rows, limit, late ? 'last' : 'first');
  const more = Math.min(rows.length - shown.length, ROWS_PER_PRESS);
  return (
    <Section title={countedTitle(words, title, countStaying(rows, leaving))} tone={late ? 'late' : undefined}>
      {shown.map((item) =>
        leaving.includes(item) ? <LeavingRow key={item.id} item={item} /> : <ItemRow key={item.id} item={item} />,
      )}
      {more > 0 && late && (
        <Row
          title={t('today.catchUp.invitation', { total: items.length })}
          hint={t('today.catchUp.hint')}
          glyph={ListChecks}
          tone="accent"
          onPress={() => navigation.navigate('CatchUp')}
        />
      )}
      {more > 0 && !late && (
        <Button look="plain" label={t('today.showMore', { more })} onPress={() => setLimit(limit + more)} />
      )}
    </Section>
  );
}

import { useNavigation } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWords } from '@/components/core/Appearance';
import { Blank, ReadFailure } from '@/components/feedback/Placeholders';
import { SectionTitle } from '@/components/layout/SectionTitle';
import { Row } from '@/components/lists/Row';
import { RowGroup } from '@/components/lists/RowGroup';
import type { Item } from '@/domain/records/types';
import { ItemRow, useHistory } from '@/features/item';
import { space } from '@/theme/metrics';

const MOST_SHOWN = 3;

function FirstMatches({
  title,
  items,
  onShowAll,
}: {
  title: string;
  items: readonly Item[];
  onShowAll: () => void;
}): ReactElement | null {
  const { t } = useWords();
  if (!items.length) return null;
  return (
    <View style={styles.group}>
      <SectionTitle>{title}</SectionTitle>
      <RowGroup>
        {items.slice(0, MOST_SHOWN).map((item) => (
          <ItemRow key={item.id} item={item} />
        ))}
        {items.length > MOST_SHOWN && <Row title={t('ledger.showAll')} tone="accent" onPress={onShowAll} />}
      </RowGroup>
    </View>
  );
}

interface Props {
  query: string;
  /** The matches in the ledger that is not on show. */
  others: readonly Item[];
  /** The ledger on show has matches of its own. */
  foundHere: boolean;
  onShowOthers: () => void;
}

/** What a search finds in the other ledger and in History. Only when those have nothing either does nothing match. */
export function OtherMatches({ query, others, foundHere, onShowOthers }: Props): ReactElement {
  const { t } = useWords();
  const navigation = useNavigation();
  const history = useHistory({ search: query });
  const nothing = !foundHere && !others.length && !history.items.length && !history.loading && !history.failed;
  return (
    <>
      {others[0] && (
        <FirstMatches title={t(`ledger.foundIn.${others[0].direction}`)} items={others} onShowAll={onShowOthers} />
      )}
      <FirstMatches
        title={t('ledger.foundIn.history')}
        items={history.items}
        onShowAll={() => navigation.navigate('History', { search: query })}
      />
      {history.failed && <ReadFailure onRetry={history.retry} />}
      {nothing && <Blank glyph={Search} title={t('ledger.noMatch')} />}
    </>
  );
}

const styles = StyleSheet.create({ group: { gap: space.md, paddingTop: space.md } });

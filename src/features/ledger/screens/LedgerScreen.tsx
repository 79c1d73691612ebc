import { useNavigation } from '@react-navigation/native';
import History from 'lucide-react-native/icons/history';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useLargeText, useWords } from '@/components/core/Appearance';
import { GroupedList } from '@/components/lists/GroupedList';
import { Blank } from '@/components/feedback/Placeholders';
import { RoundButton } from '@/components/core/RoundButton';
import { Screen } from '@/components/layout/Screen';
import { SearchField } from '@/components/forms/SearchField';
import { Segmented } from '@/components/forms/Segmented';
import { SECTIONS } from '@/domain/ledger/sections';
import { DIRECTIONS } from '@/domain/records/types';
import { countStaying, LeavingRow } from '@/features/item';
import { countedTitle } from '@/i18n/wording/punctuation';
import { DIRECTION_HUE } from '@/theme/colors';
import { space } from '@/theme/metrics';
import { OtherMatches } from '../components/OtherMatches';
import { SwipeArea } from '../components/SwipeArea';
import { SwipeRow } from '../components/SwipeRow';
import { useLedger } from '../hooks/useLedger';

/** With more than this, the search is still being typed, and nobody would see the end of the list. */
const MANY_MATCHES = 20;

export function LedgerScreen(): ReactElement {
  const words = useWords();
  const { t } = words;
  const navigation = useNavigation();
  const { direction, query, sections, leaving, others, countOf, show } = useLedger();
  const searching = query !== null;
  // With large text the switch scrolls with the list, which would otherwise have little room left.
  const largeText = useLargeText();
  const sides = (
    <Segmented
      label={t('ledger.which')}
      value={direction}
      onChange={(side) => show({ direction: side })}
      options={DIRECTIONS.map((value) => ({
        value,
        label: countedTitle(words, t(`item.direction.${value}`), countOf(value)),
        hue: DIRECTION_HUE[value],
      }))}
    />
  );
  function footer(): ReactElement | null {
    const shown = countOf(direction) + leaving.length;
    if (!query?.trim()) return shown ? null : <Blank glyph={ListChecks} title={t('ledger.empty')} />;
    if (shown > MANY_MATCHES) return null;
    const showOthers = (): void => show({ direction: others[0]?.direction ?? direction });
    return <OtherMatches query={query} others={others} foundHere={shown > 0} onShowOthers={showOthers} />;
  }

  return (
    <GestureHandlerRootView>
      <Screen
        kind="tab"
        title={t('common.tabs.Ledger')}
        scrolls={false}
        actions={
          <>
            <RoundButton
              label={t('common.search')}
              glyph={searching ? SearchX : Search}
              selected={searching}
              onPress={() => show({ query: searching ? null : '' })}
            />
            <RoundButton label={t('ledger.history')} glyph={History} onPress={() => navigation.navigate('History')} />
          </>
        }
      >
        {searching && (
          <SearchField
            autoFocus
            label={t('ledger.search')}
            value={query}
            onChangeText={(typed) => show({ query: typed })}
          />
        )}
        {!largeText && <View style={styles.sides}>{sides}</View>}
        <SwipeArea>
          <GroupedList
            subject={`${direction} ${query}`}
            header={largeText && sides}
            groups={SECTIONS.map((section) => ({
              title: countedTitle(words, t(`item.section.${section}`), countStaying(sections[section], leaving)),
              tone: section === 'late' ? 'late' : undefined,
              rows: sections[section],
            }))}
            renderRow={(item) => (leaving.includes(item) ? <LeavingRow item={item} /> : <SwipeRow item={item} />)}
            footer={footer()}
          />
        </SwipeArea>
      </Screen>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  sides: { paddingHorizontal: space.lg, paddingBottom: space.xs },
});

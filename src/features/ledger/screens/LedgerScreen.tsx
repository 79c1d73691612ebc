import { useNavigation } from '@react-navigation/native';
import History from 'lucide-react-native/icons/history';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useLargeText, useWords } from '@/components/core/Appearance';
import { RoundButton } from '@/components/core/RoundButton';
import { AfterPaint } from '@/components/layout/AfterPaint';
import { Layer } from '@/components/layout/Layer';
import { Screen } from '@/components/layout/Screen';
import { SearchField } from '@/components/forms/SearchField';
import { Segmented } from '@/components/forms/Segmented';
import { DIRECTIONS } from '@/domain/records/types';
import { countedTitle } from '@/i18n/wording/punctuation';
import { DIRECTION_HUE } from '@/theme/colors';
import { space } from '@/theme/metrics';
import { LedgerList } from '../components/LedgerList';
import { SwipeArea } from '../components/SwipeArea';
import { useLedger } from '../hooks/useLedger';

export function LedgerScreen(): ReactElement {
  const words = useWords();
  const { t } = words;
  const navigation = useNavigation();
  const { direction, query, listing, countOf, show } = useLedger();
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
          {DIRECTIONS.map((side) => {
            const inView = side === direction;
            // The other ledger is drawn too, so that a switch only uncovers it and each keeps its place.
            // A search would pay for that at every key.
            const isDrawn = inView || !query;
            return (
              <Layer key={side} shown={inView}>
                <AfterPaint atOnce={inView}>
                  {isDrawn && <LedgerList direction={side} listing={listing} header={largeText && sides} show={show} />}
                </AfterPaint>
              </Layer>
            );
          })}
        </SwipeArea>
      </Screen>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  sides: { paddingHorizontal: space.lg, paddingBottom: space.xs },
});

import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors, useWords } from '@/components/core/Appearance';
import { Icon } from '@/components/core/Icon';
import { Text } from '@/components/core/Text';
import { Touchable } from '@/components/core/Touchable';
import type { Ending } from '@/domain/today/briefing';
import { useCore } from '@/hooks/useCore';
import { briefingSentences } from '@/i18n/wording/briefing';
import { space } from '@/theme/metrics';
import { destinationOf } from '../destinations';
import { useBriefing } from '../hooks/useBriefing';

const CHEVRON = <Icon glyph={ChevronRight} size={16} directional />;

/** Each sentence is a button that does what it says. Of the whole card, only this follows the minute. */
export function Brief({ ending }: { ending: Ending | null }): ReactElement {
  const words = useWords();
  const navigation = useNavigation();
  const now = useCore((state) => state.now);
  const today = useCore((state) => state.today);
  const people = useCore((state) => state.people);
  const briefing = useBriefing(ending);
  const sentences = briefingSentences(briefing, { words, people, now });
  return (
    <View style={[styles.brief, { borderColor: useColors().line }]}>
      {briefing.map((statement, index) => (
        <Touchable
          key={index}
          label={sentences[index] ?? ''}
          onPress={() => navigation.dispatch(destinationOf(statement, today))}
          style={styles.sentence}
        >
          <Text variant={index ? 'caption' : 'strong'} style={styles.words}>
            {sentences[index]}
          </Text>
          {CHEVRON}
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  brief: { borderTopWidth: 1, paddingTop: space.xs },
  sentence: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingVertical: space.xs + 1 },
  words: { flex: 1 },
});

import type { ComponentProps, ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useColors } from '@/components/core/Appearance';
import { NoticeBar } from '@/components/feedback/NoticeBar';
import { Blank } from '@/components/feedback/Placeholders';
import { COLUMN_WIDTH } from '@/theme/metrics';

/** A message in place of the whole app, so it cannot navigate. */
export function WholeScreen(message: ComponentProps<typeof Blank>): ReactElement {
  return (
    <SafeAreaView role="main" style={[styles.screen, { backgroundColor: useColors().page }]}>
      <ScrollView contentContainerStyle={styles.column}>
        <Blank {...message} />
      </ScrollView>
      <NoticeBar />
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  column: { flexGrow: 1, justifyContent: 'center', alignSelf: 'center', width: '100%', maxWidth: COLUMN_WIDTH },
});

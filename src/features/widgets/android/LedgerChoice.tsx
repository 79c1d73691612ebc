import { useFonts } from 'expo-font';
import { useEffect, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, useColorScheme } from 'react-native';
import type { WidgetConfigurationScreenProps } from 'react-native-android-widget';
import { Appearance } from '@/components/core/Appearance';
import { Button } from '@/components/core/Button';
import { Segmented } from '@/components/forms/Segmented';
import { Text } from '@/components/core/Text';
import type { Scope } from '@/domain/widgets/snapshotFormat';
import { useCore } from '@/hooks/useCore';
import { wordsIn } from '@/services/core/words';
import { drawnWidgets } from '@/services/widgets/live';
import { FONT_FILES } from '@/theme/fonts';
import { space } from '@/theme/metrics';
import { scopeOptions } from '../scopeOptions';
import { prepareDrawing } from './tasks';

/** A widget's own settings. Android opens it apart from the app, with no navigation around it. */
export function LedgerChoice({
  widgetInfo,
  renderWidget,
  setResult,
}: WidgetConfigurationScreenProps): ReactElement | null {
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const words = useCore(wordsIn);
  const { t } = words;
  const { widgetId } = widgetInfo;
  const [scope, setScope] = useState<Scope>();
  const [failed, setFailed] = useState(false);

  useEffect(() => void drawnWidgets.content().then(({ scopes }) => setScope(scopes[widgetId] ?? 'both')), [widgetId]);

  async function save(): Promise<void> {
    await drawnWidgets.setScope(widgetId, scope);
    renderWidget((await prepareDrawing())(widgetInfo));
    setResult('ok');
  }

  if (!scope || !(fontsLoaded || fontError)) return null;
  return (
    <Appearance words={words} scheme={scheme}>
      <ScrollView contentContainerStyle={styles.content}>
        <Text role="heading" variant="title">
          {t('widgets.choice.title')}
        </Text>
        <Segmented label={t('widgets.choice.title')} options={scopeOptions(words)} value={scope} onChange={setScope} />
        {failed && (
          <Text role="alert" tone="late">
            {t('common.saveFailed')}
          </Text>
        )}
        <Button label={t('common.save')} onPress={() => void save().catch(() => setFailed(true))} />
        <Button label={t('common.cancel')} look="plain" onPress={() => setResult('cancel')} />
      </ScrollView>
    </Appearance>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: space.lg, padding: space.lg, paddingVertical: 2 * space.xxl },
});

import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLargeText, useWords } from '@/components/core/Appearance';
import { Chip } from '@/components/core/Chip';
import { DiscardSheet } from '@/components/forms/DiscardGuard';
import { Screen } from '@/components/layout/Screen';
import { Segmented } from '@/components/forms/Segmented';
import { Text } from '@/components/core/Text';
import { MARK, ThreeRings } from '@/components/charts/ThreeRings';
import { LANGUAGES } from '@/domain/records/types';
import { space } from '@/theme/metrics';
import { CapturePreview } from '../components/CapturePreview';
import { Examples } from '../components/Examples';
import { SaveButtons } from '../components/SaveButtons';
import { SentenceCard } from '../components/SentenceCard';
import { useWelcome } from '../hooks/useWelcome';

function Greeting(): ReactElement {
  const { t } = useWords();
  const largeText = useLargeText();
  return (
    <View style={styles.greeting}>
      {!largeText && <ThreeRings shares={MARK} size={96} />}
      <View style={styles.words}>
        <Text role="heading" aria-level={2} variant="title">
          {t('capture.welcome')}
        </Text>
        <Text variant="caption" tone="muted">
          {t('capture.welcomeHint')}
        </Text>
      </View>
    </View>
  );
}

export function WelcomeScreen(): ReactElement {
  const { t, language } = useWords();
  const { form, isBlank, switchLanguage, skip } = useWelcome();
  const [skipping, setSkipping] = useState(false);
  return (
    <Screen
      kind="tab"
      title={t('common.appName')}
      actions={<Chip label={t('capture.skip')} onPress={isBlank ? skip : () => setSkipping(true)} />}
      footer={<SaveButtons form={form} />}
    >
      {/* It makes way for the preview, which the keyboard would otherwise cover. */}
      {isBlank && <Greeting />}
      <Segmented
        label={t('settings.language')}
        options={LANGUAGES.map((value) => ({ value, label: t(`settings.languages.${value}`) }))}
        value={language}
        onChange={switchLanguage}
      />
      <SentenceCard form={form} placeholder={t('capture.firstHint')} />
      {isBlank ? (
        <Examples onPick={(sentence) => form.actions.setText(() => sentence)} />
      ) : (
        <CapturePreview form={form} />
      )}
      {skipping && <DiscardSheet onConfirm={skip} onClose={() => setSkipping(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  greeting: { flexDirection: 'row', alignItems: 'center', gap: space.lg, paddingVertical: space.sm },
  words: { flex: 1, gap: space.xs },
});

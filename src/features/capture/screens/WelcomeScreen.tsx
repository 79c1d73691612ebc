import { useEffect, type ReactElement } from 'react';
import { useWords } from '@/components/Appearance';
import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { Segmented } from '@/components/Segmented';
import { Text } from '@/components/Text';
import type { Direction } from '@/domain/records';
import { DraftFields } from '@/features/item';
import { attempt } from '@/hooks/useAttempt';
import { useSettings } from '@/hooks/useSettings';
import { core } from '@/services/core/live';
import { openLink } from '@/services/links';
import { SaveButton, SentenceCard } from '../components/CaptureParts';
import { useCaptureForm } from '../hooks/useCaptureForm';

const LANGUAGE_CHOICES = [
  { value: 'en', label: 'English' },
  { value: 'ar', label: 'العربية' },
] as const;

async function openLedger(direction: Direction): Promise<void> {
  if (await attempt(() => core.setDevice({ welcomed: true }))) openLink(`ledger?direction=${direction}`);
}

export function WelcomeScreen(): ReactElement {
  const { t, language } = useWords();
  const [, changeSettings] = useSettings();
  const form = useCaptureForm({});
  const { direction } = form.fields.draft;

  useEffect(() => {
    if (form.saved) void openLedger(direction);
  }, [form.saved, direction]);

  return (
    <Screen
      kind="tab"
      overline={t('common.appName')}
      title={t('capture.welcome')}
      footer={
        <>
          <SaveButton form={form} />
          <Button look="plain" label={t('capture.skip')} onPress={() => openLedger('i_owe')} />
        </>
      }
    >
      <Text tone="muted">{t('capture.welcomeHint')}</Text>
      <Segmented
        label={t('capture.language')}
        options={LANGUAGE_CHOICES}
        value={language}
        onChange={(uiLanguage) => changeSettings({ uiLanguage })}
      />
      <SentenceCard form={form} />
      {form.text.trim() !== '' && <DraftFields {...form.fields} />}
    </Screen>
  );
}

import type { ReactElement } from 'react';
import { useWords } from '@/components/Appearance';
import { Card, SectionTitle } from '@/components/Card';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { ProSettings } from '@/features/pro';
import { SyncBanner } from '@/features/sync';
import { DisplaySettings } from '../components/DisplaySettings';
import { LinkGroup } from '../components/LinkGroup';
import { WeekSettings } from '../components/WeekSettings';

const WAYS_OUT = ['sync', 'ai', 'connections', 'sharing', 'system'] as const;

export function SettingsScreen(): ReactElement {
  const { t } = useWords();
  return (
    <Screen kind="tab" title={t('common.tabs.Settings')}>
      <SyncBanner />
      <LinkGroup name="onTrack" />
      <WeekSettings />
      <DisplaySettings />
      <LinkGroup name="data" />
      <LinkGroup name="connections" />
      <ProSettings />
      <SectionTitle>{t('settings.privacy.title')}</SectionTitle>
      <Card>
        <Text>{t('settings.privacy.local')}</Text>
        {WAYS_OUT.map((way) => (
          <Text key={way} tone="muted">
            {t(`settings.privacy.${way}`)}
          </Text>
        ))}
      </Card>
    </Screen>
  );
}

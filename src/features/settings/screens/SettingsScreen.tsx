import type { ReactElement } from 'react';
import { useWords } from '@/components/core/Appearance';
import { Screen } from '@/components/layout/Screen';
import { SectionTitle } from '@/components/layout/SectionTitle';
import { ProSettings } from '@/features/pro';
import { SyncBanner, SyncRow } from '@/features/sync';
import { TimeOffSettings } from '@/features/time-off';
import { DisplaySettings } from '../components/DisplaySettings';
import { LinkGroup } from '../components/LinkGroup';
import { Privacy } from '../components/Privacy';
import { WeekSettings } from '../components/WeekSettings';

export function SettingsScreen(): ReactElement {
  const { t } = useWords();
  return (
    <Screen kind="tab" title={t('common.tabs.Settings')}>
      <SyncBanner always />
      <LinkGroup name="onTrack" />
      <WeekSettings />
      <TimeOffSettings />
      <DisplaySettings />
      <LinkGroup name="data">
        <SyncRow />
      </LinkGroup>
      <LinkGroup name="connections" />
      <SectionTitle>{t('pro.title')}</SectionTitle>
      <ProSettings />
      <Privacy />
    </Screen>
  );
}

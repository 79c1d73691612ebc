import ListChecks from 'lucide-react-native/icons/list-checks';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { useStore } from 'zustand';
import { useWords } from '@/components/core/Appearance';
import { Banner } from '@/components/feedback/Banner';
import { SwitchRow } from '@/components/lists/Row';
import { RowGroup } from '@/components/lists/RowGroup';
import { Screen } from '@/components/layout/Screen';
import { Text } from '@/components/core/Text';
import { PausedBanner, ProGate } from '@/features/pro';
import { useAttempt } from '@/hooks/useAttempt';
import type { RemindersSync } from '@/services/reminders/remindersSync';

export function RemindersSettings({ sync }: { sync: RemindersSync }): ReactElement {
  const { t } = useWords();
  const { on, trouble } = useStore(sync.status);
  const { busy, run } = useAttempt();
  const remedies = {
    noAccess: { label: t('reminders.openSettings'), onPress: () => void Linking.openSettings() },
    failed: { label: t('common.tryAgain'), onPress: () => void run(sync.run) },
  };

  return (
    <ProGate title={t('reminders.title')} holdsData={on}>
      <Screen title={t('reminders.title')}>
        <PausedBanner message={t('reminders.needsPro')} />
        {trouble && <Banner glyph={TriangleAlert} message={t(`reminders.${trouble}`)} actions={[remedies[trouble]]} />}
        <RowGroup>
          <SwitchRow
            glyph={ListChecks}
            title={t('reminders.sync')}
            hint={t('reminders.syncHint')}
            on={on}
            disabled={busy}
            onChange={(next) => void run(() => sync.turn(next))}
          />
        </RowGroup>
        <Text variant="caption" tone="muted">
          {t('reminders.about')}
        </Text>
      </Screen>
    </ProGate>
  );
}

import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useWords } from '@/components/core/Appearance';
import { Banner } from '@/components/feedback/Banner';
import { Screen } from '@/components/layout/Screen';
import { remindersSync } from '@/services/reminders/live';
import { RemindersSettings } from '../components/RemindersSettings';

export function RemindersScreen(): ReactElement {
  const { t } = useWords();
  if (remindersSync) return <RemindersSettings sync={remindersSync} />;
  // Not behind the offer of Pro, which would not make it work here.
  return (
    <Screen title={t('reminders.title')}>
      <Banner glyph={Info} hue="accent" message={t('reminders.iosOnly')} />
    </Screen>
  );
}

import BellRing from 'lucide-react-native/icons/bell-ring';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { useWords } from '@/components/core/Appearance';
import { showNotice } from '@/components/feedback/notices';
import { Row, SwitchRow } from '@/components/lists/Row';
import { RowGroup } from '@/components/lists/RowGroup';
import { SectionTitle } from '@/components/layout/SectionTitle';
import { useDeviceSettings } from '@/hooks/useSettings';
import { useNudger } from '../hooks/usePlan';
import { DeviceNameRow } from './DeviceNameRow';

export function DeviceAlertSettings(): ReactElement {
  const { t } = useWords();
  const [device, changeDevice] = useDeviceSettings();
  const ask = useNudger();
  const sendTest = (): void =>
    ask(async (nudger) => {
      const sent = await nudger.sendTestAlert();
      showNotice({ message: t(sent ? 'nudges.settings.testSent' : 'nudges.settings.testBlocked'), failure: !sent });
    });

  return (
    <>
      <SectionTitle>{t('nudges.settings.thisDevice')}</SectionTitle>
      <RowGroup>
        <SwitchRow
          glyph={BellRing}
          title={t('nudges.settings.ring')}
          hint={t('nudges.settings.ringHint')}
          on={device.ringEnabled}
          onChange={(ringEnabled) => changeDevice({ ringEnabled, quietOnPurpose: false })}
        />
        <DeviceNameRow />
        <SwitchRow
          glyph={EyeOff}
          title={t('nudges.settings.hide')}
          hint={t('nudges.settings.hideHint')}
          on={device.hideInAlerts}
          onChange={(hideInAlerts) => changeDevice({ hideInAlerts })}
        />
        {device.ringEnabled && <Row glyph={Send} title={t('nudges.settings.test')} onPress={sendTest} />}
      </RowGroup>
    </>
  );
}

import { useNavigation } from '@react-navigation/native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import EyeOff from 'lucide-react-native/icons/eye-off';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Lock from 'lucide-react-native/icons/lock';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { useWords } from '@/components/core/Appearance';
import { Banner } from '@/components/feedback/Banner';
import { Button } from '@/components/core/Button';
import { showNotice } from '@/components/feedback/notices';
import { Row, SwitchRow } from '@/components/lists/Row';
import { RowGroup } from '@/components/lists/RowGroup';
import { Screen } from '@/components/layout/Screen';
import { SectionTitle } from '@/components/layout/SectionTitle';
import { Text } from '@/components/core/Text';
import { attempt } from '@/hooks/useAttempt';
import { useDeviceSettings } from '@/hooks/useSettings';
import { widgetHost } from '@/platform/widgets/adapter';
import type { WidgetHost } from '@/platform/widgets/types';
import { HomeScreenPreview } from '../components/HomeScreenPreview';
import { useLiveWidgets } from '../hooks/useLiveWidgets';

const STEPS = [
  ['home', LayoutGrid],
  ['lock', Lock],
  ['ledger', ArrowLeftRight],
] as const;

function HowToAdd({ system, pin }: WidgetHost): ReactElement {
  const { t } = useWords();
  const message = t('widgets.settings.cannotAdd');
  const add = pin && (async () => (await pin()) || showNotice({ message }));
  return (
    <>
      <SectionTitle>{t('widgets.settings.howTo')}</SectionTitle>
      <RowGroup>
        {STEPS.map(([step, glyph]) => (
          <Row
            key={step}
            glyph={glyph}
            title={t(`widgets.settings.steps.${step}`)}
            hint={t(`widgets.settings.${system}.${step}`)}
          />
        ))}
      </RowGroup>
      {add && <Button label={t('widgets.settings.add')} onPress={() => void attempt(add, message)} />}
    </>
  );
}

export function WidgetsScreen(): ReactElement {
  const { t } = useWords();
  const navigation = useNavigation();
  const [{ hideInWidgets }, change] = useDeviceSettings();
  const widgets = useLiveWidgets();
  return (
    <Screen title={t('widgets.settings.title')}>
      <Text tone="muted">{t('widgets.settings.intro')}</Text>
      <HomeScreenPreview widgets={widgets} />
      <RowGroup>
        <SwitchRow
          glyph={EyeOff}
          title={t('widgets.settings.hide')}
          hint={t('widgets.settings.hideDetail')}
          on={hideInWidgets}
          onChange={(on) => void change({ hideInWidgets: on }).then(widgets.refresh)}
        />
        {__DEV__ && <Row title="Widget gallery" onPress={() => navigation.navigate('WidgetGallery')} />}
      </RowGroup>
      {widgetHost ? (
        <HowToAdd {...widgetHost} />
      ) : (
        <Banner glyph={Smartphone} hue="accent" message={t('widgets.settings.phoneOnly')} />
      )}
    </Screen>
  );
}

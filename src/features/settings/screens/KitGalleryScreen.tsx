import Bell from 'lucide-react-native/icons/bell';
import { useState, type ReactElement } from 'react';
import { useWords } from '@/components/Appearance';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card, RowGroup } from '@/components/Card';
import { Chips, Tag } from '@/components/Chip';
import { Field } from '@/components/Field';
import { showNotice } from '@/components/notices';
import { Row, SwitchRow } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { HUES } from '@/theme/colors';
import { TEXT_VARIANTS } from '@/theme/textStyles';

const LOOKS = ['filled', 'soft', 'plain'] as const;

/** The kit on one page, in the app's language and theme. */
export function KitGalleryScreen(): ReactElement {
  const { t } = useWords();
  const [typed, setTyped] = useState('');
  const [on, setOn] = useState(true);
  const sample = t('capture.example.i_owe');
  const notify = (): void => showNotice({ message: sample });
  return (
    <Screen title={t('common.appName')}>
      <Card>
        {TEXT_VARIANTS.map((variant) => (
          <Text key={variant} variant={variant}>
            {t('capture.welcome')}
          </Text>
        ))}
      </Card>
      <Chips>
        {HUES.map((hue) => (
          <Tag key={hue} label={hue} hue={hue} />
        ))}
      </Chips>
      {LOOKS.map((look) => (
        <Button key={look} look={look} label={t('common.save')} onPress={notify} />
      ))}
      <Field
        label={t('capture.title')}
        value={typed}
        onChangeText={setTyped}
        error={typed ? null : t('capture.fault.titleMissing')}
      />
      <RowGroup>
        <Row title={t('capture.due')} glyph={Bell} value={t('calendar.today')} onPress={notify} />
        <SwitchRow title={t('item.urgent')} hint={sample} on={on} onChange={setOn} />
      </RowGroup>
      <Banner glyph={Bell} message={t('capture.past')} />
    </Screen>
  );
}

import Bell from 'lucide-react-native/icons/bell';
import { useState, type ReactElement } from 'react';
import { useWords } from '@/components/core/Appearance';
import { Avatar } from '@/components/core/Avatar';
import { Banner } from '@/components/feedback/Banner';
import { Button } from '@/components/core/Button';
import { Card } from '@/components/core/Card';
import { Chip, Chips, Tag } from '@/components/core/Chip';
import { directionOptions } from '@/components/forms/directionOptions';
import { Field } from '@/components/forms/Field';
import { showNotice } from '@/components/feedback/notices';
import { Blank } from '@/components/feedback/Placeholders';
import { Row, SwitchRow } from '@/components/lists/Row';
import { RowGroup } from '@/components/lists/RowGroup';
import { Screen } from '@/components/layout/Screen';
import { SectionTitle } from '@/components/layout/SectionTitle';
import { Segmented } from '@/components/forms/Segmented';
import { ConfirmSheet } from '@/components/layout/Sheet';
import { Stepper } from '@/components/forms/Stepper';
import { Text } from '@/components/core/Text';
import type { Direction } from '@/domain/records/types';
import { HUES } from '@/theme/colors';
import { TEXT_VARIANTS } from '@/theme/textStyles';

const LOOKS = ['filled', 'soft', 'plain'] as const;

/** The kit on one page, in the app's language and theme. */
export function KitGalleryScreen(): ReactElement {
  const words = useWords();
  const { t } = words;
  const [typed, setTyped] = useState('');
  const [on, setOn] = useState(true);
  const [direction, setDirection] = useState<Direction>('i_owe');
  const [asking, setAsking] = useState(false);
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
        <Chip label={t('common.delete')} glyph={Bell} onPress={() => setAsking(true)} />
      </Chips>
      <Segmented
        label={t('capture.ledger')}
        value={direction}
        onChange={setDirection}
        options={directionOptions(words)}
      />
      <Stepper
        title={t('calendar.today')}
        previous={{ label: t('calendar.yesterday'), onPress: notify, disabled: true }}
        next={{ label: t('calendar.tomorrow'), onPress: notify }}
      />
      {LOOKS.map((look) => (
        <Button key={look} look={look} label={t('common.save')} onPress={notify} />
      ))}
      <Field
        label={t('capture.title')}
        value={typed}
        onChangeText={setTyped}
        error={typed ? null : t('capture.fault.titleMissing')}
      />
      <SectionTitle>{t('item.section.thisWeek')}</SectionTitle>
      <RowGroup>
        <Row title={t('capture.newPerson')} hint={sample} leading={<Avatar name={t('capture.newPerson')} />} />
        <Row title={t('capture.due')} glyph={Bell} value={t('calendar.today')} onPress={notify} />
        <SwitchRow title={t('item.urgent')} hint={sample} on={on} onChange={setOn} />
      </RowGroup>
      <Banner glyph={Bell} message={t('capture.past')} />
      <Blank glyph={Bell} title={t('ledger.noHistory')} hint={t('ledger.noHistoryHint')} />
      {asking && (
        <ConfirmSheet
          title={t('common.discardTitle')}
          confirmLabel={t('common.discard')}
          onConfirm={() => setAsking(false)}
          onClose={() => setAsking(false)}
        />
      )}
    </Screen>
  );
}

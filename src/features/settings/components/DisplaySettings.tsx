import type { ReactElement } from 'react';
import { useWords } from '@/components/core/Appearance';
import { Card } from '@/components/core/Card';
import { SwitchRow } from '@/components/lists/Row';
import { RowGroup } from '@/components/lists/RowGroup';
import { SectionTitle } from '@/components/layout/SectionTitle';
import { Segmented } from '@/components/forms/Segmented';
import { Text } from '@/components/core/Text';
import { THEME_CHOICES } from '@/domain/records/settings';
import { useDeviceSettings, useSettings } from '@/hooks/useSettings';

const LANGUAGE_CHOICES = ['system', 'en', 'ar'] as const;

export function DisplaySettings(): ReactElement {
  const { t } = useWords();
  const [{ uiLanguage, arabicDigits, showHijri }, change] = useSettings();
  const [{ theme }, changeDevice] = useDeviceSettings();
  return (
    <>
      <SectionTitle>{t('settings.display')}</SectionTitle>
      <Card>
        <Text variant="strong">{t('settings.language')}</Text>
        <Segmented
          label={t('settings.language')}
          options={LANGUAGE_CHOICES.map((value) => ({ value, label: t(`settings.languages.${value}`) }))}
          value={uiLanguage ?? 'system'}
          onChange={(choice) => void change({ uiLanguage: choice === 'system' ? null : choice })}
        />
        <Text variant="strong">{t('settings.theme')}</Text>
        <Segmented
          label={t('settings.theme')}
          options={THEME_CHOICES.map((value) => ({ value, label: t(`settings.themes.${value}`) }))}
          value={theme}
          onChange={(choice) => void changeDevice({ theme: choice })}
        />
      </Card>
      <RowGroup>
        <SwitchRow
          title={t('settings.arabicDigits')}
          hint={t('settings.arabicDigitsHint')}
          on={arabicDigits}
          onChange={(on) => void change({ arabicDigits: on })}
        />
        <SwitchRow
          title={t('hijri.show')}
          hint={t('hijri.showHint')}
          on={showHijri}
          onChange={(on) => void change({ showHijri: on })}
        />
      </RowGroup>
    </>
  );
}

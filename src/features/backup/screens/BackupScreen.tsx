import Download from 'lucide-react-native/icons/download';
import FileX from 'lucide-react-native/icons/file-x';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Upload from 'lucide-react-native/icons/upload';
import type { ReactElement } from 'react';
import { useWords } from '@/components/core/Appearance';
import { Banner } from '@/components/feedback/Banner';
import { Waiting } from '@/components/feedback/Placeholders';
import { Row } from '@/components/lists/Row';
import { RowGroup } from '@/components/lists/RowGroup';
import { Screen } from '@/components/layout/Screen';
import { Text } from '@/components/core/Text';
import { useCore } from '@/hooks/useCore';
import { shortMoment } from '@/i18n/wording/dates';
import { ImportPreview } from '../components/ImportPreview';
import { useBackupModel } from '../hooks/useBackupModel';

export function BackupScreen(): ReactElement {
  const words = useWords();
  const { t } = words;
  const today = useCore((state) => state.today);
  const model = useBackupModel();
  return (
    <Screen title={t('backup.title')}>
      <Text tone="muted">{t('backup.about')}</Text>
      {!!model.refusal && <Banner glyph={FileX} hue="late" message={model.refusal} />}
      <RowGroup>
        <Row glyph={Upload} title={t('backup.export')} onPress={model.exportFile} />
        <Row glyph={Download} title={t('backup.import')} onPress={model.chooseFile} />
        {model.safetyCopies.map((copy) => (
          <Row
            key={copy.id}
            glyph={RotateCcw}
            title={t('backup.safetyCopy')}
            hint={t('backup.safetyCopyHint', { time: shortMoment(words, copy.savedAt, today) })}
            onPress={() => model.bringBack(copy)}
          />
        ))}
      </RowGroup>
      {model.busy && <Waiting />}
      {model.progress !== null && (
        <Text tone="muted" centered aria-live="polite">
          {t('backup.importing', { percent: Math.round(model.progress * 100) })}
        </Text>
      )}
      {model.offered && <ImportPreview offer={model.offered} onTake={model.take} onClose={model.decline} />}
    </Screen>
  );
}

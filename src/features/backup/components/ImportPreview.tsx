import { useState, type ReactElement } from 'react';
import { useWords } from '@/components/core/Appearance';
import { Button } from '@/components/core/Button';
import { Row, SwitchRow } from '@/components/lists/Row';
import { RowGroup } from '@/components/lists/RowGroup';
import { Sheet } from '@/components/layout/Sheet';
import { Text } from '@/components/core/Text';
import type { ImportMode } from '@/domain/backup/backup';
import { useCore } from '@/hooks/useCore';
import { shortMoment } from '@/i18n/wording/dates';
import type { Offer } from '../hooks/useBackupModel';

interface Props {
  offer: Offer;
  onTake: (mode: ImportMode, bringBack: boolean) => void;
  onClose: () => void;
}

const COUNTED = ['item', 'person', 'note'] as const;

export function ImportPreview({ offer: { backup, deleted }, onTake, onClose }: Props): ReactElement {
  const words = useWords();
  const { t } = words;
  const today = useCore((state) => state.today);
  const [confirming, setConfirming] = useState(false);
  const [bringBack, setBringBack] = useState(false);
  const isEmpty = COUNTED.every((kind) => !backup.records[kind].length);
  const deletedCounts = COUNTED.filter((kind) => deleted[kind]).map((kind) =>
    t('backup.deletedCount', { what: t(`backup.counts.${kind}`), number: deleted[kind] }),
  );

  // One sheet for both steps: iOS cannot present a second while the first is closing.
  if (confirming) {
    return (
      <Sheet title={t('backup.replaceTitle')} onClose={onClose}>
        <Text tone="muted">{t('backup.replaceMessage')}</Text>
        <Button label={t('backup.replaceConfirm')} hue="late" onPress={() => onTake('replace', false)} />
        <Button label={t('common.cancel')} look="plain" onPress={() => setConfirming(false)} />
      </Sheet>
    );
  }
  return (
    <Sheet title={t('backup.preview')} onClose={onClose}>
      {backup.exportedAt !== null && (
        <Text tone="muted">{t('backup.madeOn', { time: shortMoment(words, backup.exportedAt, today) })}</Text>
      )}
      <RowGroup>
        {COUNTED.map((kind) => (
          <Row key={kind} title={t(`backup.counts.${kind}`)} value={words.digits(backup.records[kind].length)} />
        ))}
        {deletedCounts.length > 0 && (
          <SwitchRow
            title={t('backup.bringBack')}
            hint={deletedCounts.join(' · ')}
            on={bringBack}
            onChange={setBringBack}
          />
        )}
      </RowGroup>
      <Text variant="caption" tone="muted">
        {t(isEmpty ? 'backup.empty' : 'backup.mergeHint')}
      </Text>
      <Button label={t('backup.merge')} onPress={() => onTake('merge', bringBack)} />
      {!isEmpty && <Button label={t('backup.replace')} look="soft" hue="late" onPress={() => setConfirming(true)} />}
    </Sheet>
  );
}

import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useWords } from '@/components/core/Appearance';
import { Button } from '@/components/core/Button';
import { restartApp } from '@/platform/display/adapter';
import { storageTroubleIn } from '@/platform/sqlite/errors';
import { WholeScreen } from '../components/WholeScreen';
import { repairAndRestart } from '../repairing';

export function StartFailure({ error }: { error: unknown }): ReactElement {
  const { t } = useWords();
  const trouble = storageTroubleIn(error) ?? 'unreadable';
  const key = `recovery.troubles.${trouble}` as const;
  return (
    <WholeScreen glyph={TriangleAlert} hue="late" title={t(`${key}.title`)} hint={t(`${key}.hint`)}>
      {trouble !== 'damaged' && <Button label={t('recovery.restart')} onPress={restartApp} />}
      {(trouble === 'damaged' || trouble === 'unreadable') && (
        <Button
          label={t('recovery.repair')}
          look={trouble === 'damaged' ? 'filled' : 'plain'}
          onPress={repairAndRestart}
        />
      )}
    </WholeScreen>
  );
}

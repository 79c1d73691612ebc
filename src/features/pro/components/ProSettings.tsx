import { useNavigation } from '@react-navigation/native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useWords } from '@/components/core/Appearance';
import { showNotice } from '@/components/feedback/notices';
import { Row, SwitchRow } from '@/components/lists/Row';
import { RowGroup } from '@/components/lists/RowGroup';
import { attempt } from '@/hooks/useAttempt';
import { useCore } from '@/hooks/useCore';
import { lock, soldHere } from '@/services/pro/live';
import { useStoreCall } from '../hooks/useStoreCall';
import { StoreAnswer } from './StoreAnswer';

export function ProSettings(): ReactElement {
  const { t } = useWords();
  const navigation = useNavigation();
  const { proUnlocked, proLockEnabled } = useCore(({ device }) => device);
  const store = useStoreCall();

  const switchLock = (on: boolean): void =>
    void attempt(async () => {
      if ((await lock.setEnabled(on)) === 'notSetUp') showNotice({ message: t('pro.lock.notSetUp') });
    });

  return (
    <>
      <RowGroup>
        {proUnlocked ? (
          <Row glyph={BadgeCheck} tone="accent" title={t('pro.unlocked')} />
        ) : (
          <Row
            glyph={Sparkles}
            tone="accent"
            title={t('pro.unlock')}
            hint={t('pro.once')}
            onPress={() => navigation.navigate('Unlock')}
          />
        )}
        {soldHere && (
          <Row
            glyph={RotateCcw}
            title={t('pro.restore')}
            hint={store.running ? t('pro.asking') : undefined}
            onPress={() => store.call('restore')}
          />
        )}
        {(proUnlocked || proLockEnabled) && (
          <SwitchRow
            glyph={LockKeyhole}
            title={t('pro.lock.title')}
            hint={t('pro.lock.hint')}
            on={proLockEnabled}
            onChange={switchLock}
          />
        )}
      </RowGroup>
      <StoreAnswer {...store} />
    </>
  );
}

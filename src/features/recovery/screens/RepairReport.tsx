import Wrench from 'lucide-react-native/icons/wrench';
import { useState, type ReactElement } from 'react';
import { useWords } from '@/components/core/Appearance';
import { Button } from '@/components/core/Button';
import { databaseFile } from '@/services/recovery/live';
import { WholeScreen } from '../components/WholeScreen';

/** After a repair, says what was rescued before it shows the app. */
export function RepairReport({ children }: { children: ReactElement }): ReactElement {
  const { t } = useWords();
  const [rescued, setRescued] = useState(databaseFile.rescued);
  if (!rescued) return children;
  const { whole, items } = rescued;
  const outcome = whole ? 'whole' : items ? 'partial' : 'empty';
  const key = `recovery.outcomes.${outcome}` as const;
  return (
    <WholeScreen glyph={Wrench} title={t(`${key}.title`)} hint={t(`${key}.hint`, { items })}>
      <Button label={t('common.continue')} onPress={() => setRescued(null)} />
    </WholeScreen>
  );
}

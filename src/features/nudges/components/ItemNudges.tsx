import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Sunrise from 'lucide-react-native/icons/sunrise';
import type { ReactElement } from 'react';
import { useWords } from '@/components/core/Appearance';
import { Row } from '@/components/lists/Row';
import { RowGroup } from '@/components/lists/RowGroup';
import { SectionTitle } from '@/components/layout/SectionTitle';
import { useCore } from '@/hooks/useCore';
import { shortMoment } from '@/i18n/wording/dates';
import { useExplainedNudges } from '../hooks/useExplainedNudges';
import { useSilence } from '../hooks/useSilence';
import { Aside } from './Aside';

const GLYPHS = {
  early: BellOff,
  gap: Bell,
  eve: Bell,
  slot: Bell,
  dueDay: Bell,
  reminder: AlarmClock,
  brief: Sunrise,
  lastCall: AlarmClock,
  chase: BellRing,
};

/** An open item's coming nudges, each with its reason. */
export function ItemNudges({ itemId }: { itemId: string }): ReactElement | null {
  const words = useWords();
  const { t } = words;
  const today = useCore((state) => state.today);
  const item = useCore(({ open }) => open.find(({ id }) => id === itemId));
  const nudges = useExplainedNudges(item);
  const silence = useSilence();
  if (!item) return null;

  return (
    <>
      <SectionTitle>{t('nudges.upcomingNudges')}</SectionTitle>
      {nudges.length === 0 || silence ? (
        <Aside>{(nudges.length > 0 && silence) || t(item.dueAt ? 'nudges.noneLeft' : 'nudges.noDate')}</Aside>
      ) : (
        <RowGroup>
          {nudges.map(({ fireAt, reason, mergedInto }) => (
            <Row
              key={`${reason} ${fireAt}`}
              glyph={GLYPHS[mergedInto === 'brief' ? mergedInto : reason]}
              title={shortMoment(words, fireAt, today)}
              hint={t(`nudges.kind.${!mergedInto ? reason : mergedInto === 'brief' ? 'inBrief' : 'inEarlier'}`)}
            />
          ))}
        </RowGroup>
      )}
    </>
  );
}

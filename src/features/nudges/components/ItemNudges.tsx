import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactElement } from 'react';
import { useWords } from '@/components/core/Appearance';
import { Row } from '@/components/lists/Row';
import { RowGroup } from '@/components/lists/RowGroup';
import { SectionTitle } from '@/components/layout/SectionTitle';
import { useCore } from '@/hooks/useCore';
import { shortMoment } from '@/i18n/wording/dates';
import { useExplainedNudges } from '../hooks/useExplainedNudges';
import { Aside } from './Aside';

const GLYPHS = { early: BellOff, gap: Bell, eve: Bell, slot: Bell, lastCall: AlarmClock, chase: BellRing };

/** An open item's coming nudges, each with its reason. */
export function ItemNudges({ itemId }: { itemId: string }): ReactElement | null {
  const words = useWords();
  const { t } = words;
  const today = useCore((state) => state.today);
  const rings = useCore(({ device }) => device.ringEnabled);
  const item = useCore(({ open }) => open.find(({ id }) => id === itemId));
  const nudges = useExplainedNudges(item?.dueAt ?? null, itemId);
  if (!item) return null;

  return (
    <>
      <SectionTitle>{t('nudges.upcomingNudges')}</SectionTitle>
      {nudges.length === 0 ? (
        <Aside>{t(item.dueAt ? 'nudges.noneLeft' : 'nudges.noDate')}</Aside>
      ) : (
        <>
          {!rings && <Aside>{t('nudges.notRinging')}</Aside>}
          <RowGroup>
            {nudges.map(({ fireAt, reason }) => (
              <Row
                key={`${reason} ${fireAt}`}
                glyph={GLYPHS[reason]}
                title={shortMoment(words, fireAt, today)}
                hint={t(`nudges.kind.${reason}`)}
              />
            ))}
          </RowGroup>
        </>
      )}
    </>
  );
}

import { useNavigation } from '@react-navigation/native';
import MoonStar from 'lucide-react-native/icons/moon-star';
import type { ReactElement } from 'react';
import { useWords } from '@/components/core/Appearance';
import { Banner } from '@/components/feedback/Banner';
import { feastToOffer } from '@/domain/time/feastOffer';
import { useHasPlanned } from '@/features/nudges';
import { useCore } from '@/hooks/useCore';
import { useDeviceSettings } from '@/hooks/useSettings';
import { periodDays } from '@/i18n/wording/timeOff';
import { useKeepsFeasts } from '../hooks/useKeepsFeasts';

/** Offers time off once, shortly before Ramadan and each Eid, to those who are likely to keep them. */
export function FeastOffer(): ReactElement | null {
  const words = useWords();
  const { t } = words;
  const navigation = useNavigation();
  const today = useCore((state) => state.today);
  const timeOff = useCore(({ settings }) => settings.timeOff);
  const keeps = useKeepsFeasts();
  const [{ feastOffered }, changeDevice] = useDeviceSettings();
  // Waiting for the plan keeps the Hijri calendar off the path to the first screen.
  const offer = useHasPlanned() && keeps && feastToOffer(today, timeOff, feastOffered);
  if (!offer) return null;

  const { name, period } = offer;
  const kind = period.hours ? 'hours' : 'away';
  const answer = (): void => void changeDevice({ feastOffered: period.from });
  const accept = (): void => {
    navigation.navigate('TimeOff', { feast: name });
    answer();
  };
  return (
    <Banner
      glyph={MoonStar}
      hue="accent"
      message={t(`timeOff.offer.${kind}`, { feast: t(`hijri.feast.${name}`), days: periodDays(words, period, today) })}
      actions={[
        { label: t(`timeOff.accept.${kind}`), onPress: accept },
        { label: t('timeOff.decline'), onPress: answer },
      ]}
    />
  );
}

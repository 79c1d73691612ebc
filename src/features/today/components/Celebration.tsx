import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useColors } from '@/components/core/Appearance';
import { Burst } from '@/components/motion/Burst';
import { ringsClosedSince, type RingName, type Rings } from '@/domain/today/rings';
import { feelSuccess } from '@/platform/haptics';
import { RING_HUES } from '@/theme/colors';

interface Seen {
  rings: Rings;
  closed: RingName[];
  bursts: number;
}

/** Sparks in the colours of the rings that just closed, and a tap in the hand. */
export function Celebration({ rings, reach }: { rings: Rings; reach: number }): ReactElement | null {
  const colors = useColors();
  const navigation = useNavigation();
  const [seen, setSeen] = useState<Seen>({ rings, closed: [], bursts: 0 });
  if (seen.rings !== rings) {
    const closed = ringsClosedSince(seen.rings, rings);
    setSeen(closed.length ? { rings, closed, bursts: seen.bursts + 1 } : { ...seen, rings });
  }
  useEffect(() => {
    if (seen.bursts && navigation.isFocused()) feelSuccess();
  }, [seen.bursts, navigation]);
  if (!seen.bursts) return null;
  return <Burst key={seen.bursts} colors={seen.closed.map((name) => colors[RING_HUES[name]])} reach={reach} />;
}

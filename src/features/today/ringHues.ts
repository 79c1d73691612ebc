import type { RingName } from '@/domain/rings';
import type { Hue } from '@/theme/colors';

export const RING_HUES: Record<RingName, Hue> = { dueToday: 'accent', iOwe: 'iOwe', owedToMe: 'owedToMe' };

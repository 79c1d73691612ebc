import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import type { Glyph } from '@/components/core/Icon';
import type { Direction } from '@/domain/records/types';

export const DIRECTION_ARROWS: Record<Direction, Glyph> = { i_owe: ArrowUpRight, owed_to_me: ArrowDownLeft };

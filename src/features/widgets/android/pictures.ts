import type { Direction } from '@/domain/records/types';
import { arcLength, RING_NAMES, ringShare, type Rings } from '@/domain/today/rings';
import { RING_HUES, type ColorRoles } from '@/theme/colors';

// A widget draws SVG from text. Only colours and numbers go into it, never the user's words.

const svg = (box: number, body: string): string =>
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${box} ${box}" fill="none" stroke-linecap="round" stroke-linejoin="round">${body}</svg>`;

const stroke = (path: string, color: string, width = 2): string =>
  `<path d="${path}" stroke="${color}" stroke-width="${width}"/>`;

const circle = (color: string, fill = 'none'): string =>
  `<circle cx="12" cy="12" r="10.5" stroke="${color}" stroke-width="2" fill="${fill}"/>`;

const RING_WIDTH = 11.5;
const CHECK = 'M7.5 12.5l3 3 6-6.5';
const REPEAT = 'M17 2l4 4-4 4M3 11v-1a4 4 0 0 1 4-4h14M7 22l-4-4 4-4M21 13v1a4 4 0 0 1-4 4H3';
const ARROWS: Record<Direction, string> = { i_owe: 'M7 7h10v10M7 17L17 7', owed_to_me: 'M17 7L7 17M17 17H7V7' };

export const openCircle = (color: string): string => svg(24, circle(color));
export const checkedCircle = (color: string): string => svg(24, circle(color) + stroke(CHECK, color));
export const filledCircle = (color: string, mark: string): string =>
  svg(24, circle(color, color) + stroke(CHECK, mark));
export const plusCircle = (color: string): string => svg(24, circle(color) + stroke('M8 12h8M12 8v8', color));
export const arrow = (direction: Direction, color: string): string => svg(24, stroke(ARROWS[direction], color, 2.5));
export const repeatMark = (color: string): string => svg(24, stroke(REPEAT, color, 2.25));

export function ringsPicture(rings: Rings, colors: ColorRoles): string {
  const drawn = RING_NAMES.map((name, index) => {
    const radius = 44 - index * 13.5;
    const around = 2 * Math.PI * radius;
    const share = ringShare(rings[name]);
    const ring = (color: string, extra = ''): string =>
      `<circle cx="50" cy="50" r="${radius}" stroke="${color}" stroke-width="${RING_WIDTH}" ${extra}/>`;
    const arc = `stroke-dasharray="${arcLength(share, around, RING_WIDTH).toFixed(1)} ${around.toFixed(1)}" transform="rotate(-90 50 50)"`;
    return ring(colors[`${RING_HUES[name]}Soft`]) + (share ? ring(colors[RING_HUES[name]], arc) : '');
  });
  return svg(100, drawn.join(''));
}

import type { Snapshot } from '@/domain/widgets/snapshotFormat';
import type { ColorRoles } from '@/theme/colors';

/** Widget trees cannot use hooks or context, so each part is handed this. */
export interface Look {
  colors: ColorRoles;
  snapshot: Snapshot;
  /** Text is enlarged here, not by the system, so that the number of rows that fit is known. */
  textScale: number;
}

export interface Footprint {
  width: number;
  height: number;
}

/** The height of a line of text, as a multiple of its size. */
export const LINE = 1.3;
/** The same, as Android measures this typeface: it leaves room for its tallest and deepest letters. */
export const FONT_BOX = 1.7;

/** Headings have a fixed width to share, so they grow less than rows. */
export const forHeading = (look: Look): Look => ({ ...look, textScale: Math.min(look.textScale, 1.2) });

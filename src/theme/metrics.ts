export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { field: 16, list: 20, card: 24, headline: 32, pill: 999 } as const;

/** The least that a thumb can hit. */
export const TOUCH = 44;

/** Below this width, what sits beside a title makes itself smaller. */
export const NARROW_WIDTH = 360;

/** Lines stay readable on a tablet. */
export const COLUMN_WIDTH = 680;
export const WIDE_COLUMN_WIDTH = 1100;

/** Where a promise's title starts in its row, past the circle. */
export const ROW_TITLE_INSET = 54;

/** A finished row shows its tick, and then the list closes over it. */
export const TICK_SHOWN_MS = 380;
export const CLOSE_UP_MS = 200;

/** Past this text scale, rows stack their parts instead of squeezing them. */
export const LARGE_TEXT = 1.4;

/** Most reads and changes are over sooner, and a spinner would only flicker and hold them up. */
export const BUSY_AFTER_MS = 150;

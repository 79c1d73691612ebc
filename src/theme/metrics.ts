export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { field: 16, list: 20, card: 24, headline: 32, pill: 999 } as const;

/** The least that a thumb can hit. */
export const TOUCH = 44;

/** Below this width, what sits beside a title makes itself smaller. */
export const NARROW_WIDTH = 360;

/** Lines stay readable on a tablet. */
export const COLUMN_WIDTH = 680;
export const WIDE_COLUMN_WIDTH = 1100;

/** Leaves the end of a list clear of the floating add button. */
export const ADD_BUTTON_CLEARANCE = 96;

/** Past this text scale, rows stack their parts instead of squeezing them. */
export const LARGE_TEXT = 1.4;

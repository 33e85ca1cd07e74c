export const space = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export type Space = keyof typeof space;

export const radius = { sm: 8, md: 12, lg: 16, xl: 24, full: 999 } as const;

/** The smallest side of anything that can be tapped. */
export const TOUCH_TARGET = 44;

/** The width of the centred column on a wide screen. */
export const COLUMN_WIDTH = 640;

/** Room that a list leaves at its end for the floating button. */
export const FAB_CLEARANCE = 96;

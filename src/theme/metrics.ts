export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const SCREEN_MARGIN = SPACING.lg;
export const RADIUS = { tile: 12, button: 14, card: 18, sheet: 24, pill: 999 } as const;

export const TOUCH_TARGET = 44;
/** Touch target while recording, for gloves. */
export const GLOVE_TOUCH_TARGET = 64;

/** Height of the part of the Record button that rises above the tab bar. */
export const RECORD_BUTTON_OVERHANG = 24;

export const SPACE = { xs: 4, s: 8, m: 12, l: 16, xl: 24, xxl: 32 } as const
export const GUTTER = 16
export const RADIUS = 14
export const PILL_RADIUS = 999
/** The least height and width of anything that can be tapped. */
export const TOUCH = 44
/** On wider screens the app is a centred column. */
export const COLUMN_WIDTH = 560

export const PRESSED_OPACITY = 0.65

/** Phones scale text by themselves, so the styles need no factor. */
export const STYLE_TEXT_SCALE = 1

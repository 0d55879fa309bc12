/** Styles are in pixels, which a browser's font size setting would otherwise not affect. */
export const STYLE_TEXT_SCALE =
  Number.parseFloat(getComputedStyle(document.documentElement).fontSize) / 16

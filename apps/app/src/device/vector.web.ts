// The browser's own elements take the same props, with no code to download or run. A `style` on
// one of them must be a plain object.
export const Svg = 'svg'
export const LinearGradient = 'linearGradient'
export const Stop = 'stop'
export const Rect = 'rect'
export const Path = 'path'
export const Lettering = 'text'

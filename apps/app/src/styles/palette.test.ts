import { PALETTES } from './palette'

function luminance(hex) {
  const [r, g, b] = hex
    .match(/\w\w/g)
    .map((pair) => Number.parseInt(pair, 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4))
  return 0.2126 * r + 0.7152 * g + 0.0722 * b + 0.05
}

const contrast = (a, b) => Math.max(luminance(a) / luminance(b), luminance(b) / luminance(a))

test.each(Object.entries(PALETTES))('all %s text meets WCAG AA on every ground', (_, palette) => {
  const pairs = ['ink', 'inkSoft', 'highlight', 'live', 'alert'].flatMap((text) =>
    ['ground', 'card', 'well'].map((ground) => [text, ground]),
  )
  const weak = [...pairs, ['onHighlight', 'highlight']].filter(
    ([text, ground]) => contrast(palette[text], palette[ground]) < 4.5,
  )
  expect(weak).toEqual([])
})

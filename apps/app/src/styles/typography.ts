import { Platform, type TextStyle } from 'react-native'

// Phones fall back by themselves for letters that a font lacks; a browser must be told to what.
const family = (name: string, generic: string) =>
  Platform.OS === 'web' ? `${name}, ${generic}` : name

export const FONTS = {
  serif: family('CormorantGaramond-SemiBold', 'serif'),
  sans: family('PlusJakartaSans-Regular', 'sans-serif'),
  sansBold: family('PlusJakartaSans-SemiBold', 'sans-serif'),
  mono: family('JetBrainsMono-Medium', 'monospace'),
}

type Face = TextStyle & { fontSize: number; lineHeight: number }

const serif = (fontSize: number): Face => ({
  fontFamily: FONTS.serif,
  fontVariant: ['lining-nums'],
  fontSize,
  // Its tails are long, and a line any lower cuts them off.
  lineHeight: Math.round(fontSize * 1.21),
})

/** Serif for names, sans for sentences, monospace for facts. */
export const TYPE = {
  display: serif(32),
  headline: serif(27),
  title: serif(22),
  body: { fontFamily: FONTS.sans, fontSize: 15, lineHeight: 22 },
  /** Safari zooms in on a field whose text is any smaller. */
  input: { fontFamily: FONTS.sans, fontSize: 16, lineHeight: 22 },
  strong: { fontFamily: FONTS.sansBold, fontSize: 15, lineHeight: 22 },
  small: { fontFamily: FONTS.sans, fontSize: 13, lineHeight: 18 },
  smallStrong: { fontFamily: FONTS.sansBold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: FONTS.sansBold, fontSize: 11, lineHeight: 14 },
  fact: { fontFamily: FONTS.mono, fontSize: 12, lineHeight: 16 },
  label: {
    fontFamily: FONTS.mono,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
} satisfies Record<string, Face>

export type TypeVariant = keyof typeof TYPE

import { configureFonts, type MD3Theme } from 'react-native-paper'
import { RADIUS } from './metrics'
import type { Palette } from './palette'
import { FONTS } from './typography'

/** Gives every Material role one of our colours, so that none of Paper's own shows through. */
export function toPaperTheme(palette: Palette): MD3Theme {
  const { ground, card, well, ink, inkSoft, highlight, onHighlight, alert, rule, outline, scrim } =
    palette
  return {
    version: 3,
    isV3: true,
    dark: palette.dark,
    roundness: RADIUS,
    animation: { scale: 1 },
    fonts: configureFonts({
      config: { fontFamily: FONTS.sans, fontWeight: '400', letterSpacing: 0 },
    }),
    colors: {
      primary: highlight,
      onPrimary: onHighlight,
      primaryContainer: well,
      onPrimaryContainer: ink,
      secondary: highlight,
      onSecondary: onHighlight,
      secondaryContainer: highlight,
      onSecondaryContainer: onHighlight,
      tertiary: highlight,
      onTertiary: onHighlight,
      tertiaryContainer: well,
      onTertiaryContainer: ink,
      error: alert,
      onError: onHighlight,
      errorContainer: well,
      onErrorContainer: alert,
      background: ground,
      onBackground: ink,
      surface: card,
      onSurface: ink,
      surfaceVariant: well,
      onSurfaceVariant: inkSoft,
      surfaceDisabled: rule,
      onSurfaceDisabled: outline,
      inverseSurface: ink,
      inverseOnSurface: ground,
      inversePrimary: onHighlight,
      outline,
      outlineVariant: rule,
      shadow: scrim,
      scrim,
      backdrop: scrim,
      elevation: {
        level0: 'transparent',
        level1: card,
        level2: card,
        level3: card,
        level4: card,
        level5: card,
      },
    },
  }
}

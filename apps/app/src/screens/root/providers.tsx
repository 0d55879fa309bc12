import { QueryClientProvider } from '@tanstack/react-query'
import { DefaultTheme, ThemeProvider as NavigatorTheme } from 'expo-router'
import { type ReactNode, useDeferredValue, useLayoutEffect, useMemo } from 'react'
import { PaperProvider } from 'react-native-paper'
import { RootSiblingParent } from 'react-native-root-siblings'
import { useShownCategory } from '@/components/shown-theme'
import { Glyph } from '@/components/ui/icon'
import { useCategory } from '@/data/preferences'
import { queryClient } from '@/data/query-client'
import { paintSystemChrome } from '@/device/system-chrome'
import { PALETTES } from '@/styles/palette'
import { CategoryTheme, PAPER_THEMES } from '@/styles/theme'

const PAPER_SETTINGS = { icon: Glyph }

export function Providers({ children }: { children: ReactNode }) {
  const chosen = useCategory()
  const shown = useShownCategory()
  useLayoutEffect(() => paintSystemChrome(PALETTES[shown]), [shown])

  // This is what shows behind a transition, so it is light only when both screens are.
  const wanted = chosen === 'nightlife' ? chosen : shown
  // A switch of category has no transition, so the navigators can turn after the screen has.
  const earlier = useDeferredValue(wanted)
  const behind = PALETTES[useDeferredValue(chosen) === chosen ? wanted : earlier]
  const navigatorTheme = useMemo(() => {
    const { dark, ground, card, ink, rule, highlight, alert } = behind
    return {
      ...DefaultTheme,
      dark,
      colors: {
        background: ground,
        card,
        text: ink,
        border: rule,
        primary: highlight,
        notification: alert,
      },
    }
  }, [behind])

  return (
    <QueryClientProvider client={queryClient}>
      <PaperProvider theme={PAPER_THEMES[shown]} settings={PAPER_SETTINGS}>
        <NavigatorTheme value={navigatorTheme}>
          <CategoryTheme category={chosen}>
            <RootSiblingParent>{children}</RootSiblingParent>
          </CategoryTheme>
        </NavigatorTheme>
      </PaperProvider>
    </QueryClientProvider>
  )
}

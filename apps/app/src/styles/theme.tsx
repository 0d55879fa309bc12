import type { Category } from '@nearby/domain/vocabulary'
import { createContext, type ReactNode, use } from 'react'
import { StyleSheet } from 'react-native'
import { ThemeProvider as PaperThemeProvider } from 'react-native-paper'
import { PALETTES, type Palette } from './palette'
import { toPaperTheme } from './paper-theme'

/** Provided alone, it turns our own components and leaves Paper's as they are. */
export const CategoryContext = createContext<Category>('nightlife')

export const PAPER_THEMES = {
  nightlife: toPaperTheme(PALETTES.nightlife),
  festival: toPaperTheme(PALETTES.festival),
}

/** The category decides the theme of everything inside, whatever the phone's own setting. */
export function CategoryTheme({ category, children }: { category: Category; children: ReactNode }) {
  return (
    <CategoryContext value={category}>
      <PaperThemeProvider theme={PAPER_THEMES[category]}>{children}</PaperThemeProvider>
    </CategoryContext>
  )
}

export const usePalette = (): Palette => PALETTES[use(CategoryContext)]

/** Makes both themes' style sheets once, and returns the hook that picks the current one. */
export function themedStyles<T extends StyleSheet.NamedStyles<T>>(
  define: (palette: Palette) => T,
): () => T {
  const sheets = {
    nightlife: StyleSheet.create(define(PALETTES.nightlife)),
    festival: StyleSheet.create(define(PALETTES.festival)),
  }
  return () => sheets[use(CategoryContext)]
}

import type { Palette } from '@/styles/palette'

/** Turns what the browser draws: its bars, scroll bars, focus rings and the page behind the app. */
export function paintSystemChrome({ dark, ground, highlight }: Palette): void {
  const { style } = document.documentElement
  style.background = ground
  style.colorScheme = dark ? 'dark' : 'light'
  style.setProperty('--highlight', highlight)
  document.querySelector('meta[name=theme-color]')?.setAttribute('content', ground)
}

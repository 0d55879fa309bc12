import type { Palette } from '@/styles/palette'

/** Turns what the browser draws: its bars, scroll bars, focus rings and the page behind the app. */
export function paintSystemChrome({ dark, ground, highlight }: Palette): void {
  const { style } = document.documentElement
  style.background = ground
  document.querySelector('meta[name=theme-color]')?.setAttribute('content', ground)

  function turnControls() {
    style.colorScheme = dark ? 'dark' : 'light'
    style.setProperty('--highlight', highlight)
  }
  // This restyles every element. A touch screen shows no scroll bar at rest, so there it can
  // follow the frame that the user is waiting for.
  if (matchMedia('(pointer: coarse)').matches) requestAnimationFrame(() => setTimeout(turnControls))
  else turnControls()
}

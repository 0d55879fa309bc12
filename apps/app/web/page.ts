// What the page must do before the app's code arrives.
import { ITALY_ZONE } from '@nearby/domain/day'
import { PALETTES } from '../src/styles/palette'

const { nightlife, festival } = PALETTES

// Dark unless Festivals was the last choice. An event's page stays dark until its category is known.
const THEME = `<meta name="theme-color" content="${nightlife.ground}">
<style>html{background:${nightlife.ground};color-scheme:dark}</style>
<script>
if (!location.pathname.startsWith('/e/') && localStorage.preferences?.includes('"category":"festival"')) {
  Object.assign(document.documentElement.style, { background: '${festival.ground}', colorScheme: 'light' })
  document.querySelector('meta[name=theme-color]').content = '${festival.ground}'
}
</script>`

// The first use of Intl loads its data, which is better done while the script is still on its way.
const WARM_UP = `<script>
setTimeout(() => new Intl.DateTimeFormat('en-US', { timeZone: '${ITALY_ZONE}', timeZoneName: 'longOffset' }).format())
</script>`

const preload = (font: string) => `<link rel="preload" as="font" href="${font}" crossorigin>`

export function finishPage(exported: string, fonts: string[]): string {
  return (
    new HTMLRewriter()
      .on('head', {
        element: (head) =>
          void head.append(THEME + WARM_UP + fonts.map(preload).join(''), { html: true }),
      })
      // Metro puts the code that later screens share in one file, and loads it first. Home needs none
      // of it, so the page only names the file; device/app-shell.web.ts loads it.
      .on('script[src*="/__common-"]', {
        element: (script) =>
          void script.replace(`<meta name="later-code" content="${script.getAttribute('src')}">`, {
            html: true,
          }),
      })
      .transform(exported)
  )
}

// Copies the icons that the app uses from Material Design Icons. Run it with `npm run icons`.
import { join } from 'node:path'
import * as mdi from '@mdi/js'

const NAMES = `
  account-cancel-outline
  account-outline
  alert-circle-outline
  arrow-left
  at
  bell-off-outline
  bell-outline
  calendar
  calendar-blank-outline
  calendar-star
  chat-outline
  check
  checkbox-blank-outline
  checkbox-marked
  chevron-down
  chevron-left
  chevron-right
  close
  cloud-off-outline
  crosshairs-gps
  directions
  dots-horizontal
  email-outline
  file-document-outline
  flag-outline
  glass-cocktail
  handshake-outline
  heart
  heart-outline
  magnify
  map-marker
  map-marker-outline
  map-outline
  menu-down
  menu-up
  minus
  music
  near-me
  pencil
  phone-outline
  plus
  send
  share-variant-outline
  shield-lock-outline
  storefront-outline
  tent
  ticket-outline
  tune-variant
  weather-night
  web
  white-balance-sunny
`

const paths: Record<string, string> = { ...mdi }
const icons = NAMES.trim()
  .split(/\s+/)
  .map((name) => {
    const path = paths[`mdi-${name}`.replace(/-(.)/g, (_, first) => first.toUpperCase())]
    if (!path) throw new Error(`There is no icon named ${name}`)
    return [name, path]
  })

await Bun.write(
  join(import.meta.dir, '../../apps/app/src/components/ui/icons.generated.json'),
  `${JSON.stringify(Object.fromEntries(icons), null, 2)}\n`,
)

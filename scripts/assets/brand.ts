// Draws the app's icons and splash mark into apps/app/assets/brand, in the Nightlife colours.
import { join } from 'node:path'
import { drawSvg, svgDocument } from '../../apps/api/src/images/draw-svg'
import { PALETTES } from '../../apps/app/src/styles/palette'

const FOLDER = join(import.meta.dir, '../../apps/app/assets/brand')
const { ground, highlight } = PALETTES.nightlife

// A map pin with a star cut out of it, standing in a ring. It fits a circle of radius 50.
const PIN = 'M0 34C-9 22-30 4-30-17a30 30 0 0 1 60 0C30 4 9 22 0 34Z'
const STAR = 'M0-37Q2.5-19.5 20-17Q2.5-14.5 0 3Q-2.5-14.5-20-17Q-2.5-19.5 0-37Z'
const RING = 'M-17 28A28 8.5 0 1 0 17 28'

/** `share` is how much of the picture's width the mark's circle takes. */
function picture(side: number, share: number, ink: string, backdrop = 'none'): Uint8Array {
  const mark = `<g transform="translate(${side / 2} ${side / 2}) scale(${(side * share) / 100})">
    <path d="${PIN}${STAR}" fill="${ink}" fill-rule="evenodd"/>
    <path d="${RING}" fill="none" stroke="${ink}" stroke-width="3" stroke-linecap="round"/></g>`
  const back = `<rect width="${side}" height="${side}" fill="${backdrop}"/>`
  return drawSvg(svgDocument(side, side, back + mark))
}

const FILES = {
  'icon.png': picture(1024, 0.74, highlight, ground),
  // Android's masks keep only the middle 61%.
  'adaptive-icon.png': picture(1024, 0.5, highlight),
  'splash.png': picture(768, 0.96, highlight),
  'favicon.png': picture(96, 0.92, highlight, ground),
  // For app.config.ts, which cannot import TypeScript.
  'colors.json': `${JSON.stringify({ ground, highlight }, null, 2)}\n`,
}

for (const [name, content] of Object.entries(FILES)) await Bun.write(join(FOLDER, name), content)

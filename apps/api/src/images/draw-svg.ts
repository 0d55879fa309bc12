// Draws the project's own SVG (example posters, icons, test pictures). Uploads are never SVG.
import { resolve } from 'node:path'
import serif from '@expo-google-fonts/cormorant-garamond/700Bold/CormorantGaramond_700Bold.ttf' with {
  type: 'file',
}
import serifItalic from '@expo-google-fonts/cormorant-garamond/700Bold_Italic/CormorantGaramond_700Bold_Italic.ttf' with {
  type: 'file',
}
import mono from '@expo-google-fonts/jetbrains-mono/700Bold/JetBrainsMono_700Bold.ttf' with {
  type: 'file',
}
import sans from '@expo-google-fonts/plus-jakarta-sans/800ExtraBold/PlusJakartaSans_800ExtraBold.ttf' with {
  type: 'file',
}
import { initWasm, Resvg } from '@resvg/resvg-wasm'
import wasm from '@resvg/resvg-wasm/index_bg.wasm' with { type: 'file' }

// In a bundle the paths are relative to the file that holds this code.
const load = (path: string) => Bun.file(resolve(import.meta.dir, path)).bytes()

await initWasm(await load(wasm))
const fontBuffers = await Promise.all([sans, serif, serifItalic, mono].map(load))

function withSvg<T>(svg: string, use: (drawing: InstanceType<typeof Resvg>) => T): T {
  const drawing = new Resvg(svg, { font: { fontBuffers } })
  try {
    return use(drawing)
  } finally {
    drawing.free()
  }
}

export const svgDocument = (width: number, height: number, content: string): string =>
  `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${content}</svg>`

/** A PNG of the SVG at its own size. Text can use the app's three font families, in bold. */
export const drawSvg = (svg: string): Uint8Array =>
  withSvg(svg, (drawing) => {
    const picture = drawing.render()
    const png = picture.asPng()
    picture.free()
    return png
  })

/** How wide the given SVG elements come out. */
export const drawnWidth = (content: string): number =>
  withSvg(svgDocument(1, 1, content), (drawing) => drawing.getBBox()?.width ?? 0)

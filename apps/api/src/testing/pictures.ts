export type PictureSeed = { svg: string } | { width?: number; height?: number }

/** The colours of the squares in a test picture's corners, clockwise from the top left. */
const CORNER_COLORS = ['#ff0000', '#00ff00', '#0000ff', '#ffff00'] as const

/** A PNG of the SVG, or a grey one with a square a fifth of its shorter side in each corner. */
export async function drawPicture(seed: PictureSeed = {}): Promise<Uint8Array> {
  const { drawSvg, svgDocument } = await import('../images/draw-svg')
  if ('svg' in seed) return drawSvg(seed.svg)
  const { width = 600, height = 800 } = seed
  const side = Math.min(width, height) / 5
  const squares = CORNER_COLORS.map((color, corner) => {
    const x = corner === 1 || corner === 2 ? width - side : 0
    const y = corner >= 2 ? height - side : 0
    return `<rect x="${x}" y="${y}" width="${side}" height="${side}" fill="${color}"/>`
  })
  const ground = `<rect width="${width}" height="${height}" fill="#606060"/>`
  return drawSvg(svgDocument(width, height, ground + squares.join('')))
}

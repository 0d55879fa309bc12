// The two things that Bun.Image does not offer, done on PNGs that it wrote itself.
import { inflateSync } from 'node:zlib'

const SIGNATURE_BYTES = 8
// A chunk is its length, its type, its data and a checksum.
const [HEAD_BYTES, CHECKSUM_BYTES] = [8, 4]

function findChunk(png: Buffer, type: string) {
  for (let start = SIGNATURE_BYTES; start < png.length; ) {
    const dataEnd = start + HEAD_BYTES + png.readUInt32BE(start)
    const end = dataEnd + CHECKSUM_BYTES
    if (png.toString('latin1', start + 4, start + HEAD_BYTES) === type)
      return { start, end, data: png.subarray(start + HEAD_BYTES, dataEnd) }
    start = end
  }
  return null
}

// Phones' sRGB and Display P3 profiles are smaller, and their photos look dull without them.
const KEPT_PROFILE_BYTES = 4096

/** A colour profile survives re-encoding, and a large one would outweigh the picture itself. */
export function withoutLargeProfile(png: Buffer): Buffer {
  const chunk = findChunk(png, 'iCCP')
  if (!chunk) return png
  const profile = inflateSync(chunk.data.subarray(chunk.data.indexOf(0) + 2))
  if (profile.length <= KEPT_PROFILE_BYTES) return png
  return Buffer.concat([png.subarray(0, chunk.start), png.subarray(chunk.end)])
}

/** The picture's average colour, as `#rrggbb`. */
export async function averageColor(picture: Uint8Array): Promise<string> {
  const shrink = (from: Uint8Array, side: number) =>
    new Bun.Image(from).resize(side, side, { filter: 'box' }).png().buffer()
  // In two steps, since one pixel of a resize takes in only a few hundred around its middle.
  const png = await shrink(await shrink(picture, 16), 1)
  const chunk = findChunk(png, 'IDAT')
  if (!chunk) throw new Error('A PNG has no pixels')
  // After the row's filter byte come the pixel's own values: no filter alters a first pixel.
  return `#${inflateSync(chunk.data).toString('hex', 1, 4)}`
}

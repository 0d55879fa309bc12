// Turns any picture into the sizes that the app shows: upright, whole and without metadata.
import { LIMITS } from '@nearby/domain/limits'
import type { ImageKind, ImageSize } from '@nearby/domain/vocabulary'
import { refusal } from '../http/refusal'
import { averageColor, withoutLargeProfile } from './png'

type Frame = [width: number, height: number]

// The smaller frames are their boxes on screen at three pixels a point.
const FRAMES: Record<ImageKind, Record<ImageSize, Frame>> = {
  poster: { row: [288, 384], card: [1080, 600], full: [1440, 1440] },
  logo: { row: [192, 192], card: [320, 320], full: [512, 512] },
}
const MAX_BYTES = { row: 20_000, card: 120_000 }
const QUALITIES = [80, 55]
const SHRINK = 0.8
const FORMATS: Bun.Image.Format[] = ['jpeg', 'png', 'webp', 'gif']
// One very long row takes five times the memory of a square with as many pixels.
const MAX_SIDE = 30_000

const within = (picture: Uint8Array, [width, height]: Frame, scale = 1) =>
  new Bun.Image(picture, { maxPixels: LIMITS.imagePixels }).resize(
    Math.round(width * scale),
    Math.round(height * scale),
    { fit: 'inside', withoutEnlargement: true },
  )

function refuse(error: NodeJS.ErrnoException): never {
  switch (error.code) {
    case 'ERR_IMAGE_TOO_MANY_PIXELS':
      throw refusal(413, 'image_too_many_pixels')
    case 'ERR_IMAGE_UNKNOWN_FORMAT':
    case 'ERR_IMAGE_FORMAT_UNSUPPORTED':
      throw refusal(415, 'image_format')
    case 'ERR_IMAGE_DECODE_FAILED':
      throw refusal(400, 'image_damaged')
    default:
      throw error
  }
}

/** Reads only the header, so that a refusal is quick. */
async function check(original: Uint8Array) {
  if (original.length > LIMITS.imageBytes) throw refusal(413, 'image_too_large')
  const header = new Bun.Image(original, { maxPixels: LIMITS.imagePixels })
  const { format, width, height } = await header.metadata().catch(refuse)
  if (!FORMATS.includes(format)) throw refusal(415, 'image_format')
  if (Math.max(width, height) > MAX_SIDE) throw refusal(413, 'image_too_many_pixels')
}

let lastDecode: Promise<unknown> = Promise.resolve()

/** One at a time, since the largest picture takes 200 MB while it is decoded. */
function decodeInTurn(image: Bun.Image): Promise<Buffer> {
  const decoded = lastDecode.then(() => image.png({ compressionLevel: 0 }).buffer())
  lastDecode = decoded.catch(() => null)
  return decoded.catch(refuse)
}

/** A busy photo gives up some quality first, and then pixels, until it is light enough. */
async function encodeUnder(maxBytes: number, picture: Uint8Array, frame: Frame) {
  for (let scale = 1; ; scale *= SHRINK) {
    for (const quality of QUALITIES) {
      const file = await within(picture, frame, scale).webp({ quality }).bytes()
      if (file.length <= maxBytes) return file
    }
  }
}

/** Throws a refusal that names the cause for anything but a picture within the limits. */
export async function renderSizes(original: Uint8Array, kind: ImageKind) {
  await check(original)
  const frames = FRAMES[kind]
  const upright = within(original, frames.full)
  const master = withoutLargeProfile(await decodeInTurn(upright))
  const [color, row, card, full] = await Promise.all([
    averageColor(master),
    encodeUnder(MAX_BYTES.row, master, frames.row),
    encodeUnder(MAX_BYTES.card, master, frames.card),
    new Bun.Image(master).webp({ quality: 82 }).bytes(),
  ])
  return { width: upright.width, height: upright.height, color, files: { row, card, full } }
}

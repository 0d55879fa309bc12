import { expect, test } from 'bun:test'
import { randomBytes } from 'node:crypto'
import { crc32, deflateSync } from 'node:zlib'
import { images, users } from '@nearby/db/schema'
import { DAY_MS } from '@nearby/domain/day'
import { LIMITS } from '@nearby/domain/limits'
import { clearUnusedImages } from '../images/clear-unused'
import { drawSvg, svgDocument } from '../images/draw-svg'
import { averageColor } from '../images/png'
import { drawPicture } from '../testing/pictures'
import { stageForFile } from '../testing/stage-for-file'

const stage = await stageForFile()

async function upload(bytes, kind = 'poster', token = undefined) {
  const response = await fetch(`${stage.url}/images?kind=${kind}`, {
    method: 'POST',
    body: bytes,
    headers: { authorization: `Bearer ${token ?? (await stage.addMember()).token}` },
  })
  return { status: response.status, body: await response.json() }
}

const download = async (path) => Buffer.from(await (await fetch(stage.url + path)).arrayBuffer())
const sizeOf = async (file) => {
  const { width, height } = await new Bun.Image(file).metadata()
  return [width, height]
}

/** Which of red, green and blue are lit in each corner, clockwise from the top left. */
async function cornersOf(file) {
  const href = await new Bun.Image(file).resize(100, 100).png().dataurl()
  const cuts = ['x="0" y="0"', 'x="-96" y="0"', 'x="-96" y="-96"', 'x="0" y="-96"'].map((at) =>
    drawSvg(svgDocument(4, 4, `<image ${at} width="100" height="100" href="${href}"/>`)),
  )
  const colors = await Promise.all(cuts.map(averageColor))
  return colors.map((color) =>
    [...'rgb'].filter((_, at) => Buffer.from(color.slice(1), 'hex')[at] > 200).join(''),
  )
}

function pngOf(width, height, pixels, extraChunks = []) {
  const header = Buffer.from([0, 0, 0, 0, 0, 0, 0, 0, 8, 6, 0, 0, 0])
  header.writeUInt32BE(width, 0)
  header.writeUInt32BE(height, 4)
  const chunks = [['IHDR', header], ...extraChunks, ['IDAT', deflateSync(pixels)], ['IEND', '']]
  const framed = chunks.map(([type, data]) => {
    const chunk = Buffer.concat([
      Buffer.alloc(4),
      Buffer.from(type),
      Buffer.from(data),
      Buffer.alloc(4),
    ])
    chunk.writeUInt32BE(data.length, 0)
    chunk.writeUInt32BE(crc32(chunk.subarray(4, -4)), chunk.length - 4)
    return chunk
  })
  return Buffer.concat([Buffer.from('89504e470d0a1a0a', 'hex'), ...framed])
}

const noise = (width, height) =>
  Buffer.concat(Array.from({ length: height }, () => [Buffer.of(0), randomBytes(width * 4)]).flat())

test('a photo that lies on its side is stored upright, without its tags', async () => {
  const jpeg = await new Bun.Image(await drawPicture({ width: 400, height: 300 }))
    .resize(4000, 3000)
    .jpeg()
    .buffer()
  // Orientation 6, then a GPS directory whose one entry is the map datum.
  const tiff = `4d4d002a00000008 0002 011200030000000100060000 882500040000000100000026 00000000
    0001 001200020000000800000038 00000000 ${Buffer.from('MY-HOUSE').toString('hex')}`
  const exif = Buffer.concat([Buffer.from('Exif\0\0'), Buffer.from(tiff.replace(/\s/g, ''), 'hex')])
  const marker = Buffer.of(0xff, 0xe1, 0, exif.length + 2)

  const { status, body } = await upload(
    Buffer.concat([jpeg.subarray(0, 2), marker, exif, jpeg.subarray(2)]),
    'logo',
  )

  expect(status).toBe(201)
  expect(body).toMatchObject({ url: `/images/${body.id}`, width: 384, height: 512 })
  expect(await sizeOf(await download(body.url))).toEqual([384, 512])
  for (const size of ['', '/card', '/row']) {
    const file = await download(body.url + size)
    expect(await cornersOf(file)).toEqual(['rg', 'r', 'g', 'b'])
    expect(file.toString('latin1')).not.toMatch(/exif|MY-HOUSE/i)
  }
})

test.each([
  [1080, 1920, { '': [810, 1440], '/card': [338, 600], '/row': [216, 384] }],
  [1080, 1080, { '': [1080, 1080], '/card': [600, 600], '/row': [288, 288] }],
  [1920, 1080, { '': [1440, 810], '/card': [1067, 600], '/row': [288, 162] }],
])('a %i × %i poster keeps its four corners in every size', async (width, height, sizes) => {
  const id = await stage.addPoster({ width, height })
  for (const [size, expected] of Object.entries(sizes)) {
    const file = await download(`/images/${id}${size}`)
    expect(await sizeOf(file)).toEqual(expected)
    expect(await cornersOf(file)).toEqual(['r', 'g', 'b', 'rg'])
  }
})

test('the colour is the average of the whole picture, not of its middle', async () => {
  const framed =
    '<rect width="1280" height="1280" fill="#c80064"/><rect x="320" y="320" width="640" height="640"/>'
  const { body } = await upload(drawSvg(svgDocument(1280, 1280, framed)))
  expect(body.color).toBe('#96004b')
})

test('a row stays under 20 KB for noise with transparency and a heavy colour profile', async () => {
  const profile = Buffer.concat([Buffer.alloc(128), randomBytes(200_000)])
  profile.writeUInt32BE(profile.length)
  profile.write('mntrRGB XYZ ', 12)
  profile.write('acsp', 36)
  const chunk = ['iCCP', Buffer.concat([Buffer.from('big\0\0'), deflateSync(profile)])]
  const { body } = await upload(pngOf(288, 384, noise(288, 384), [chunk]))
  const row = await download(`${body.url}/row`)
  expect(row.length).toBeLessThanOrEqual(20_000)
  expect((await sizeOf(row))[0]).toBeGreaterThan(60)
})

test('a sliver of a picture is still stored', async () => {
  const { body } = await upload(pngOf(20_000, 1, noise(20_000, 1)))
  expect(body).toMatchObject({ width: 1440, height: 1 })
})

test('anything else is refused with the cause, and nothing is stored', async () => {
  const { token } = await stage.addMember()
  const png = await drawPicture()
  const cases = [
    [svgDocument(9, 9, '<script>alert(1)</script>'), 415, 'image_format'],
    [new Uint8Array(), 415, 'image_format'],
    [Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic'), 415, 'image_format'],
    [png.subarray(0, png.length / 2), 400, 'image_damaged'],
    [pngOf(12_000, 12_000, Buffer.alloc(1)), 413, 'image_too_many_pixels'],
    [pngOf(40_000_000, 1, Buffer.alloc(1)), 413, 'image_too_many_pixels'],
    [Buffer.concat([png, Buffer.alloc(LIMITS.imageBytes)]), 413, 'image_too_large'],
  ]
  for (const [bytes, status, error] of cases)
    expect(await upload(bytes, 'poster', token)).toEqual({ status, body: { error } })
  expect((await upload(png, 'banner', token)).body.fields).toEqual({ kind: 'invalid' })
  expect((await upload(png, 'poster', 'nobody')).status).toBe(401)
  expect(await stage.db.$count(images)).toBe(0)
})

test('a member can upload only so many a minute', async () => {
  const { token } = await stage.addMember()
  const png = await drawPicture({ width: 10, height: 10 })
  for (let sent = 0; sent < LIMITS.uploadsPerMinute; sent++)
    expect((await upload(png, 'logo', token)).status).toBe(201)
  expect(await upload(png, 'logo', token)).toEqual({ status: 429, body: { error: 'rate' } })
})

test('a file is cached for good, yet goes at once with its owner', async () => {
  const { body } = await upload(await drawPicture())
  const { headers } = await stage.call('GET', `${body.url}/row`)
  expect(headers.get('content-type')).toBe('image/webp')
  expect(headers.get('cache-control')).toContain('immutable')

  await stage.db.delete(users)
  await stage.services.signals.settled()

  const gone = await stage.call('GET', `${body.url}/row`)
  expect(gone.status).toBe(404)
  expect(gone.headers.get('cache-control') ?? '').not.toContain('immutable')
})

test('only images that nothing has used for a day are cleared', async () => {
  const add = () => stage.addPoster({ width: 10, height: 10 })
  const [posterId, logoId] = [await add(), await add(), await add()]
  await stage.addEvent({ posterId, status: 'draft' })
  await stage.addBusiness({ logoId })
  stage.setNow(stage.now().getTime() + DAY_MS + 1)
  const recent = await add()

  await clearUnusedImages(stage.services)

  const left = await stage.db.select({ id: images.id }).from(images)
  expect(left.map(({ id }) => id).sort()).toEqual([posterId, logoId, recent].sort())
})

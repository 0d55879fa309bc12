import { uploadQuery } from '@nearby/domain/contracts/image'
import { LIMITS } from '@nearby/domain/limits'
import type { ImageSize } from '@nearby/domain/vocabulary'
import { type Context, Hono } from 'hono'
import { readBytes, readId, readQuery } from '../http/input'
import { countAttempt } from '../http/rate-limit'
import { refusal } from '../http/refusal'
import { createImageReader } from '../images/image-cache'
import { storeImage } from '../images/store-image'
import { membersOnly } from '../middleware/members'
import type { Services } from '../services'

const FILE_HEADERS = {
  'content-type': 'image/webp',
  'cache-control': 'public, max-age=31536000, immutable',
}

export function imagesRouter(services: Services) {
  const readImage = createImageReader(services)

  const answerWith = (size: ImageSize) => async (c: Context) => {
    const file = await readImage({ id: readId(c), size })
    if (!file) throw refusal(404, 'not_found')
    return new Response(file, { headers: FILE_HEADERS })
  }

  return new Hono()
    .get('/:id', answerWith('full'))
    .get('/:id/row', answerWith('row'))
    .get('/:id/card', answerWith('card'))

    .post('/', membersOnly(services), async (c) => {
      const { kind } = readQuery(c, uploadQuery)
      const ownerId = c.var.member.id
      if (!(await countAttempt(services, `upload ${ownerId}`, LIMITS.uploadsPerMinute)))
        throw refusal(429, 'rate')
      const bytes = await readBytes(c, LIMITS.imageBytes, 'image_too_large')
      return c.json(await storeImage(services, { bytes, kind, ownerId }), 201)
    })
}

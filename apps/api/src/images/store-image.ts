import { imageFiles, images } from '@nearby/db/schema'
import type { StoredImage } from '@nearby/domain/contracts/image'
import { IMAGE_SIZES, type ImageKind } from '@nearby/domain/vocabulary'
import type { Services } from '../services'
import { renderSizes } from './renditions'

type Upload = { bytes: Uint8Array; kind: ImageKind; ownerId?: string | null; id?: string }

/** The one way by which a picture enters the database. */
export async function storeImage(
  { db, now }: Pick<Services, 'db' | 'now'>,
  { bytes, kind, ownerId, id = crypto.randomUUID() }: Upload,
): Promise<StoredImage> {
  const { files, ...facts } = await renderSizes(bytes, kind)
  const rows = IMAGE_SIZES.map((size) => ({ imageId: id, size, data: new Uint8Array(files[size]) }))
  await db.transaction(async (tx) => {
    await tx.insert(images).values({ id, ownerId, kind, createdAt: now(), ...facts })
    await tx.insert(imageFiles).values(rows)
  })
  return { id, url: `/images/${id}`, ...facts }
}

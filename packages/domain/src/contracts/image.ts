import { z } from 'zod'
import { IMAGE_KINDS } from '../vocabulary'
import { oneOf } from './fields'

export const uploadQuery = z.object({ kind: oneOf(IMAGE_KINDS) })

/** `url` is a path on the server; `width` and `height` are those of the picture found there. */
export type StoredImage = { id: string; url: string; color: string; width: number; height: number }

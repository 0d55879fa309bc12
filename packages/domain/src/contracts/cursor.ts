// A place in a list ordered by time and then id. Unlike an offset, it survives inserts.
import { z } from 'zod'
import { type Instant, toMs } from '../day'

export type Cursor = { at: Date; id: string }

export const writeCursor = (at: Instant, id: string): string => `${toMs(at)}_${id}`

export const cursorField = z
  .templateLiteral([z.string().regex(/^\d{1,13}$/), '_', z.uuid()], 'invalid_cursor')
  .transform((text): Cursor => {
    const [ms, id = ''] = text.split('_')
    return { at: new Date(Number(ms)), id }
  })

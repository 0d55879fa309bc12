import { getConnInfo } from '@hono/bun'
import type { Context } from 'hono'

/** For rate limits only. It is never stored or logged. */
export const clientAddress = (c: Context): string => getConnInfo(c).remote.address ?? 'unknown'

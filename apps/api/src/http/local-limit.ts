// A limit for a route too cheap to be worth a query. Each server counts for itself.
import { randomBytes } from 'node:crypto'
import { MINUTE_MS } from '@nearby/domain/day'
import { createMiddleware } from 'hono/factory'
import type { Services } from '../services'
import { clientAddress } from './client-address'
import { refusal } from './refusal'

const COUNTERS = 2 ** 16

/**
 * Refuses a network address's requests past `perMinute`. An address only picks one of a fixed set of
 * counters, so none is kept and memory cannot grow. Two that share a counter part at the next minute.
 */
export function limitByAddress({ now }: Pick<Services, 'now'>, perMinute: number) {
  const counts = new Uint32Array(COUNTERS)
  let minute = Number.NaN
  let seed = 0

  return createMiddleware((c, next) => {
    const current = Math.floor(now().getTime() / MINUTE_MS)
    if (current !== minute) {
      minute = current
      seed = randomBytes(4).readUInt32BE()
      counts.fill(0)
    }
    const at = Bun.hash.xxHash32(clientAddress(c), seed) % COUNTERS
    const count = counts[at] ?? 0
    if (count >= perMinute) throw refusal(429, 'rate')
    counts[at] = count + 1
    return next()
  })
}

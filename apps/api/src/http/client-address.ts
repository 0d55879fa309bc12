import { isIPv6 } from 'node:net'
import { getConnInfo } from '@hono/bun'
import type { Context } from 'hono'
import { createMiddleware } from 'hono/factory'
import type { Settings } from '../settings'

declare module 'hono' {
  interface ContextVariableMap {
    trustedProxies: number
  }
}

export const trustProxies = ({ TRUSTED_PROXIES }: Settings) =>
  createMiddleware((c, next) => {
    c.set('trustedProxies', TRUSTED_PROXIES)
    return next()
  })

/** One subscriber holds a whole IPv6 /64, and some proxies append the client's port. */
function subscriberOf(written: string): string {
  const address = written.replace(/^\[(.*)\](:\d+)?$/, '$1').replace(/%.*/, '')
  const ipv4 = address.match(/(\d+\.){3}\d+/)?.[0]
  if (ipv4 || !isIPv6(address)) return ipv4 ?? address
  const [head = [], tail = []] = address.split('::').map((half) => half.match(/[^:]+/g) ?? [])
  const groups = [...head, ...Array(8 - head.length - tail.length).fill('0'), ...tail]
  return groups
    .slice(0, 4)
    .map((group) => Number.parseInt(group, 16))
    .join(':')
}

/** For rate limits only. It is never stored or logged. */
export function clientAddress(c: Context): string {
  // Each proxy appends the address that it was called from. Whatever is further left, the client wrote.
  const forwarded = c.req.header('x-forwarded-for')?.match(/[^,\s]+/g) ?? []
  const hops = [...forwarded, getConnInfo(c).remote.address ?? 'unknown']
  return subscriberOf(hops.slice(-1 - c.var.trustedProxies)[0] ?? 'unknown')
}

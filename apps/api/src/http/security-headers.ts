import { existsSync, readFileSync } from 'node:fs'
import { join } from 'node:path'
import { createMiddleware } from 'hono/factory'
import type { Settings } from '../settings'
import { WEB_APP_FOLDER } from '../web/web-app'

const NOT_A_PAGE = "default-src 'none'; frame-ancestors 'none'"

/** Read from the built page and never from an answer, so that nothing injected can be allowed. */
function inlineScriptHashes(): string[] {
  const page = join(WEB_APP_FOLDER, 'index.html')
  const html = existsSync(page) ? readFileSync(page, 'utf8') : ''
  return Array.from(
    html.matchAll(/<script[^>]*>([\s\S]*?)<\/script>/g),
    ([, script = '']) => script && `'sha256-${Bun.SHA256.hash(script, 'base64')}'`,
  ).filter(Boolean)
}

function pagePolicy({ MAPBOX_TOKEN }: Settings): string {
  const maps = MAPBOX_TOKEN ? ' https://api.mapbox.com' : ''
  return [
    "default-src 'self'",
    ["script-src 'self'", ...inlineScriptHashes()].join(' '),
    // react-native-web writes its styles into the page as it runs.
    "style-src 'self' 'unsafe-inline'",
    // Picked images are read from data: and blob: addresses, and the map starts its worker from one.
    `img-src 'self' data: blob:${maps}`,
    `connect-src 'self' data: blob:${maps}`,
    "worker-src 'self' blob:",
    "object-src 'none'",
    "base-uri 'none'",
    "form-action 'self'",
    "frame-ancestors 'none'",
  ].join('; ')
}

export function securityHeaders(settings: Settings) {
  const forPages = pagePolicy(settings)
  const always = Object.entries({
    'x-content-type-options': 'nosniff',
    'referrer-policy': 'strict-origin',
    ...(settings.PUBLIC_URL?.startsWith('https:') && {
      'strict-transport-security': 'max-age=31536000',
    }),
  })
  return createMiddleware(async (c, next) => {
    await next()
    const { headers } = c.res
    for (const [name, value] of always) headers.set(name, value)
    // A worker obeys the policy that its own script came with, and a 304 updates the stored one.
    const runsCode =
      c.res.status === 304 || /html|javascript/.test(headers.get('content-type') ?? '')
    headers.set('content-security-policy', runsCode ? forPages : NOT_A_PAGE)
    if (!runsCode) return
    headers.set('permissions-policy', 'geolocation=(self), camera=(), microphone=()')
    headers.set('cross-origin-opener-policy', 'same-origin-allow-popups')
  })
}

import { join } from 'node:path'
import { serveStatic } from '@hono/bun'
import { Hono } from 'hono'

/** Defined by scripts/bundle.ts. */
declare const BUNDLED_WEB_APP: string | undefined

export const WEB_APP_FOLDER = join(
  import.meta.dir,
  typeof BUNDLED_WEB_APP === 'string' ? BUNDLED_WEB_APP : '../../../app/dist',
)

// The build puts a hash of each file's content in its name, under these folders.
const HASHED = /^\/(_expo\/static|assets)\//

/** The web build's files, and its one page for every other address that a browser opens. */
export function webAppRouter() {
  const options = { root: WEB_APP_FOLDER, precompressed: true }
  const page = serveStatic({ ...options, path: 'index.html' })
  return new Hono()
    .get('*', async (c, next) => {
      await next()
      const lasting = c.res.ok && HASHED.test(c.req.path)
      c.header('cache-control', lasting ? 'public, max-age=31536000, immutable' : 'no-cache')
    })
    .get('*', serveStatic(options))
    .get('*', (c, next) => {
      const opensPage = c.req.header('accept')?.includes('text/html') && !HASHED.test(c.req.path)
      return opensPage ? page(c, next) : next()
    })
}

// `/e/{id}` in a browser. Where the app is installed, the phone opens it and never asks for this.
import { join } from 'node:path'
import { idField } from '@nearby/domain/contracts/fields'
import { OPEN_IN_BROWSER_COOKIE } from '@nearby/domain/share-link'
import { type Context, Hono } from 'hono'
import { accepts } from 'hono/accepts'
import { getCookie } from 'hono/cookie'
import { createMiddleware } from 'hono/factory'
import { isbot } from 'isbot'
import { findPublicEvent } from '../events/public-event'
import type { Services } from '../services'
import type { Settings } from '../settings'
import { type Preview, previewOf } from './link-preview'
import { WEB_APP_FOLDER } from './web-app'

function storeFor(c: Context, { APP_STORE_URL, PLAY_STORE_URL }: Settings): string | undefined {
  const agent = c.req.header('user-agent') ?? ''
  // Crawlers often claim to be phones.
  if (getCookie(c, OPEN_IN_BROWSER_COOKIE) || isbot(agent)) return undefined
  if (/iPhone|iPad|iPod/.test(agent)) return APP_STORE_URL
  return agent.includes('Android') ? PLAY_STORE_URL : undefined
}

/** A server without the web build still gives previews. */
const BARE_PAGE = '<!doctype html><html><head><title></title></head></html>'

async function appPage(): Promise<string> {
  const built = Bun.file(join(WEB_APP_FOLDER, 'index.html'))
  return (await built.exists()) ? built.text() : BARE_PAGE
}

async function pageWith({ title, tags }: Preview): Promise<string> {
  return new HTMLRewriter()
    .on('title', {
      element: (element) => void element.setInnerContent(title).after(tags, { html: true }),
    })
    .transform(await appPage())
}

/** A person reads this answer, and the app can tell them what is wrong and try again. */
const appInAnOutage = createMiddleware(async (c, next) => {
  await next()
  if (c.res.status === 503) c.res = c.html(await appPage(), 503)
})

export const shareLinkRouter = ({ db, settings }: Services) =>
  new Hono().get('/:id', appInAnOutage, async (c) => {
    const { data: id } = idField.safeParse(c.req.param('id'))
    const event = id ? await findPublicEvent(db, id) : undefined
    c.header('cache-control', 'private, no-cache')

    // Nobody is asked to install an app only to be told that the event is gone.
    const store = event && storeFor(c, settings)
    if (store) return c.redirect(store)

    const spoken = accepts(c, {
      header: 'Accept-Language',
      supports: ['it', 'en', 'en-GB', 'en-US'],
      default: 'it',
    })
    const origin = settings.PUBLIC_URL ?? new URL(c.req.url).origin
    const preview = previewOf(event, origin, spoken === 'it' ? 'it' : 'en')
    return c.html(await pageWith(preview), event ? 200 : 404)
  })

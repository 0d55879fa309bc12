import { Hono } from 'hono'
import { HTTPException } from 'hono/http-exception'
import { refusal } from './http/refusal'
import { settleWrites } from './middleware/settle-writes'
import { accountRouter } from './routes/account'
import { authRouter } from './routes/auth'
import { dashboardRouter } from './routes/dashboard'
import { dayListRouter } from './routes/day-list'
import { eventsRouter } from './routes/events'
import { healthRouter } from './routes/health'
import { imagesRouter } from './routes/images'
import { ownBusinessesRouter } from './routes/own-businesses'
import { ownEventsRouter } from './routes/own-events'
import type { Services } from './services'
import { webAppRouter } from './web/web-app'

export const createApp = (services: Services) =>
  new Hono()
    // The busiest route comes before all middleware, so that a cached answer runs none.
    .route('/events', dayListRouter(services))
    .use(settleWrites(services))
    .route('/health', healthRouter(services))
    .route('/images', imagesRouter(services))
    .route('/auth', authRouter(services))
    .route('/account', accountRouter(services))
    .route('/events', eventsRouter(services))
    .route('/events', ownEventsRouter(services))
    .route('/businesses', ownBusinessesRouter(services))
    .route('/account', dashboardRouter(services))
    .route('/', webAppRouter())
    .notFound(() => refusal(404, 'not_found').getResponse())
    .onError((error, c) => {
      if (error instanceof HTTPException) return error.getResponse()
      services.log.error({ err: error, method: c.req.method, path: c.req.path }, 'request failed')
      return refusal(500, 'server_error').getResponse()
    })

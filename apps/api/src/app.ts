import { Hono } from 'hono'
import { trustProxies } from './http/client-address'
import { answerFailure } from './http/failures'
import { logRequests } from './http/log-requests'
import { refusal } from './http/refusal'
import { securityHeaders } from './http/security-headers'
import { settleWrites } from './middleware/settle-writes'
import { accountRouter } from './routes/account'
import { authRouter } from './routes/auth'
import { blocksRouter } from './routes/blocks'
import { chatRouter } from './routes/chat'
import { collabRouter } from './routes/collab'
import { conversationsRouter } from './routes/conversations'
import { dashboardRouter } from './routes/dashboard'
import { dayListRoutes } from './routes/day-list'
import { eventsRouter } from './routes/events'
import { favouritesRouter } from './routes/favourites'
import { healthRouter } from './routes/health'
import { imagesRouter } from './routes/images'
import { mapRouter } from './routes/map'
import { ownBusinessesRouter } from './routes/own-businesses'
import { ownEventsRouter } from './routes/own-events'
import { reportsRouter } from './routes/reports'
import { reviewRouter } from './routes/review'
import { statsRouter } from './routes/stats'
import { venuesRouter } from './routes/venues'
import type { Services } from './services'
import { appLinksRouter } from './web/app-links'
import { shareLinkRouter } from './web/share-link'
import { webAppRouter } from './web/web-app'

export const createApp = (services: Services, dayLists = dayListRoutes(services)) =>
  new Hono()
    // Before all middleware, so that its answers are the same as those straight from its cache.
    .route('/events', dayLists.router)
    .use(logRequests(services), securityHeaders(services.settings), trustProxies(services.settings))
    // No cache depends on a count, so counting waits for none.
    .route('/stats', statsRouter(services))
    .use(settleWrites(services))
    .route('/health', healthRouter(services))
    .route('/map', mapRouter(services))
    .route('/images', imagesRouter(services))
    .route('/auth', authRouter(services))
    .route('/account', accountRouter(services))
    .route('/favourites', favouritesRouter(services))
    .route('/events', eventsRouter(services))
    .route('/events', ownEventsRouter(services))
    .route('/businesses', venuesRouter(services))
    .route('/businesses', ownBusinessesRouter(services))
    .route('/account', dashboardRouter(services))
    .route('/', chatRouter(services))
    .route('/collab', collabRouter(services))
    .route('/conversations', conversationsRouter(services))
    .route('/blocks', blocksRouter(services))
    .route('/reports', reportsRouter(services))
    .route('/moderation', reviewRouter(services))
    .route('/.well-known', appLinksRouter(services))
    .route('/e', shareLinkRouter(services))
    .route('/', webAppRouter())
    .notFound(() => refusal(404, 'not_found').getResponse())
    .onError(answerFailure(services))

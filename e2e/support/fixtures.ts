import AxeBuilder from '@axe-core/playwright'
import { test as base, expect } from '@playwright/test'
import { openRemoteStage } from './remote-stage'

export { expect }

/** Where the stage's clock starts: Saturday 9 January 2027, 18:00 in Italy. */
export const NOW = '2027-01-09T17:00:00.000Z'
export const RIMINI = { latitude: 44.06, longitude: 12.566 }
/** For `test.use`: location allowed, in the centre of Rimini. */
export const IN_RIMINI = { permissions: ['geolocation'], geolocation: RIMINI }

/** An event's coordinates, that many kilometres due south of the centre of Rimini. */
export const kmAway = (km) => ({ lat: RIMINI.latitude - km / 111.195, lng: RIMINI.longitude })

export const test = base.extend({
  /** Settings of the server, for `test.use`. */
  settings: [{}, { option: true, scope: 'worker' }],
  /** Where both clocks start, for `test.use`. */
  now: [NOW, { option: true }],

  server: [
    async ({ settings }, use) => {
      const stage = await openRemoteStage(settings)
      await use(stage)
      await stage.close()
    },
    { scope: 'worker' },
  ],

  stage: async ({ server, now }, use) => {
    await server.reset()
    await server.setNow(now)
    await use(server)
  },

  baseURL: ({ stage }, use) => use(stage.url),

  context: async ({ context, now }, use) => {
    const crashes = []
    context.on('weberror', (event) => crashes.push(event.error().stack))
    await context.clock.install({ time: now })
    await use(context)
    expect(crashes).toEqual([])
  },

  /** Opens a page in another browser, with storage of its own. */
  anotherDevice: async ({ browser, now }, use) => {
    const contexts = []
    await use(async (options = {}) => {
      const context = await browser.newContext(options)
      contexts.push(context)
      await context.clock.install({ time: now })
      return context.newPage()
    })
    await Promise.all(contexts.map((context) => context.close()))
  },
})

/** Leaves the page's browser signed in as a member from `stage.addMember()`. Call `goto` after it. */
export async function signInAs(page, { token, user }) {
  await page.goto('/health')
  await page.evaluate(
    ([token, member]) => Object.assign(localStorage, { 'session-token': token, member }) && null,
    [token, JSON.stringify(user)],
  )
}

/** The cards on the screen in front. Screens behind it stay in the page, hidden. */
export const cards = (page) =>
  page.locator('[data-testid=event-card]:not([aria-hidden=true] *)').filter({ visible: true })

export async function expectAccessible(page) {
  // Contrast is measured on what has finished fading in.
  await expect(async () => {
    const { violations } = await new AxeBuilder({ page }).analyze()
    expect(violations.map(({ id, nodes }) => [id, nodes.map(({ html }) => html)])).toEqual([])
  }).toPass({ timeout: 20_000 })
}

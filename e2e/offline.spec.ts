import { createServer, request } from 'node:http'
import { cards, expect, expectAccessible, IN_RIMINI, test } from './support/fixtures'
import { holdAnswers } from './support/members'

test.use({ ...IN_RIMINI, serviceWorkers: 'allow', now: '2027-01-06T17:00:00Z' })

/** Stands between browser and server, so that a test can cut the line or put out a new release. */
async function openRelay(target) {
  const relay = { cut: false, release: null }
  const server = createServer((incoming, outgoing) => {
    if (relay.cut) return incoming.socket.destroy()
    const rewrite = relay.release && /^\/(index\.html|service-worker\.js)?$/.test(incoming.url)
    const headers = { ...incoming.headers, 'accept-encoding': 'identity' }
    const forward = request(target + incoming.url, { headers }, async (answer) => {
      let body = Buffer.concat(await answer.toArray())
      if (rewrite)
        body = Buffer.from(
          body
            .toString()
            .replace(/"release":"\w+"/, `"release":"${relay.release}"`)
            .replace('<body', `<body data-release="${relay.release}"`),
        )
      const { 'transfer-encoding': _, ...kept } = answer.headers
      outgoing.writeHead(answer.statusCode, { ...kept, 'content-length': body.length }).end(body)
    })
    forward.end()
  })
  await new Promise((listening) => server.listen(0, '127.0.0.1', listening))
  server.unref()
  return Object.assign(relay, { url: `http://127.0.0.1:${server.address().port}` })
}

async function visitUntilStored(page, url) {
  await page.goto(url)
  await page.waitForFunction(
    () =>
      navigator.serviceWorker.controller &&
      Object.keys(localStorage).filter((key) => key.includes('"RN"')).length === 14,
  )
}

test('the week opens with no network, survives failed refreshes, and refreshes on reconnect', async ({
  page,
  context,
  stage,
}) => {
  await stage.addEvents([
    { title: 'Wednesday', startAt: '2027-01-06T19:00+01:00' },
    { title: 'Thursday', startAt: '2027-01-07T19:00+01:00' },
  ])
  const relay = await openRelay(stage.url)
  await visitUntilStored(page, relay.url)

  relay.cut = true
  await context.setOffline(true)
  await page.clock.fastForward('25:00')
  for (let restart = 0; restart < 2; restart++) {
    await page.reload()
    await expect(cards(page)).toHaveText([/Wednesday.*km/])
    await expect(page.getByRole('status')).toHaveText(/OfflineUpdated 2\d min ago/)
  }
  await expectAccessible(page)
  await cards(page).tap()
  await expect(page.getByRole('heading', { name: 'Wednesday', exact: true })).toBeVisible()

  await page.clock.setSystemTime('2027-01-07T09:00:00Z')
  await page.goto(relay.url)
  await expect(cards(page)).toHaveText([/Thursday/])
  await expect(page.getByRole('status')).toHaveText(/OfflineUpdated 1\d h ago/)

  await stage.addEvent({ title: 'Added meanwhile', startAt: '2027-01-07T21:00+01:00' })
  relay.cut = false
  await context.setOffline(false)
  await expect(cards(page)).toHaveText([/Thursday/, /Added meanwhile/])
  await expect(page.getByText('Offline')).toHaveCount(0)
})

test('a server that cannot be reached counts as offline until it answers again', async ({
  page,
  stage,
}) => {
  await stage.addEvent()
  const relay = await openRelay(stage.url)
  await visitUntilStored(page, relay.url)
  relay.cut = true
  await page.clock.fastForward('11:00')
  await expect(page.getByText('Offline')).toBeVisible()
  await expect(cards(page)).toHaveCount(1)
  relay.cut = false
  await expect(page.getByText('Offline')).toHaveCount(0)
})

test('a new release shows at the next visit and replaces the stored one', async ({
  page,
  stage,
}) => {
  const relay = await openRelay(stage.url)
  await visitUntilStored(page, relay.url)
  relay.release = 'next'
  await page.reload()
  await expect(page.locator('body')).toHaveAttribute('data-release', 'next')
  await page.evaluate(async () => void (await (await navigator.serviceWorker.ready).update()))
  await expect.poll(() => page.evaluate(() => caches.keys())).toEqual(['next'])
  relay.cut = true
  await page.reload()
  await expect(page.locator('body')).toHaveAttribute('data-release', 'next')
})

test.describe('without the worker', () => {
  test.use({ serviceWorkers: 'block' })

  test('an answer that was on its way does not hide the loss of the network', async ({
    page,
    context,
    stage,
  }) => {
    await stage.addEvent()
    const { answered, release } = await holdAnswers(page, 'GET', '**/events/search*')
    await page.goto('/search')
    await answered
    await context.setOffline(true)
    const banner = page.getByText('Offline', { exact: true }).last()
    await expect(banner).toBeVisible()
    release()
    await expect(cards(page)).toHaveCount(1)
    await expect(banner).toBeVisible()
  })
})

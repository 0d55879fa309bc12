import { cards, expect, signInAs, test } from './support/fixtures'

const HERE = { latitude: 44.137913, longitude: 12.379731 }
// The position at any precision that would place the user, and the distance to the event.
const TRACES = /44\.1[34]|12\.3[78]|44137|12379|\b17\.2/

test.use({ permissions: ['geolocation'], geolocation: HERE, serviceWorkers: 'allow' })

test('no request or storage holds a trace of the position, and no other host is called', async ({
  page,
  context,
  stage,
}) => {
  await stage.addEvent({ posterId: await stage.addPoster() })
  const requests = []
  context.on('request', (request) => requests.push(request))
  const logged = []
  page.on('console', (message) => logged.push(message.text()))

  await signInAs(page, await stage.addMember())
  await page.goto('/')
  await expect(cards(page)).toHaveText([/17\.2 km/])
  await cards(page).tap()
  await expect(page.getByRole('heading', { name: 'Notte al Molo' })).toBeVisible()
  await page.goBack()
  for (const tab of await page.getByRole('navigation').getByRole('tab').all()) {
    await tab.tap()
    await page.waitForLoadState('networkidle')
  }
  await page.waitForFunction(() => navigator.serviceWorker.controller && localStorage.length > 14)

  const sent = requests.map((request) => [request.url(), request.headers(), request.postData()])
  const stored = {
    ...(await context.storageState({ indexedDB: true })),
    ...(await page.evaluate(async () => ({
      session: { ...sessionStorage },
      history: history.state,
      caches: await Promise.all(
        (await caches.keys()).map(async (name) =>
          (await (await caches.open(name)).keys()).map(({ url }) => url),
        ),
      ),
    }))),
  }
  expect(JSON.stringify(sent)).toContain('province=FC')
  expect(JSON.stringify(stored)).toContain('Notte al Molo')
  // Seconds in a timestamp can look like a coordinate.
  expect(
    JSON.stringify([sent, stored, logged]).replace(
      /T\d\d:\d\d:\d\d\.\d+Z|\d{13}|[\da-f-]{32,}/g,
      '',
    ),
  ).not.toMatch(TRACES)
  expect(new Set(requests.map((request) => new URL(request.url()).origin))).toEqual(
    new Set([stage.url]),
  )
})

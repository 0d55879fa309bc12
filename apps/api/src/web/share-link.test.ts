import { expect, test } from 'bun:test'
import { openStage } from '../testing/stage'
import { stageForFile } from '../testing/stage-for-file'

const FINGERPRINT = Array(32).fill('A1').join(':')
const APP_STORE_URL = 'https://store.example/ios'
const PLAY_STORE_URL = 'https://store.example/android'
const stage = await stageForFile({
  PUBLIC_URL: 'https://events.example',
  APP_STORE_URL,
  PLAY_STORE_URL,
  APPLE_TEAM_ID: 'ABCDE12345',
  IOS_BUNDLE_ID: 'com.example.nearby',
  ANDROID_PACKAGE: 'com.example.nearby',
  ANDROID_CERT_SHA256: FINGERPRINT.toLowerCase(),
})

const WEBKIT =
  'Mozilla/5.0 (iPhone; CPU iPhone OS 17_5 like Mac OS X) AppleWebKit/605.1.15 (KHTML, like Gecko)'
const IPHONE = `${WEBKIT} Version/17.5 Mobile/15E148 Safari/604.1`
const ANDROID =
  'Mozilla/5.0 (Linux; Android 10; K) AppleWebKit/537.36 (KHTML, like Gecko) Chrome/126.0.0.0 Mobile Safari/537.36'

const open = (id: string, headers = {}, at = stage) => at.call('GET', `/e/${id}`, { headers })

function readPage(html: string) {
  const page = { tags: {}, data: '', injected: 0 }
  new HTMLRewriter()
    .on('meta[content]', {
      element(tag) {
        page.tags[tag.getAttribute('property') ?? tag.getAttribute('name')] =
          tag.getAttribute('content')
      },
    })
    .on('script[type="application/ld+json"]', {
      text(chunk) {
        page.data += chunk.text
      },
    })
    .on('img', { element: () => void page.injected++ })
    .transform(html)
  return page
}

test.each([
  ['an iPhone', IPHONE, APP_STORE_URL],
  [
    'the browser inside Instagram',
    `${WEBKIT} Mobile/15E148 Instagram 334.0.4.32.98 (iPhone14,5; iOS 17_5; it_IT)`,
    APP_STORE_URL,
  ],
  ['Android', ANDROID, PLAY_STORE_URL],
  ['a desktop', 'Mozilla/5.0 (X11; Linux x86_64; rv:128.0) Gecko/20100101 Firefox/128.0', null],
  [
    'Google’s phone crawler',
    `${ANDROID} (compatible; Googlebot/2.1; +http://www.google.com/bot.html)`,
    null,
  ],
  ['Apple’s phone crawler', `${IPHONE} (Applebot/0.1; +http://www.apple.com/go/applebot)`, null],
  ['WhatsApp’s preview', 'WhatsApp/2.19.81 Android/9', null],
])('sends %s to its store, if it has one', async (_who, agent, store) => {
  const { status, headers } = await open((await stage.addEvent()).id, { 'user-agent': agent })
  expect([status, headers.get('location')]).toEqual([store ? 302 : 200, store])
})

test('a hidden, draft or unknown event is gone, on a phone too, and nothing of it shows', async () => {
  const unseen = await stage.addEvents([{ status: 'hidden' }, { status: 'draft' }])
  for (const id of [...unseen.map(({ id }) => id), crypto.randomUUID(), 'nonsense']) {
    const { status, body } = await open(id, { 'user-agent': IPHONE, 'accept-language': 'en-GB' })
    expect(status).toBe(404)
    expect(body).toContain('<title>This event is no longer available</title>')
    expect(body).not.toContain('Molo')
  }
})

test('previews the event in Italian time, for chat apps and for search engines', async () => {
  const posterId = await stage.addPoster()
  const seed = {
    startAt: '2027-07-09T21:30:00Z',
    priceMinCents: 750,
    priceMaxCents: 2000,
    posterId,
  }
  const { id } = await stage.addEvent({ ...seed, status: 'cancelled' })
  const { tags, data } = readPage((await open(id)).body)
  expect(tags).toMatchObject({
    'og:title': 'Annullato: Notte al Molo',
    'og:description': 'ven 9 luglio · 23:30 · Club Molo, Rimini · €7,50–20',
    'og:url': `https://events.example/e/${id}`,
    'og:image': `https://events.example/images/${posterId}/card`,
  })
  expect(JSON.parse(data)).toMatchObject({
    '@type': 'Event',
    startDate: '2027-07-09T23:30:00+02:00',
    eventStatus: 'https://schema.org/EventCancelled',
    location: { address: { addressLocality: 'Rimini' }, geo: { latitude: 44.06 } },
    offers: { lowPrice: 7.5, highPrice: 20 },
  })
})

test('an organiser’s text stays text', async () => {
  const title = `"></title></script><img src=x><!-- $& '`
  const { id } = await stage.addEvent({ title, description: title, city: title })
  const { data, injected } = readPage((await open(id)).body)
  expect(injected).toBe(0)
  expect(JSON.parse(data)).toMatchObject({ name: title, description: title })
})

test('an example event is marked, and kept from search engines', async () => {
  const { id: businessId } = await stage.addBusiness({ example: true })
  const { tags, data } = readPage((await open((await stage.addEvent({ businessId })).id)).body)
  expect(tags).toMatchObject({ 'og:title': 'Esempio: Notte al Molo', robots: 'noindex' })
  expect(data).toBe('')
})

const wellKnown = (at: typeof stage) =>
  Promise.all(
    ['apple-app-site-association', 'assetlinks.json'].map((file) =>
      at.call('GET', `/.well-known/${file}`, { headers: { accept: 'text/html,*/*' } }),
    ),
  )

test('vouches for both apps', async () => {
  const [apple, android] = await wellKnown(stage)
  expect(apple.body.applinks.details).toEqual([
    { appIDs: ['ABCDE12345.com.example.nearby'], components: [{ '/': '/e/*' }] },
  ])
  expect(android.body[0].target).toEqual({
    namespace: 'android_app',
    package_name: 'com.example.nearby',
    sha256_cert_fingerprints: [FINGERPRINT],
  })
})

test('with no settings, phones get the web app and no app is vouched for', async () => {
  const plain = await openStage()
  try {
    const { id } = await plain.addEvent()
    expect((await open(id, { 'user-agent': IPHONE }, plain)).status).toBe(200)
    expect((await wellKnown(plain)).map(({ status }) => status)).toEqual([404, 404])
  } finally {
    await plain.close()
  }
})

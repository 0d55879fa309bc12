import { afterAll, describe, expect, test } from 'bun:test'
import { LIMITS } from '@nearby/domain/limits'
import { Hono } from 'hono'
import { readSettings } from '../settings'
import { stageForFile } from '../testing/stage-for-file'
import { clientAddress, trustProxies } from './client-address'
import { securityHeaders } from './security-headers'

const stage = await stageForFile()

describe('the client address', () => {
  const app = new Hono()
    .use('/:proxies', (c, next) =>
      trustProxies(readSettings({ TRUSTED_PROXIES: c.req.param('proxies') }))(c, next),
    )
    .get('/:proxies', (c) => c.text(clientAddress(c)))
  const server = Bun.serve({ hostname: '127.0.0.1', port: 0, fetch: app.fetch })
  afterAll(() => server.stop(true))
  const seenAs = async (proxies, forwarded) =>
    (await fetch(`${server.url}${proxies}`, { headers: { 'x-forwarded-for': forwarded } })).text()

  test.each([
    [0, '203.0.113.7', '127.0.0.1'],
    [1, '', '127.0.0.1'],
    [1, '203.0.113.7', '203.0.113.7'],
    [1, '198.51.100.1, 203.0.113.7', '203.0.113.7'],
    [2, '198.51.100.1,203.0.113.7, 192.0.2.9', '203.0.113.7'],
    [1, '203.0.113.7:50412', '203.0.113.7'],
    [1, '::ffff:203.0.113.7', '203.0.113.7'],
  ])('behind %i proxies, "%s" is %s', async (proxies, forwarded, address) => {
    expect(await seenAs(proxies, forwarded)).toBe(address)
  })

  test('is one for a whole IPv6 subscriber, however it is written', async () => {
    const first = await seenAs(1, '2001:db8:0:7::1')
    expect(await seenAs(1, '[2001:0DB8::7:a:b:c:d]:443')).toBe(first)
    expect(await seenAs(1, '2001:db8:0:8::1')).not.toBe(first)
  })
})

describe('a chunked body', () => {
  const post = (body) => fetch(`${stage.url}/auth/login`, { method: 'POST', body })

  test('is read', async () => {
    const parts = ['{"email":"a@example.com",', '"password":"not the password"}']
    const response = await post(ReadableStream.from(parts.map((part) => Buffer.from(part))))
    expect(await response.json()).toEqual({ error: 'wrong_credentials' })
  })

  test('is refused at the limit, before it has ended', async () => {
    const start = (stream) => stream.enqueue(Buffer.alloc(LIMITS.jsonBytes + 1, ' '))
    const response = await post(new ReadableStream({ start }))
    expect([response.status, await response.json()]).toEqual([413, { error: 'body_too_large' }])
  })
})

describe('security headers', () => {
  async function headersOfPage(variables) {
    const app = new Hono()
      .use(securityHeaders(readSettings(variables)))
      .get('/', (c) => c.html('<script>injected()</script>'))
    return (await app.request('/')).headers
  }

  test.each(['/health', '/nowhere', '/events/1'])('%s cannot be run or framed', async (path) => {
    const { headers } = await stage.call('GET', path)
    expect(headers.get('content-security-policy')).toBe(
      "default-src 'none'; frame-ancestors 'none'",
    )
    expect(headers.get('x-content-type-options')).toBe('nosniff')
  })

  test('a page may reach no other host and run no injected script', async () => {
    const headers = await headersOfPage({})
    const policy = headers.get('content-security-policy')
    expect(policy).not.toMatch(/https?:|\*/)
    expect(policy).toMatch(/script-src 'self'( 'sha256-\S+')*;/)
    expect(policy).not.toContain(Bun.SHA256.hash('injected()', 'base64'))
    expect(headers.has('strict-transport-security')).toBe(false)
  })

  test('Mapbox and HSTS come with their settings', async () => {
    const headers = await headersOfPage({
      MAPBOX_TOKEN: 'pk.test',
      PUBLIC_URL: 'https://example.com',
    })
    expect(headers.get('content-security-policy')).toMatch(/connect-src [^;]*api\.mapbox\.com/)
    expect(headers.get('strict-transport-security')).toBe('max-age=31536000')
  })
})

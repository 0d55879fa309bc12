// Helpers for tests that know a server only by its address.

export type CallOptions = { token?: string; body?: unknown; headers?: Record<string, string> }

export const callerOf =
  (url: string) =>
  async (method: string, path: string, { token, body, headers }: CallOptions = {}) => {
    const response = await fetch(url + path, {
      method,
      redirect: 'manual',
      body: body === undefined ? undefined : JSON.stringify(body),
      headers: {
        'content-type': 'application/json',
        ...(token && { authorization: `Bearer ${token}` }),
        ...headers,
      },
    })
    const text = await response.text()
    const isJson = text && response.headers.get('content-type')?.includes('json')
    return {
      status: response.status,
      headers: response.headers,
      body: isJson ? JSON.parse(text) : text,
    }
  }

export const registrationOf = (email: string) => ({
  email,
  password: 'a long enough password',
  displayName: 'Giulia',
  acceptedTerms: true,
})

/** Repeats a check until it passes, for what another process does in its own time. */
export async function eventually<T>(check: () => T | Promise<T>): Promise<T> {
  const deadline = performance.now() + 30_000
  for (;;) {
    try {
      return await check()
    } catch (error) {
      if (performance.now() > deadline) throw error
      await Bun.sleep(25)
    }
  }
}

export const TINY_PNG = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mP8z8BQDwAEhQGAhKmMIQAAAABJRU5ErkJggg==',
  'base64',
)

/** Registers an organiser in Rimini on a server that runs on the real clock. */
export async function openForBusiness(url: string) {
  const call = callerOf(url)
  const registration = registrationOf(`${crypto.randomUUID()}@example.com`)
  const { token } = (await call('POST', '/auth/register', { body: registration })).body
  const place = { address: 'Piazza Cavour 1', city: 'Rimini', province: 'RN' }
  const body = { name: 'Club Molo', kind: 'club', ...place }
  const businessId = (await call('POST', '/businesses', { token, body })).body.id
  const day = new Date(Date.now() + 2 * 86_400_000).toISOString().slice(0, 10)
  const night = {
    category: 'nightlife',
    venueType: 'club',
    startAt: `${day}T19:00:00Z`,
    endAt: `${day}T21:00:00Z`,
  }
  const event = { businessId, title: 'Notte al Molo', status: 'published', ...night, ...place }
  return {
    token: token as string,
    /** The list that shows the organiser's events. */
    dayList: `/events?day=${day}&category=nightlife&province=RN`,
    publish: (fields = {}, at = url) =>
      callerOf(at)('POST', '/events', { token, body: { ...event, ...fields } }),
  }
}

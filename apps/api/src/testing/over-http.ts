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

// A JSON answer that is compressed and tagged once, to be sent many times.

export type PackedJson = {
  /** A response shares a Blob's bytes. It would copy an array's, and the copies are garbage to collect. */
  gzip: Blob
  etag: string
  headers: Headers
  gzipHeaders: Headers
}

export function packJson(value: unknown): PackedJson {
  const text = JSON.stringify(value)
  const etag = `W/"${Bun.hash(text).toString(36)}"`
  const headers = {
    'content-type': 'application/json',
    'cache-control': 'no-cache',
    'x-content-type-options': 'nosniff',
    vary: 'accept-encoding',
    etag,
  }
  return {
    gzip: new Blob([Bun.gzipSync(text, { library: 'libdeflate', level: 4 })]),
    etag,
    headers: new Headers(headers),
    gzipHeaders: new Headers({ ...headers, 'content-encoding': 'gzip' }),
  }
}

const gunzip = async (gzip: Blob) => Bun.gunzipSync(await gzip.bytes())

export const unpackJson = async ({ gzip }: PackedJson): Promise<unknown> =>
  new Response(await gunzip(gzip)).json()

export function sendPacked(
  request: Request,
  { gzip, etag, headers, gzipHeaders }: PackedJson,
): Response | Promise<Response> {
  if (request.headers.get('if-none-match')?.includes(etag))
    return new Response(null, { status: 304, headers })
  return request.headers.get('accept-encoding')?.includes('gzip')
    ? new Response(gzip, { headers: gzipHeaders })
    : gunzip(gzip).then((bytes) => new Response(bytes, { headers }))
}

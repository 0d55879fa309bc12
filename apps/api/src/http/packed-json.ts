// A JSON answer that is compressed and tagged once, to be sent many times.

export type PackedJson = {
  gzip: Uint8Array<ArrayBuffer>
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
    gzip: Bun.gzipSync(text, { library: 'libdeflate', level: 4 }),
    etag,
    headers: new Headers(headers),
    gzipHeaders: new Headers({ ...headers, 'content-encoding': 'gzip' }),
  }
}

export const unpackJson = ({ gzip }: PackedJson): unknown =>
  JSON.parse(Buffer.from(Bun.gunzipSync(gzip)).toString())

export function sendPacked(
  request: Request,
  { gzip, etag, headers, gzipHeaders }: PackedJson,
): Response {
  if (request.headers.get('if-none-match')?.includes(etag))
    return new Response(null, { status: 304, headers })
  return request.headers.get('accept-encoding')?.includes('gzip')
    ? new Response(gzip, { headers: gzipHeaders })
    : new Response(Bun.gunzipSync(gzip), { headers })
}

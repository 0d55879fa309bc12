// Reads a request through a contract. Whatever does not fit is refused with its fields' codes.
import { fieldCodes } from '@nearby/domain/contracts/failure'
import { idField } from '@nearby/domain/contracts/fields'
import { LIMITS } from '@nearby/domain/limits'
import type { Context } from 'hono'
import type { z } from 'zod'
import { refusal } from './refusal'

export function checked<T extends z.ZodType>(contract: T, input: unknown): z.output<T> {
  const result = contract.safeParse(input)
  if (result.success) return result.data
  throw refusal(400, 'invalid', fieldCodes(result.error))
}

export const readQuery = <T extends z.ZodType>(c: Context, contract: T) =>
  checked(contract, c.req.query())

/** The body, refused with `tooLarge` as soon as it is known to be over `limit` bytes. */
export async function readBytes(
  c: Context,
  limit: number,
  tooLarge = 'body_too_large',
): Promise<Uint8Array<ArrayBuffer>> {
  const length = c.req.header('content-length')
  if (Number(length) > limit) throw refusal(413, tooLarge)
  if (length) return new Uint8Array(await c.req.arrayBuffer())
  // A chunked body states no length, so it is counted as it comes.
  const chunks: Uint8Array[] = []
  let received = 0
  for await (const chunk of c.req.raw.body?.values({ preventCancel: true }) ?? []) {
    received += chunk.length
    if (received > limit) throw refusal(413, tooLarge)
    chunks.push(chunk)
  }
  return Buffer.concat(chunks)
}

export async function readBody<T extends z.ZodType>(c: Context, contract: T): Promise<z.output<T>> {
  const body = await new Response(await readBytes(c, LIMITS.jsonBytes)).json().catch(() => {
    throw refusal(400, 'invalid_json')
  })
  return checked(contract, body)
}

/** The id in the path. One that cannot exist is simply not found. */
export function readId(c: Context, name = 'id'): string {
  const { data } = idField.safeParse(c.req.param(name))
  if (!data) throw refusal(404, 'not_found')
  return data.toLowerCase()
}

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

export async function readBody<T extends z.ZodType>(c: Context, contract: T): Promise<z.output<T>> {
  // A chunked body states no length; the server's own cap bounds what is read of one.
  const length = Number(c.req.header('content-length') ?? (await c.req.arrayBuffer()).byteLength)
  if (length > LIMITS.jsonBytes) throw refusal(413, 'body_too_large')
  const body = await c.req.json().catch(() => {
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

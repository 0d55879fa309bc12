import type { Failure } from '@nearby/domain/contracts/failure'
import type { ImageSize } from '@nearby/domain/vocabulary'
import axios, { isAxiosError } from 'axios'
import { SERVER_URL } from '@/device/server-address'

export const TIMEOUT_MS = 15_000

/** Only the modules in data/ call it. session.ts adds the token, and connection.ts watches it. */
export const api = axios.create({
  baseURL: SERVER_URL,
  timeout: TIMEOUT_MS,
  // There are no cookies, and asking the browser for one holds up every request.
  withXSRFToken: false,
})

export type RequestFailure = Failure & { status: number | null }

/** Why a request failed: the server's code, or `offline`, `timeout` or `server_error`. */
export function failureOf(error: unknown): RequestFailure {
  if (!isAxiosError<Partial<Failure> | null>(error)) return { status: null, error: 'server_error' }
  if (!error.response)
    return { status: null, error: error.code === 'ERR_NETWORK' ? 'offline' : 'timeout' }
  const { status, data } = error.response
  return { status, error: data?.error ?? 'server_error', fields: data?.fields }
}

/** The address of an image that the API names by its path. */
export const imageAddress = (path: string, size: ImageSize): string =>
  `${SERVER_URL}${path}${size === 'full' ? '' : `/${size}`}`

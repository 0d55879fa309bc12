import { storageFaultOf } from '@nearby/db'
import { isAPIError } from 'better-auth/api'
import type { ErrorHandler } from 'hono'
import { HTTPException } from 'hono/http-exception'
import type { Services } from '../services'
import { describeRequest } from './log-requests'
import { refusal } from './refusal'

// Better Auth reports a failed query under a code of its own, without the cause.
const hidesFailedQuery = (error: Error) =>
  isAPIError(error) && /^FAILED_TO_/.test(error.body?.code ?? '')

/** Answers what a route threw: its refusal, 503 while storage is down or full, and else 500. */
export const answerFailure =
  ({ log }: Services): ErrorHandler =>
  (error, c) => {
    if (error instanceof HTTPException) return error.getResponse()
    if (error.name === 'AbortError' && c.req.raw.signal.aborted)
      return refusal(400, 'aborted').getResponse()
    const fault = storageFaultOf(error) ?? (hidesFailedQuery(error) ? 'database_unavailable' : null)
    log.error({ ...describeRequest(c), err: error }, fault ?? 'request failed')
    if (!fault) return refusal(500, 'server_error').getResponse()
    const response = refusal(503, fault).getResponse()
    response.headers.set('retry-after', '5')
    return response
  }

import type { Failure } from '@nearby/domain/contracts/failure'
import { HTTPException } from 'hono/http-exception'
import type { ContentfulStatusCode } from 'hono/utils/http-status'

/** Throw it from a route or middleware to answer `{error, fields?}`. */
export const refusal = (status: ContentfulStatusCode, error: string, fields?: Failure['fields']) =>
  new HTTPException(status, { res: Response.json({ error, fields } satisfies Failure, { status }) })

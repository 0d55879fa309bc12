import { z } from 'zod'
import { STAT_KINDS } from '../vocabulary'
import { idField, oneOf, orBlank } from './fields'

/** One action to count. It goes on the server's own day, so nobody can rewrite a past one. */
export const statInput = z
  .object({ kind: oneOf(STAT_KINDS), businessId: idField, eventId: orBlank(idField) })
  .refine(({ kind, eventId }) => eventId !== null || (kind !== 'view' && kind !== 'ticket_click'), {
    path: ['eventId'],
    error: 'required',
  })
export type StatInput = z.output<typeof statInput>

import type { z } from 'zod'

/** The body of every refusal. */
export type Failure = { error: string; fields?: Record<string, string> }

/** The first code for each field that a contract refused. */
export function fieldCodes(error: { issues: z.core.$ZodIssue[] }): Record<string, string> {
  const fields: Record<string, string> = {}
  for (const { path, message } of error.issues) {
    // Faults without a code of ours, such as a list where an object belongs, carry zod's prose.
    fields[path.join('.') || 'body'] ??= /^[a-z_]+$/.test(message) ? message : 'invalid'
  }
  return fields
}

export type StorageFault = 'storage_full' | 'database_unavailable'

/** The embedded database has stopped, and cannot start again yet. */
export class DatabaseStopped extends Error {
  override name = 'DatabaseStopped'
}

const FULL = /^(53100|ENOSPC|EDQUOT)$/
// Lost connections, exhausted resources, shutdowns, I/O errors, and a primary turned read-only.
const UNAVAILABLE = /^(08...|53...|57P0.|58...|25006|ECONN\w+|EPIPE|ETIMEDOUT|E\w+UNREACH)$/
// Whatever the code: a stopped server takes its socket file with it, and a stopped container its name.
const REACHING = /^(connect|getaddrinfo)$/
// pg gives these no code.
const DROPPED =
  /^(Connection terminated|Client has encountered|timeout exceeded|Query read timeout)/

/** Tells a fault of the disk or the database server, which passes, from a fault in a query. */
export function storageFaultOf(error: unknown): StorageFault | null {
  if (!(error instanceof Error)) return null
  const {
    code = '',
    syscall = '',
    severity,
  } = error as NodeJS.ErrnoException & { severity?: string }
  if (FULL.test(code)) return 'storage_full'
  const isDown =
    UNAVAILABLE.test(code) ||
    REACHING.test(syscall) ||
    DROPPED.test(error.message) ||
    severity === 'PANIC'
  if (isDown) return 'database_unavailable'
  return (
    storageFaultOf(error.cause) ??
    (error instanceof DatabaseStopped ? 'database_unavailable' : null)
  )
}

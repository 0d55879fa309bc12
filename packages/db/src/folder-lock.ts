import { closeSync, mkdirSync, openSync, statSync } from 'node:fs'
import { join } from 'node:path'
import { tryLock } from 'fs-native-extensions'
import { clusterPathIn } from './driver'
import { OperatorError } from './operator-error'

/** Files that root added to another user's database would keep that user's server from opening it. */
function refuseRootInOthers(folder: string) {
  const owner = statSync(clusterPathIn(folder), { throwIfNoEntry: false })?.uid
  if (owner && process.getuid?.() === 0)
    throw new Error(`its database belongs to user ${owner}. Run nearby as that user, not as root.`)
}

function openLockFile(folder: string): number {
  try {
    refuseRootInOthers(folder)
    mkdirSync(folder, { recursive: true, mode: 0o700 })
    return openSync(join(folder, 'lock'), 'a')
  } catch (error) {
    throw new OperatorError(`Cannot use ${folder} as the data folder: ${(error as Error).message}`)
  }
}

/**
 * Two processes on one embedded database lose rows, so the folder is locked. The system drops the
 * lock when its process dies. Returns the function that releases it.
 */
export function lockFolder(folder: string): () => void {
  const file = openLockFile(folder)
  if (tryLock(file)) return () => closeSync(file)
  closeSync(file)
  throw new OperatorError(`The data folder ${folder} is in use by another nearby process.`)
}

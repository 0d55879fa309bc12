import { statSync } from 'node:fs'
import { createRequire } from 'node:module'
import { join } from 'node:path'

const require = createRequire(import.meta.url)
const PLACEHOLDER_BYTES = 10_000

/**
 * Bun's install script moves the program from its platform's package onto a placeholder. From
 * version 12 npm runs no such script unasked, and the program stays where it was unpacked.
 */
export function findBun() {
  const placed = require.resolve('bun/bin/bun.exe')
  const unpacked = Object.keys(require('bun/package.json').optionalDependencies).map((name) =>
    join(placed, '../../..', name, 'bin', process.platform === 'win32' ? 'bun.exe' : 'bun'),
  )
  const isProgram = (/** @type {string} */ path) =>
    (statSync(path, { throwIfNoEntry: false })?.size ?? 0) > PLACEHOLDER_BYTES
  // The placeholder says what is missing.
  return [placed, ...unpacked].find(isProgram) ?? placed
}

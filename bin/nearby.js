#!/usr/bin/env node
// Starts the `nearby` command under the Bun that npm installed beside it.
import { spawn } from 'node:child_process'
import { existsSync } from 'node:fs'
import { fileURLToPath } from 'node:url'
import { BUN_VARIABLES } from './bun-variables.js'
import { findBun } from './find-bun.js'

// A checkout runs its sources. The package holds only the bundle.
const sources = new URL('../apps/api/src/main.ts', import.meta.url)
const main = existsSync(sources) ? sources : new URL('../dist/server/main.js', import.meta.url)

// Without the flag, a killed wrapper would leave the server holding its port and data folder.
const args = ['--no-orphans', fileURLToPath(main), ...process.argv.slice(2)]
const env = { ...BUN_VARIABLES, ...process.env }
const child = spawn(findBun(), args, { stdio: 'inherit', env })
for (const signal of /** @type {const} */ (['SIGINT', 'SIGTERM']))
  process.on(signal, () => child.kill(signal))
// npm hands a signal only to its shell, which dies without passing it on.
if (['npx', 'start', 'nearby'].includes(process.env.npm_lifecycle_event ?? '')) {
  const shell = process.ppid
  setInterval(() => process.ppid === shell || child.kill('SIGTERM'), 250)
}
child.on('exit', (status) => process.exit(status ?? 1))

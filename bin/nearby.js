#!/usr/bin/env node
// Starts the `nearby` command under the Bun that npm installed beside it.
import { spawn } from 'node:child_process'
import { createRequire } from 'node:module'
import { fileURLToPath } from 'node:url'

const bun = createRequire(import.meta.url).resolve('bun/bin/bun.exe')
const main = fileURLToPath(new URL('../apps/api/src/main.ts', import.meta.url))

const child = spawn(bun, [main, ...process.argv.slice(2)], { stdio: 'inherit' })
for (const signal of /** @type {const} */ (['SIGINT', 'SIGTERM']))
  process.on(signal, () => child.kill(signal))
child.on('exit', (status) => process.exit(status ?? 1))

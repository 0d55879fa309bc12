// What a checkout needs before anything can run. Plain Node, since nothing may be installed yet.
import { spawnSync } from 'node:child_process'
import { createHash } from 'node:crypto'
import { existsSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs'
import { basename, delimiter, join } from 'node:path'
import { fileURLToPath } from 'node:url'

export const ROOT = fileURLToPath(new URL('..', import.meta.url))

const INSTALL_INPUTS = ['package-lock.json']
const WEB_INPUTS = ['package-lock.json', 'apps/app', 'packages/domain']
const NOT_SOURCE = /^(node_modules|dist|ios|android|\.expo|expo-env\.d\.ts)$|\.test\.tsx?$/

/**
 * Runs a program in the checkout, with its output shown. Returns whether it succeeded.
 * @param {string[]} command
 * @param {Record<string, string>} [variables]
 */
export function run([program = '', ...args], variables = {}) {
  const PATH = join(ROOT, 'node_modules/.bin') + delimiter + process.env.PATH
  const { status, error } = spawnSync(program, args, {
    cwd: ROOT,
    stdio: 'inherit',
    env: { ...process.env, PATH, ...variables },
    shell: process.platform === 'win32',
  })
  if (error) console.error(`Cannot run ${program}: ${error.message}`)
  return status === 0
}

/** @type {(path: string) => string[]} */
function sourceFiles(path) {
  if (NOT_SOURCE.test(basename(path))) return []
  if (!statSync(join(ROOT, path)).isDirectory()) return [path]
  return readdirSync(join(ROOT, path))
    .sort()
    .flatMap((name) => sourceFiles(join(path, name)))
}

/**
 * Runs `command` unless it has already made `output` from these same inputs.
 * @param {{ says: string, command: string[], inputs: string[], settings?: unknown, stamp: string, output: string }} step
 */
function keepFresh({ says, command, inputs, settings, stamp, output }) {
  const hash = createHash('sha256').update(
    JSON.stringify([process.platform, process.arch, settings]),
  )
  for (const file of inputs.flatMap(sourceFiles))
    hash.update(file).update(readFileSync(join(ROOT, file)))
  const [digest, stampFile] = [hash.digest('hex'), join(ROOT, 'node_modules', stamp)]
  const isMade = existsSync(join(ROOT, output)) && existsSync(stampFile)
  if (isMade && readFileSync(stampFile, 'utf8') === digest) return

  console.error(`\n▸ ${says}`)
  rmSync(stampFile, { force: true })
  if (!run(command, { INIT_CWD: ROOT })) {
    console.error(`\n"${command.join(' ')}" failed; its own messages are above.`)
    process.exit(1)
  }
  writeFileSync(stampFile, digest)
}

export function installIfStale() {
  if (Number.parseInt(process.versions.node, 10) < 20) {
    console.error(`Node 20 or later is needed, and this is ${process.version}.`)
    process.exit(1)
  }
  keepFresh({
    says: 'Installing packages (about a minute)',
    // The flags undo what an outer `npm install --global`, `npm pack --dry-run` or NODE_ENV passes down.
    command: [
      'npm',
      'ci',
      '--include=dev',
      '--global=false',
      '--dry-run=false',
      '--loglevel=error',
    ],
    inputs: INSTALL_INPUTS,
    stamp: '.nearby-installed',
    output: 'node_modules/bun',
  })
}

export function buildWebIfStale() {
  keepFresh({
    says: 'Building the web app (about a minute)',
    command: ['npm', 'run', 'build', '-w', 'apps/app'],
    inputs: WEB_INPUTS,
    settings: Object.entries(process.env)
      .filter(([name]) => name.startsWith('EXPO_PUBLIC_'))
      .sort(),
    stamp: '.nearby-web-built',
    output: 'apps/app/dist/index.html',
  })
}

// The real `nearby` command in a process of its own.
import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { BUN_VARIABLES } from '../../../../bin/bun-variables.js'
import { createPostgresDatabase } from './test-database'

export type Variables = Record<string, string | undefined>

export const FROM_SOURCE = [process.execPath, '--no-env-file', join(import.meta.dir, '../main.ts')]

// Nothing is inherited, so that a developer's own DATABASE_URL is never touched.
const spawnNearby = (args: string[], variables: Variables, command = FROM_SOURCE) =>
  Bun.spawn([...command, ...args], {
    env: { PATH: process.env.PATH, PORT: '0', ...BUN_VARIABLES, ...variables },
    stdout: 'pipe',
    stderr: 'pipe',
  })

/** Resident memory, now and at its highest. Linux only: elsewhere both are NaN. */
export async function memoryOf(pid: number) {
  const report = await Bun.file(`/proc/${pid}/status`)
    .text()
    .catch(() => '')
  const bytes = (name: string) => 1024 * Number(report.match(`${name}:\\s*(\\d+)`)?.[1])
  return { bytes: bytes('VmRSS'), peakBytes: bytes('VmHWM') }
}

/** Runs a command to its end. */
export async function runNearby(args: string[], variables: Variables) {
  const child = spawnNearby(args, variables)
  // The system's own figure at exit would include this process's peak, from the fork.
  let peakBytes = Number.NaN
  const watching = setInterval(async () => {
    peakBytes = (await memoryOf(child.pid)).peakBytes || peakBytes
  }, 50)
  const [stdout, stderr, status] = await Promise.all([
    child.stdout.text(),
    child.stderr.text(),
    child.exited,
  ])
  clearInterval(watching)
  return { status, stdout, stderr, peakBytes }
}

/** Starts a server and waits for its address. `await using` kills it if it is still running. */
export async function startNearby(
  variables: Variables,
  { args = ['serve'], command = FROM_SOURCE } = {},
) {
  const child = spawnNearby(args, variables, command)
  const address = Promise.withResolvers<string>()
  let output = ''
  const collect = async (stream: ReadableStream<Uint8Array<ArrayBuffer>>) => {
    for await (const text of stream.pipeThrough(new TextDecoderStream())) {
      output += text
      const url = output.match(/running at (http[^\s"]+)[\s"]/)?.[1]
      if (url) address.resolve(url)
    }
  }
  const ended = Promise.all([child.exited, collect(child.stdout), collect(child.stderr)])
  ended.then(() => address.reject(new Error(`The server ended before it listened:\n${output}`)))

  /** Resolves with the exit status. */
  async function stop(signal: NodeJS.Signals = 'SIGTERM') {
    child.kill(signal)
    return (await ended)[0]
  }
  return {
    url: await address.promise,
    pid: child.pid,
    output: () => output,
    stop,
    [Symbol.asyncDispose]: async () => void (await stop('SIGKILL')),
  }
}

/** Settings for an empty data folder or, given a PostgreSQL server, for an empty database on it. */
export async function scratchStorage(postgresUrl?: string) {
  const folder = mkdtempSync(join(tmpdir(), 'nearby-'))
  const postgres = postgresUrl ? await createPostgresDatabase(postgresUrl) : null
  return {
    /** For any other files that the test needs. */
    folder,
    variables: { DATA_DIR: join(folder, 'data'), DATABASE_URL: postgres?.url ?? '' },
    async [Symbol.asyncDispose]() {
      rmSync(folder, { recursive: true, force: true })
      await postgres?.drop()
    },
  }
}

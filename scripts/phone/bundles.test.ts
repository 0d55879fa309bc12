// The phone bundles catch imports that only the web accepts.
import { afterAll, expect, test } from 'bun:test'
import { mkdtempSync, readFileSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { APP, expo } from './expo'

const HERMES_MAGIC = 'c61fbc03c103191f'
const SERVER = 'https://events.example.com'
// The Hermes compiler for Linux is built for x64 only.
const compiles = process.platform !== 'linux' || process.arch === 'x64'

const folder = mkdtempSync(join(tmpdir(), 'nearby-bundles-'))
afterAll(() => rmSync(folder, { recursive: true }))

test.each(['ios', 'android'])(
  `the %s bundle exports as ${compiles ? 'Hermes bytecode' : 'JavaScript'}, with the server's address`,
  async (platform) => {
    const output = join(folder, platform)
    const args = ['export', '--platform', platform, '--output-dir', output]
    await expo(APP, compiles ? args : [...args, '--no-bytecode'], {
      EXPO_PUBLIC_SERVER_URL: SERVER,
    })

    const { fileMetadata } = await Bun.file(join(output, 'metadata.json')).json()
    const bundle = readFileSync(join(output, fileMetadata[platform].bundle))
    expect(bundle.toString('hex', 0, 8) === HERMES_MAGIC).toBe(compiles)
    expect(bundle.includes(SERVER)).toBe(true)
  },
  20 * 60_000,
)

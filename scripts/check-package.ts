// Installs the package outside the checkout and runs it: from `npm pack`, or from the given git URL.
import { strict as assert } from 'node:assert'
import { readdirSync } from 'node:fs'
import { join } from 'node:path'
import { $ } from 'bun'
import { scratchStorage, startNearby } from '../apps/api/src/testing/processes'
import { name, version } from '../package.json'

await using storage = await scratchStorage()
const { folder, variables } = storage

const gitUrl = process.argv[2]
if (!gitUrl) await $`npm pack --loglevel=error --pack-destination ${folder}`
await Bun.write(join(folder, 'package.json'), '{}')
// As under npm 12's defaults, the tarball must work with no install script run.
const source = gitUrl
  ? ['--allow-git=root', gitUrl]
  : ['--ignore-scripts', `./${name}-${version}.tgz`]
await $`npm install --no-audit --no-fund ${source}`.cwd(folder)

const installed = join(folder, 'node_modules', name, 'dist')
assert(
  readdirSync(installed).some((file) => file.startsWith('empty-cluster')),
  'No empty database',
)

const command = [join(folder, 'node_modules/.bin/nearby')]
assert.equal((await $`${command} --version`.text()).trim(), version)
for (const args of [['serve'], ['demo', '--memory']]) {
  await using server = await startNearby(variables, { command, args })
  const get = async (path: string, accept = '*/*') => {
    const response = await fetch(server.url + path, { headers: { accept } })
    assert.equal(response.status, 200, `GET ${path}`)
    return response
  }
  const page = await (await get('/', 'text/html')).text()
  const script = page.match(/<script[^>]* src="([^"]+)"/)?.[1]
  assert(script, 'The page names no script')
  await get(script)

  const tomorrow = new Date(Date.now() + 86_400_000).toISOString().slice(0, 10)
  const list = await get(`/events?day=${tomorrow}&category=nightlife&province=MI`)
  const { events } = (await list.json()) as { events: unknown[] }
  assert.equal(events.length > 0, args[0] === 'demo', 'Only the demo has events')
  assert.equal(await server.stop(), 0)
  console.log(
    `The installed "nearby ${args.join(' ')}" serves the app and ${events.length} events.`,
  )
}

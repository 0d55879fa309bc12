// `npm run build`: the web app, and the package's contents in dist/.
import { relative } from 'node:path'
import { buildWebIfStale, installIfStale, ROOT, run } from './setup.js'

// npm runs `prepare` when another project installs this one from git, which needs the build, and
// also after every install in the checkout itself, which does not.
const isOwnInstall =
  process.env.npm_lifecycle_event === 'prepare' &&
  !relative(ROOT, process.env.INIT_CWD ?? ROOT).startsWith('..')

if (!isOwnInstall) {
  installIfStale()
  buildWebIfStale()
  if (!run(['bun', 'scripts/bundle.ts'])) process.exit(1)
}

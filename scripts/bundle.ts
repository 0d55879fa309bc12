// Lays out dist/, which is all that the installed `nearby` command needs besides its dependencies.
import { cpSync, rmSync } from 'node:fs'
import { basename, join } from 'node:path'
import { dependencies } from '../package.json'
import { emptyClusterArchive } from '../packages/db/src/empty-cluster'

rmSync('dist', { recursive: true, force: true })
await Bun.build({
  entrypoints: ['apps/api/src/main.ts'],
  outdir: 'dist/server',
  target: 'bun',
  splitting: true,
  // These hold native code or find their own files at run time.
  external: Object.keys(dependencies),
  define: { BUNDLED_WEB_APP: '"../web"' },
})
cpSync('packages/db/migrations', 'dist/migrations', { recursive: true })
const emptyCluster = await emptyClusterArchive()
cpSync(emptyCluster, join('dist', basename(emptyCluster)))
cpSync('apps/app/dist', 'dist/web', { recursive: true })

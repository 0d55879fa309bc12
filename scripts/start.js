// `npm start`: the demo, after installing and building whatever is missing or stale.
import { buildWebIfStale, installIfStale } from './setup.js'

installIfStale()
buildWebIfStale()
process.argv.splice(2, 0, 'demo')
await import('../bin/nearby.js')

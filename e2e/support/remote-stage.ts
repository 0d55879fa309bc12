import { fork } from 'node:child_process'
import { once } from 'node:events'
import { findBun } from '../../bin/find-bun.js'

const BUN = findBun()
const HOST = new URL('../../apps/api/src/testing/stage-host.ts', import.meta.url)

/** A real server in a Bun process, with the methods of apps/api/src/testing/stage.ts. */
export async function openRemoteStage(settings = {}) {
  const child = fork(HOST, [JSON.stringify(settings)], { execPath: BUN, execArgv: [] })
  const [{ url }] = await once(child, 'message')
  const waiting = new Map()
  let calls = 0
  child.on('message', ({ id, result, error }) => {
    const { resolve, reject } = waiting.get(id)
    if (error) reject(new Error(error))
    else resolve(result)
  })
  const remote =
    (method) =>
    (...args) =>
      new Promise((resolve, reject) => {
        waiting.set(++calls, { resolve, reject })
        child.send({ id: calls, method, args })
      })
  async function close() {
    await remote('close')()
    child.disconnect()
  }
  // `then` stays undefined, or awaiting the stage would call it.
  return new Proxy(
    { url, close },
    { get: (own, name) => own[name] ?? (name === 'then' ? undefined : remote(name)) },
  )
}

// Runs a stage for the browser tests, which live in Node: each message calls one of its methods.
import { openStage } from './stage'

type Call = { id: number; method: string; args: unknown[] }

const stage = await openStage(JSON.parse(process.argv[2] ?? '{}'))
const methods = stage as unknown as Record<string, (...args: unknown[]) => unknown>

process.on('message', async ({ id, method, args }: Call) => {
  try {
    process.send?.({ id, result: await methods[method]?.(...args) })
  } catch (error) {
    process.send?.({ id, error: Bun.inspect(error) })
  }
})
process.on('disconnect', () => process.exit())
process.send?.({ url: stage.url })

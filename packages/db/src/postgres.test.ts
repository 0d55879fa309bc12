import { expect, test } from 'bun:test'
import { sql } from 'drizzle-orm'
import { findPostgres, startPrivatePostgres } from '../../../scripts/private-postgres.js'
import { storageFaultOf } from './faults'
import { connectToPostgres } from './postgres'
import { secrets } from './schema'

const programs = findPostgres()

test.if(programs !== undefined)(
  'a database that stays silent counts as down, and its transaction is not carried on',
  async () => {
    const postgres = await startPrivatePostgres(programs)
    using _ = { [Symbol.dispose]: postgres.remove }
    const { db, close } = await connectToPostgres(postgres.url, 1000)
    const silence = sql`select pg_sleep(600)`
    const failures = await Promise.allSettled([
      db.execute(silence),
      db.transaction(async (tx) => {
        await tx.insert(secrets).values({ name: 'lost', value: '' })
        await tx.execute(silence)
      }),
    ])
    expect(failures.map(({ reason }) => storageFaultOf(reason))).toEqual([
      'database_unavailable',
      'database_unavailable',
    ])
    await db.transaction((tx) => tx.insert(secrets).values({ name: 'kept', value: '' }))
    expect(await db.select().from(secrets)).toEqual([{ name: 'kept', value: '' }])
    await close()
  },
)

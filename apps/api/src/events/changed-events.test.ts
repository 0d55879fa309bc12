import { expect, test } from 'bun:test'
import { events } from '@nearby/db/schema'
import { stageForFile } from '../testing/stage-for-file'
import { changedEventsReader } from './changed-events'

const stage = await stageForFile()
const read = changedEventsReader(stage.services)

test('a read is shared until the next change', async () => {
  const { id } = await stage.addEvent({ title: 'Before' })
  expect(await read([id])).toBe(await read([id]))
  await stage.db.update(events).set({ title: 'After' })
  await stage.services.signals.settled()
  expect(await read([id])).toMatchObject([{ id, title: 'After' }])
})

test('a read that failed is not shared', async () => {
  const { id } = await stage.addEvent()
  await stage.db.execute('alter table images rename to away')
  const failure = await read([id]).catch((error) => error)
  await stage.db.execute('alter table away rename to images')
  expect(failure).toBeInstanceOf(Error)
  expect(await read([id])).toMatchObject([{ id }])
})

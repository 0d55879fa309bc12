import { dayListQuery } from '@nearby/domain/contracts/day-list'
import type { DayList } from '@nearby/domain/contracts/event'
import { Hono } from 'hono'
import { changedEventsReader } from '../events/changed-events'
import { amendDayList, loadDayList } from '../events/day-list'
import { createDayListCache } from '../events/day-list-cache'
import { readQuery } from '../http/input'
import { packJson, sendPacked, unpackJson } from '../http/packed-json'
import type { Services } from '../services'

export function dayListRoutes({ db, signals }: Services) {
  const readChanged = changedEventsReader({ db, signals })
  const cache = createDayListCache(signals, {
    load: async (query) => packJson(await loadDayList(db, query)),
    async amend(scope, old, ids) {
      const current = await readChanged(ids)
      return packJson(amendDayList(scope, (await unpackJson(old)) as DayList, ids, current))
    },
  })
  return {
    router: new Hono().get('/', async (c) =>
      sendPacked(c.req.raw, await cache.read(c.req.url, readQuery(c, dayListQuery))),
    ),

    /** Most requests are for a cached list, and routing one would cost as much as sending it. */
    answerFromCache(request: Request) {
      const list = request.method === 'GET' ? cache.ready(request.url) : undefined
      return list && sendPacked(request, list)
    },
  }
}

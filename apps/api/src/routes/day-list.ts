import { dayListQuery } from '@nearby/domain/contracts/day-list'
import type { DayList } from '@nearby/domain/contracts/event'
import { Hono } from 'hono'
import { amendDayList, loadDayList } from '../events/day-list'
import { createDayListCache } from '../events/day-list-cache'
import { readQuery } from '../http/input'
import { packJson, sendPacked, unpackJson } from '../http/packed-json'
import type { Services } from '../services'

export function dayListRoutes({ db, signals }: Services) {
  const cache = createDayListCache(signals, {
    load: async (query) => packJson(await loadDayList(db, query)),
    amend: async (query, old, ids) =>
      packJson(await amendDayList(db, query, (await unpackJson(old)) as DayList, ids)),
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

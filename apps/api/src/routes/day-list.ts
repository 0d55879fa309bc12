import { dayListQuery } from '@nearby/domain/contracts/day-list'
import type { DayList } from '@nearby/domain/contracts/event'
import { Hono } from 'hono'
import { amendDayList, loadDayList } from '../events/day-list'
import { createDayListCache } from '../events/day-list-cache'
import { readQuery } from '../http/input'
import { packJson, sendPacked, unpackJson } from '../http/packed-json'
import type { Services } from '../services'

export function dayListRouter({ db, signals }: Services) {
  const cached = createDayListCache(signals, {
    load: async (query) => packJson(await loadDayList(db, query)),
    amend: async (query, old, ids) =>
      packJson(await amendDayList(db, query, unpackJson(old) as DayList, ids)),
  })
  return new Hono().get('/', (c): Response | Promise<Response> => {
    const { raw } = c.req
    const list = cached(raw.url, () => readQuery(c, dayListQuery))
    if (list instanceof Promise) return list.then<Response>((loaded) => sendPacked(raw, loaded))
    return sendPacked(raw, list)
  })
}

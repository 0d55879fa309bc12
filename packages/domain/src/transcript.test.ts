import { expect, test } from 'bun:test'
import fc from 'fast-check'
import { fromNewestPage, withFrame, withNewerPage, withOlderPage } from './transcript'

const PAGE = 3

function aRoom() {
  const all = []
  const hidden = new Set()
  const shown = () => all.filter(({ id }) => !hidden.has(id))
  const page = (rows, messages) => ({ messages, hiddenIds: [...hidden], more: rows.length > PAGE })
  return {
    shown,
    before(seq = Infinity) {
      const rows = shown().filter((message) => message.seq < seq)
      return page(rows, rows.slice(-PAGE))
    },
    after(seq) {
      const rows = shown().filter((message) => message.seq > seq)
      return page(rows, rows.slice(0, PAGE))
    },
    /** Hides or restores the nth message, or posts one where there is none. Returns the frame. */
    change(n) {
      const message = all[n] ?? { id: `m${all.length}`, seq: all.length + 1 }
      const isNew = n >= all.length
      if (isNew) all.push(message)
      if (isNew || hidden.delete(message.id)) return { type: 'message', ...message }
      hidden.add(message.id)
      return { type: 'hidden', id: message.id }
    },
  }
}

function caughtUp(room, held) {
  const last = held.messages.at(-1)
  const page = last && room.after(last.seq)
  const next = page && withNewerPage(held, page)
  if (!next) return fromNewestPage(room.before())
  return page.more ? caughtUp(room, next) : next
}

test('after any drops, hidings and restorings, a device holds exactly what the room shows', () => {
  const step = fc.oneof({ weight: 5, arbitrary: fc.nat(20) }, fc.constantFrom('link', 'older'))
  const check = (steps) => {
    const room = aRoom()
    let held = fromNewestPage(room.before())
    let live = true
    for (const action of steps) {
      if (action === 'link') {
        live = !live
        if (live) held = caughtUp(room, held)
      } else if (action === 'older') {
        if (live && held.edge) held = withOlderPage(held, room.before(held.edge.seq))
      } else {
        const frame = room.change(action)
        // A frame may repeat what a catch-up has already brought.
        if (live) held = withFrame(withFrame(held, frame), frame)
      }
    }
    if (!live) held = caughtUp(room, held)
    while (held.edge) held = withOlderPage(held, room.before(held.edge.seq))
    expect(held.messages).toEqual(room.shown())
  }
  fc.assert(fc.property(fc.array(step, { maxLength: 80, size: 'max' }), check), {
    seed: 1,
    numRuns: 500,
  })
})

// The chat server in the test's own process, with the frames and pages of the real one.
import { EventEmitter } from 'node:events'
import { LIMITS } from '@nearby/domain/limits'

/** Takes the place of `WebSocket`. Hand `page` to `fakeServer` for the history. */
export function chatStandIn(member) {
  const room = new EventEmitter()
  const messages = []
  const hiddenIds = []
  const nonces = new Set()

  const chat = {
    connections: 0,
    /** Set it to a code to refuse posts. */
    refusal: null,
    /** While true, frames from the server are lost, as on a dead network. */
    silent: false,
    say(text, { id: authorId, displayName: authorName } = { id: 'bruno', displayName: 'Bruno' }) {
      const seq = messages.length + 1
      const message = {
        id: `m${seq}`,
        seq,
        authorId,
        authorName,
        text,
        sentAt: new Date().toISOString(),
      }
      messages.push(message)
      room.emit('frame', { type: 'message', ...message })
      return message
    },
    hide({ id }) {
      hiddenIds.push(id)
      room.emit('frame', { type: 'hidden', id })
    },
    drop: () => room.emit('drop'),
    page({ after, before }) {
      const seqOf = (id) => messages.find((message) => message.id === id)?.seq
      const [low, high] = [seqOf(after) ?? 0, seqOf(before) ?? Infinity]
      const rows = messages.filter(
        ({ id, seq }) => seq > low && seq < high && !hiddenIds.includes(id),
      )
      return {
        messages: after ? rows.slice(0, LIMITS.pageSize) : rows.slice(-LIMITS.pageSize),
        hiddenIds: [...hiddenIds],
        more: rows.length > LIMITS.pageSize,
        readOnly: chat.refusal === 'closed',
      }
    },
  }

  globalThis.WebSocket = class {
    static OPEN = 1
    readyState = 1
    deliver = (frame) =>
      chat.silent || Promise.resolve().then(() => this.onmessage?.({ data: JSON.stringify(frame) }))

    constructor() {
      chat.connections++
      room.once('drop', this.close)
      Promise.resolve().then(() => this.onopen?.())
    }

    send(data) {
      const { type, text, nonce } = JSON.parse(data)
      if (type === 'ping') return this.deliver({ type: 'pong' })
      if (type === 'auth') return room.on('frame', this.deliver) && this.deliver({ type: 'ready' })
      if (chat.refusal) return this.deliver({ type: 'error', code: chat.refusal })
      if (!nonces.has(nonce)) chat.say(text, member)
      nonces.add(nonce)
      this.deliver({ type: 'posted', nonce })
    }

    close = () => {
      this.readyState = 3
      room.off('frame', this.deliver).off('drop', this.close)
      this.onclose?.()
    }
  }
  return chat
}

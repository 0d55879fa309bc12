// A real SMTP server on a free loopback port. The browser tests run it under Node.
import { EventEmitter, on, once } from 'node:events'
import type { AddressInfo } from 'node:net'
import { buffer } from 'node:stream/consumers'
import PostalMime from 'postal-mime'
import { SMTPServer } from 'smtp-server'

export async function openMailbox() {
  const arrivals = new EventEmitter()
  const letters = on(arrivals, 'letter')
  const server = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    allowInsecureAuth: true,
    onAuth: ({ username, password }, _, done) =>
      password === 'p@ss' ? done(null, { user: username }) : done(new Error('Wrong password')),
    async onData(stream, { envelope }, done) {
      const letter = await PostalMime.parse(await buffer(stream))
      done()
      arrivals.emit('letter', { ...letter, recipients: envelope.rcptTo.map((to) => to.address) })
    },
  })
  await once(server.server.listen(0, '127.0.0.1'), 'listening')
  return {
    url: `smtp://nearby:p%40ss@127.0.0.1:${(server.server.address() as AddressInfo).port}`,
    /** The oldest letter not yet read, once there is one. */
    next: async () => (await letters.next()).value?.[0],
    close: () => new Promise<void>((closed) => server.close(closed)),
  }
}

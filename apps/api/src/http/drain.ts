const DRAIN_MS = 8000

/** Takes no new connection, lets the requests under way finish, then closes sockets and the rest. */
export async function drain(server: Pick<Bun.Server<unknown>, 'stop' | 'pendingRequests'>) {
  // Its promise also waits for every WebSocket, and those stay open for as long as clients like.
  void server.stop()
  const deadline = performance.now() + DRAIN_MS
  while (server.pendingRequests > 0 && performance.now() < deadline) await Bun.sleep(10)
  await server.stop(true)
}

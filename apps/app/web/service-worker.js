// Keeps the app's own files, so that it opens with no network. The build puts SHELL above this
// text: the release's hash and its files. Events are cached by the app, never here.
const PAGE = '/index.html'
const PAGE_PATIENCE_MS = 2500

self.addEventListener('install', (event) => {
  const stored = caches.open(SHELL.release).then((cache) => cache.addAll([PAGE, ...SHELL.files]))
  event.waitUntil(stored.then(() => self.skipWaiting()))
})

self.addEventListener('activate', (event) => {
  const dropOlder = async () => {
    for (const name of await caches.keys()) if (name !== SHELL.release) await caches.delete(name)
  }
  event.waitUntil(dropOlder().then(() => self.clients.claim()))
})

// The server's page comes first, so that a new release shows on the very next visit.
async function openPage(request) {
  const fresh = fetch(request)
  const gaveUp = new Promise((resolve) => setTimeout(resolve, PAGE_PATIENCE_MS))
  const answer = await Promise.race([fresh, gaveUp]).catch(() => undefined)
  return answer && answer.status < 500 ? answer : ((await caches.match(PAGE)) ?? fresh)
}

self.addEventListener('fetch', (event) => {
  const { request } = event
  const { origin, pathname } = new URL(request.url)
  if (request.method !== 'GET' || origin !== self.location.origin) return
  if (request.mode === 'navigate') event.respondWith(openPage(request))
  else if (SHELL.files.includes(pathname)) {
    event.respondWith(
      caches.match(pathname, { ignoreVary: true }).then((file) => file ?? fetch(request)),
    )
  }
})

// A reminder's tag is its event's id.
self.addEventListener('notificationclick', (event) => {
  const { notification } = event
  notification.close()
  const open = async () => {
    const [page] = await self.clients.matchAll({ type: 'window' })
    if (!page) return self.clients.openWindow(`/e/${notification.tag}`)
    page.postMessage({ tapped: notification.tag })
    return page.focus()
  }
  event.waitUntil(open())
})

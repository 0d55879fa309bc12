import { OPEN_IN_BROWSER_COOKIE, sharePath } from '@nearby/domain/share-link'

const A_DAY_S = 86_400

/** An event's address is also its share link. This tells the server not to send a reload to a store. */
export function holdLinkedEvent(eventId: string, _goBack: () => void): () => void {
  function keepFor(seconds: number) {
    const path = sharePath(encodeURIComponent(eventId))
    // biome-ignore lint/suspicious/noDocumentCookie: the Cookie Store API is too new for many phones.
    document.cookie = `${OPEN_IN_BROWSER_COOKIE}=1; path=${path}; max-age=${seconds}; samesite=lax`
  }
  keepFor(A_DAY_S)
  return () => keepFor(0)
}

export const sharePath = (eventId: string): string => `/e/${eventId}`

/** The web app sets it, for one event's path, while that event is open. A reload then stays there. */
export const OPEN_IN_BROWSER_COOKIE = 'open_in_browser'

/** Set when the app is built. */
export const MAPBOX_TOKEN = process.env.EXPO_PUBLIC_MAPBOX_TOKEN ?? ''

/** Mapbox must never be mounted without a token: on Android that can crash the app. */
export const HAS_ENGINE = MAPBOX_TOKEN !== ''

export const loadEngine = () => import('./mapbox-surface')

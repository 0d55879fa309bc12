export const HAS_ENGINE = true

export const loadEngine = () => import('./maplibre-surface')

import { Hono } from 'hono'
import type { Services } from '../services'

export const mapRouter = ({ settings }: Services) =>
  new Hono()
    // The web app is built before any operator has a token, so it asks for one.
    .get('/streets', (c) => c.json({ token: settings.MAPBOX_TOKEN ?? null }))

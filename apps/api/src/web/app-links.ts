// The files by which iOS and Android check that this server lets the app open its share links.
import { sharePath } from '@nearby/domain/share-link'
import { Hono } from 'hono'
import type { Services } from '../services'

export function appLinksRouter({ settings }: Services) {
  const { APPLE_TEAM_ID, IOS_BUNDLE_ID, ANDROID_PACKAGE, ANDROID_CERT_SHA256 } = settings
  return new Hono()
    .get('/apple-app-site-association', (c) => {
      if (!APPLE_TEAM_ID || !IOS_BUNDLE_ID) return c.notFound()
      const appIDs = [`${APPLE_TEAM_ID}.${IOS_BUNDLE_ID}`]
      return c.json({ applinks: { details: [{ appIDs, components: [{ '/': sharePath('*') }] }] } })
    })
    .get('/assetlinks.json', (c) => {
      if (!ANDROID_PACKAGE || !ANDROID_CERT_SHA256) return c.notFound()
      const target = {
        namespace: 'android_app',
        package_name: ANDROID_PACKAGE,
        sha256_cert_fingerprints: ANDROID_CERT_SHA256,
      }
      return c.json([{ relation: ['delegate_permission/common.handle_all_urls'], target }])
    })
}

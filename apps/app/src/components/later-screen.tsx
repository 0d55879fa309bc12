import { type ComponentType, lazy, Suspense } from 'react'
import { loadLaterCode } from '@/device/app-shell'

/** For route files: keeps a screen's code out of Home's download on the web. */
export function laterScreen(load: () => Promise<{ default: ComponentType }>): ComponentType {
  const Loaded = lazy(() => loadLaterCode().then(load))
  return () => (
    <Suspense>
      <Loaded />
    </Suspense>
  )
}

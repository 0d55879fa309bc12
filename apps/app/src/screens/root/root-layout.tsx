import { SplashScreen, usePathname } from 'expo-router'
import { useEffect, useState } from 'react'
import { stayDarkUntilEventIsKnown } from '@/components/shown-theme'
import { requestFirstList } from '@/data/day-lists'
import { startUp } from '@/data/start-up'
import { declareLanguage, keepShellOffline } from '@/device/app-shell'
import { startClock } from '@/device/clock'
import { keepPositionFresh } from '@/device/position'
import { ScreenStack } from '@/device/screen-stack'
import { LANGUAGE, startTranslations } from '@/locales'
import { MemberSync } from './member-sync'
import { Overlays } from './overlays'
import { Providers } from './providers'

void SplashScreen.preventAutoHideAsync()
startTranslations()
declareLanguage(LANGUAGE)

/** Draws nothing over the dark splash until the remembered theme is known. */
export function RootLayout() {
  const [firstPath] = useState(usePathname())
  const [ready, setReady] = useState(false)

  useEffect(() => {
    if (firstPath.startsWith('/e/')) stayDarkUntilEventIsKnown()
    void startUp().then(() => {
      if (firstPath === '/') requestFirstList()
      setReady(true)
    })
  }, [firstPath])
  useEffect(startClock, [])
  useEffect(keepPositionFresh, [])
  useEffect(() => {
    if (!ready) return
    SplashScreen.hide()
    keepShellOffline()
  }, [ready])

  if (!ready) return null
  return (
    <Providers>
      <ScreenStack />
      <Overlays />
      <MemberSync />
    </Providers>
  )
}

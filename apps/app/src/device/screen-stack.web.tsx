// The router takes a covered screen out of the layout, where its lists measure nothing and forget
// their rows. Under a transparent screen it stays in the layout, so this only makes it invisible.
import { Stack, useIsFocused } from 'expo-router'
import type { ReactNode } from 'react'

function ShownInFront({ children }: { children: ReactNode }) {
  const visibility = useIsFocused() ? 'visible' : 'hidden'
  return (
    <div style={{ display: 'flex', flexDirection: 'column', height: '100%', visibility }}>
      {children}
    </div>
  )
}

export const ScreenStack = () => (
  <Stack
    screenOptions={{ headerShown: false, presentation: 'transparentModal' }}
    screenLayout={({ children }) => <ShownInFront>{children}</ShownInFront>}
  />
)

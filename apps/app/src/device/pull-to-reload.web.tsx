// react-native-web's RefreshControl draws and does nothing. A list wraps itself in this instead.
import { type TouchEvent, useRef, useState } from 'react'
import { ActivityIndicator, type RefreshControlProps, StyleSheet, View } from 'react-native'

const PULL_DISTANCE = 90
const FILL = {
  display: 'flex',
  flexDirection: 'column',
  flex: 1,
  minHeight: 0,
  position: 'relative',
} as const

export function PullToReload({
  refreshing,
  onRefresh,
  tintColor,
  progressBackgroundColor,
  'aria-label': label,
  children,
}: RefreshControlProps) {
  const startY = useRef<number | null>(null)
  const [progress, setProgress] = useState(0)

  function start({ currentTarget, touches }: TouchEvent) {
    const atTop = currentTarget.firstElementChild?.scrollTop === 0
    startY.current = atTop ? (touches[0]?.clientY ?? null) : null
  }

  function move({ touches }: TouchEvent) {
    const pulled = startY.current === null ? 0 : (touches[0]?.clientY ?? 0) - startY.current
    setProgress(Math.max(0, Math.min(1, pulled / PULL_DISTANCE)))
  }

  function end({ type }: TouchEvent) {
    if (progress === 1 && type === 'touchend') onRefresh?.()
    setProgress(0)
  }

  const shown = refreshing ? 1 : progress
  return (
    <div style={FILL} onTouchStart={start} onTouchMove={move} onTouchEnd={end} onTouchCancel={end}>
      {children}
      {shown > 0.2 && (
        <View
          style={[
            styles.badge,
            {
              backgroundColor: progressBackgroundColor,
              opacity: shown,
              transform: [{ translateY: 24 * shown }],
            },
          ]}
        >
          <ActivityIndicator
            aria-label={label}
            color={tintColor}
            animating={refreshing}
            hidesWhenStopped={false}
          />
        </View>
      )}
    </div>
  )
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    alignSelf: 'center',
    padding: 10,
    borderRadius: 20,
    pointerEvents: 'none',
  },
})

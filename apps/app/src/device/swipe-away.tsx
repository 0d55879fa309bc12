import { useRef } from 'react'
import { StyleSheet } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable'
import type { SwipeAwayProps } from './swipe-rule'

export function SwipeAway({ enabled, behind, onSwipe, children }: SwipeAwayProps) {
  const swipeable = useRef<SwipeableMethods>(null)
  return (
    <GestureHandlerRootView style={styles.asTallAsItsRow}>
      <Swipeable
        ref={swipeable}
        enabled={enabled}
        renderRightActions={() => behind}
        onSwipeableOpen={() => {
          swipeable.current?.reset()
          onSwipe()
        }}
      >
        {children}
      </Swipeable>
    </GestureHandlerRootView>
  )
}

const styles = StyleSheet.create({ asTallAsItsRow: { flex: 0 } })

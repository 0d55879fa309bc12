import { StyleSheet, View } from 'react-native'
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler'
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'
import { dragOffset, SETTLE_MS, type SideSwipeProps, SWIPE_SLOP, stepOfDrag } from './swipe-rule'

/** Turns a sideways drag on its content into a step back or forward. */
export function SideSwipe({ canGoBack, canGoForward, onSwipe, children }: SideSwipeProps) {
  const offset = useSharedValue(0)
  const pan = Gesture.Pan()
    .withTestId('side-swipe')
    .activeOffsetX([-SWIPE_SLOP, SWIPE_SLOP])
    .failOffsetY([-SWIPE_SLOP, SWIPE_SLOP])
    .onUpdate(({ translationX }) => offset.set(dragOffset(translationX, canGoBack, canGoForward)))
    .onEnd(({ translationX, velocityX }, completed) => {
      const step = completed ? stepOfDrag(translationX, velocityX, canGoBack, canGoForward) : null
      if (step !== null) {
        scheduleOnRN(onSwipe, step)
        // The new page comes in from the other side.
        offset.set(-offset.get())
      }
      offset.set(withTiming(0, { duration: SETTLE_MS }))
    })
  const following = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }))
  return (
    <GestureHandlerRootView>
      <GestureDetector gesture={pan}>
        <View collapsable={false} style={styles.fill}>
          <Animated.View style={[styles.fill, following]}>{children}</Animated.View>
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  )
}

const styles = StyleSheet.create({ fill: { flex: 1 } })

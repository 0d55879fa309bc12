// Reanimated and gesture-handler would add a megabyte of script to a list of favourites.
import { StyleSheet, View } from 'react-native'
import { SideSwipe } from './side-swipe'
import type { SwipeAwayProps } from './swipe-rule'

export const SwipeAway = ({ enabled, behind, onSwipe, children }: SwipeAwayProps) => (
  <View>
    {enabled && <View style={styles.behind}>{behind}</View>}
    <SideSwipe canGoBack={false} canGoForward={enabled} onSwipe={onSwipe}>
      {children}
    </SideSwipe>
  </View>
)

const styles = StyleSheet.create({
  behind: { position: 'absolute', top: 0, right: 0, bottom: 0, flexDirection: 'row', zIndex: -1 },
})

import { type StyleProp, View, type ViewStyle } from 'react-native'
import { PILL_RADIUS, SPACE } from '@/styles/metrics'
import { themedStyles } from '@/styles/theme'
import { Text } from './text'

/** Nothing for zero. The control that holds it says the number to screen readers. */
export function CountBadge({ count, style }: { count: number; style?: StyleProp<ViewStyle> }) {
  const styles = useStyles()
  if (count === 0) return null
  return (
    <View aria-hidden style={[styles.badge, style]}>
      <Text compact variant="caption" tone="onHighlight">
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  )
}

const useStyles = themedStyles(({ highlight }) => ({
  badge: {
    minWidth: 18,
    paddingHorizontal: SPACE.xs,
    paddingVertical: 2,
    alignItems: 'center',
    borderRadius: PILL_RADIUS,
    backgroundColor: highlight,
    pointerEvents: 'none',
  },
}))

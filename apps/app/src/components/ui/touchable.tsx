import { StyleSheet } from 'react-native'
import { Press, type PressProps } from '@/device/elements'
import { isSecondTap } from '@/device/presses'

export type TouchableProps = PressProps & {
  /** For a control that is tapped in quick runs, such as zoom. */
  repeats?: boolean
}

/**
 * Anything that can be tapped: a button unless it says otherwise, dimmed while it is pressed.
 * A double tap counts once, since its second half lands on whatever the first has just opened.
 */
export const Touchable = ({ style, repeats = false, onPress, ...props }: TouchableProps) => (
  <Press
    role="button"
    style={[style, props.disabled && styles.disabled]}
    onPress={(event) => (repeats || !isSecondTap(event)) && onPress?.(event)}
    {...props}
  />
)

/**
 * One of a row of tabs. A browser sends its click only after mouse and focus events of its own, so
 * a tab answers the lifted finger and cancels those. The press serves mice, keyboards, screen
 * readers and phones.
 */
export function Tab({
  selected,
  onSelect,
  ...props
}: TouchableProps & { selected: boolean; onSelect(): void }) {
  const select = selected ? undefined : onSelect
  return (
    <Touchable
      role="tab"
      aria-selected={selected}
      onPointerUp={({ nativeEvent }) => nativeEvent.pointerType === 'touch' && select?.()}
      onTouchEnd={(event) => event.cancelable && event.preventDefault()}
      onPress={select}
      {...props}
    />
  )
}

const styles = StyleSheet.create({ disabled: { opacity: 0.45 } })

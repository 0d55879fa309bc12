import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native'
import { isSecondTap, PRESSED_BY_SPACE } from '@/device/presses'

export type TouchableProps = Omit<PressableProps, 'style'> & {
  style?: StyleProp<ViewStyle>
  /** For a control that is tapped in quick runs, such as zoom. */
  repeats?: boolean
}

/**
 * Anything that can be tapped: a button unless it says otherwise, dimmed while it is pressed.
 * A double tap counts once, since its second half lands on whatever the first has just opened.
 */
export const Touchable = ({
  role = 'button',
  style,
  repeats = false,
  onPress,
  ...props
}: TouchableProps) => (
  <Pressable
    role={role}
    style={({ pressed }) => [style, pressed && styles.pressed, props.disabled && styles.disabled]}
    onPress={(event) => (repeats || !isSecondTap(event)) && onPress?.(event)}
    {...(role !== 'button' && role !== 'link' && PRESSED_BY_SPACE)}
    {...props}
  />
)

/**
 * One of a row of tabs. A browser sends its click only after mouse and focus events of its own, so
 * a tab answers the lifted finger; the press then serves keyboards, screen readers and phones.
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
      onPress={select}
      {...props}
    />
  )
}

const styles = StyleSheet.create({ pressed: { opacity: 0.65 }, disabled: { opacity: 0.45 } })

import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native'

export type TouchableProps = Omit<PressableProps, 'style'> & { style?: StyleProp<ViewStyle> }

/** Anything that can be tapped: a button unless it says otherwise, dimmed while it is pressed. */
export const Touchable = ({ style, ...props }: TouchableProps) => (
  <Pressable
    role="button"
    style={({ pressed }) => [style, pressed && styles.pressed, props.disabled && styles.disabled]}
    {...props}
  />
)

const styles = StyleSheet.create({ pressed: { opacity: 0.65 }, disabled: { opacity: 0.45 } })

import { ActivityIndicator } from 'react-native'
import { PILL_RADIUS, SPACE, TOUCH } from '@/styles/metrics'
import type { Tone } from '@/styles/palette'
import { themedStyles, usePalette } from '@/styles/theme'
import { Icon, type IconName } from './icon'
import { Text } from './text'
import { Touchable, type TouchableProps } from './touchable'

/** A screen has one filled button at most. */
type Look = 'filled' | 'outlined' | 'plain' | 'danger'

const TONES: Record<Look, Tone> = {
  filled: 'onHighlight',
  outlined: 'highlight',
  plain: 'highlight',
  danger: 'alert',
}

type ButtonProps = Omit<TouchableProps, 'children'> & {
  label: string
  look?: Look
  icon?: IconName
  busy?: boolean
  /** For a screen's title bar. */
  compact?: boolean
}

export function Button({
  label,
  look = 'outlined',
  icon,
  busy = false,
  compact,
  disabled,
  style,
  ...props
}: ButtonProps) {
  const styles = useStyles()
  const palette = usePalette()
  const tone = TONES[look]
  return (
    <Touchable
      aria-busy={busy}
      disabled={disabled || busy}
      style={[styles.button, styles[look], style]}
      {...props}
    >
      {busy ? (
        <ActivityIndicator aria-hidden size={18} color={palette[tone]} />
      ) : (
        icon && <Icon name={icon} size={18} tone={tone} />
      )}
      <Text compact={compact} variant="strong" tone={tone} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  )
}

type IconButtonProps = Omit<TouchableProps, 'children'> & {
  icon: IconName
  label: string
  tone?: Tone
  outlined?: boolean
}

export function IconButton({
  icon,
  label,
  tone,
  outlined = false,
  style,
  ...props
}: IconButtonProps) {
  const styles = useStyles()
  return (
    <Touchable aria-label={label} style={[styles.round, outlined && styles.ring, style]} {...props}>
      <Icon name={icon} tone={tone} />
    </Touchable>
  )
}

const useStyles = themedStyles(({ highlight, alert, rule }) => ({
  button: {
    minHeight: TOUCH,
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.s,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.s,
    borderRadius: PILL_RADIUS,
    borderWidth: 1,
  },
  filled: { backgroundColor: highlight, borderColor: highlight },
  outlined: { borderColor: highlight },
  plain: { borderColor: 'transparent' },
  danger: { borderColor: alert },
  label: { flexShrink: 1, textAlign: 'center' },
  round: {
    width: TOUCH,
    height: TOUCH,
    borderRadius: PILL_RADIUS,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: { borderWidth: 1, borderColor: rule },
}))

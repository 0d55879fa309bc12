import type { ReactNode } from 'react'
import { type StyleProp, View, type ViewStyle } from 'react-native'
import { RADIUS, SPACE, TOUCH } from '@/styles/metrics'
import { themedStyles } from '@/styles/theme'
import { Text } from './text'

export type FieldProps = {
  label: string
  hint?: string
  error?: string
  style?: StyleProp<ViewStyle>
}

/** A control with its label above, and its error or else its hint below. */
export function Field({
  label,
  hint,
  error,
  style,
  children,
}: FieldProps & { children: ReactNode }) {
  return (
    <View style={[useFieldStyles().field, style]}>
      <Text variant="label" tone="inkSoft" aria-hidden>
        {label}
      </Text>
      {children}
      {error ? (
        <ErrorLine text={error} />
      ) : hint ? (
        <Text variant="small" tone="inkSoft">
          {hint}
        </Text>
      ) : null}
    </View>
  )
}

export const ErrorLine = ({ text }: { text: string }) => (
  <Text role="alert" variant="small" tone="alert">
    {text}
  </Text>
)

export const useFieldStyles = themedStyles(({ card, outline, alert }) => ({
  field: { gap: SPACE.xs },
  box: {
    minHeight: TOUCH + SPACE.xs,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: outline,
    backgroundColor: card,
  },
  refused: { borderColor: alert },
}))

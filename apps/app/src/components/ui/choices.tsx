import { View } from 'react-native'
import { PILL_RADIUS, SPACE, TOUCH } from '@/styles/metrics'
import { themedStyles } from '@/styles/theme'
import { Field } from './field'
import { Text } from './text'
import { Touchable } from './touchable'

type ChoicesProps<T> = {
  label: string
  options: { value: T; label: string }[]
  /** One value where only one may be chosen; a list where several may. */
  chosen: T | null | readonly T[]
  onPress(value: T): void
  error?: string
}

/** A labelled row of pills. */
export function Choices<T extends string | number>({
  label,
  options,
  chosen,
  onPress,
  error,
}: ChoicesProps<T>) {
  const styles = useStyles()
  const several = Array.isArray(chosen)
  return (
    <Field label={label} error={error}>
      <View role={several ? 'group' : 'radiogroup'} aria-label={label} style={styles.row}>
        {options.map((option) => {
          const checked = several ? chosen.includes(option.value) : chosen === option.value
          return (
            <Touchable
              key={option.value}
              role={several ? 'checkbox' : 'radio'}
              aria-checked={checked}
              style={[styles.pill, checked && styles.checked]}
              onPress={() => onPress(option.value)}
            >
              <Text variant="smallStrong" tone={checked ? 'onHighlight' : 'ink'}>
                {option.label}
              </Text>
            </Touchable>
          )
        })}
      </View>
    </Field>
  )
}

const useStyles = themedStyles(({ outline, highlight }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.s },
  pill: {
    minHeight: TOUCH,
    paddingHorizontal: SPACE.l,
    justifyContent: 'center',
    borderRadius: PILL_RADIUS,
    borderWidth: 1,
    borderColor: outline,
  },
  checked: { backgroundColor: highlight, borderColor: highlight },
}))

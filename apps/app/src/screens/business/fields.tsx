// Fields that find their form, and the words for their faults, by themselves.
import type { ReactNode } from 'react'
import { useController, useFormContext } from 'react-hook-form'
import { StyleSheet, View } from 'react-native'
import { FormText } from '@/components/form'
import { Choices } from '@/components/ui/choices'
import type { TextFieldProps } from '@/components/ui/text-field'
import { errorText } from '@/locales/error-text'
import { SPACE } from '@/styles/metrics'
import type { BusinessValues, EventValues } from './form-values'

type AllValues = Omit<BusinessValues, keyof EventValues> & EventValues
type FieldName = keyof AllValues

export const LINK_INPUT = { inputMode: 'url', autoCapitalize: 'none', autoCorrect: false } as const

export function useField<Name extends FieldName>(name: Name) {
  const { field, fieldState } = useController({ name })
  const code = fieldState.error?.message
  return {
    value: field.value as AllValues[Name],
    onChange: field.onChange as (value: AllValues[Name]) => void,
    error: code && errorText(code, 'business'),
  }
}

export const TextEntry = (props: TextFieldProps & { name: FieldName }) => (
  <FormText control={useFormContext().control} subject="business" {...props} />
)

type ChoiceProps<Name extends FieldName, Value> = {
  name: Name
  label: string
  values: readonly Value[]
  labelOf(value: Value): string
}

export function Choice<Name extends FieldName, Value extends AllValues[Name] & string>({
  name,
  label,
  values,
  labelOf,
}: ChoiceProps<Name, Value>) {
  const { value, onChange, error } = useField(name)
  const options = values.map((value) => ({ value, label: labelOf(value) }))
  return (
    <Choices<Value>
      label={label}
      options={options}
      chosen={value as Value}
      error={error}
      onPress={onChange}
    />
  )
}

/** Two fields side by side, or one above the other where they would not fit. */
export const Pair = ({ children }: { children: ReactNode }) => (
  <View style={PAIR.row}>{children}</View>
)

export const PAIR = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.m },
  wide: { flexGrow: 3, flexBasis: 176 },
  narrow: { flexGrow: 1, flexBasis: 96 },
})

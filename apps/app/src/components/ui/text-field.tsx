import type { Ref } from 'react'
import { Platform, StyleSheet, TextInput, type TextInputProps } from 'react-native'
import { SPACE } from '@/styles/metrics'
import { usePalette } from '@/styles/theme'
import { Field, type FieldProps, useFieldStyles } from './field'
import { FACES } from './text'

export type TextFieldProps = FieldProps & Omit<TextInputProps, 'style'> & { ref?: Ref<TextInput> }

/** The props that give a text input, its caret and its keyboard the theme's colours. */
export function useInputColours() {
  const { inkSoft, highlight, dark } = usePalette()
  return {
    keyboardAppearance: dark ? 'dark' : 'light',
    placeholderTextColor: inkSoft,
    // Android paints a selection in this very colour, on which the text could not be read.
    selectionColor: Platform.OS === 'android' ? `${highlight}55` : highlight,
    cursorColor: highlight,
    selectionHandleColor: highlight,
  } as const
}

export function TextField({ label, hint, error, style, ...input }: TextFieldProps) {
  const { box, refused } = useFieldStyles()
  const { ink } = usePalette()
  const colours = useInputColours()
  return (
    <Field label={label} hint={hint} error={error} style={style}>
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        {...colours}
        style={[
          box,
          FACES.input,
          styles.input,
          { color: ink },
          input.multiline && styles.tall,
          error ? refused : null,
        ]}
        {...input}
      />
    </Field>
  )
}

const styles = StyleSheet.create({
  input: { paddingHorizontal: SPACE.m, paddingVertical: SPACE.m },
  tall: { minHeight: 110, textAlignVertical: 'top' },
})

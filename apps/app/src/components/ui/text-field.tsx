import type { Ref } from 'react'
import { StyleSheet, TextInput, type TextInputProps } from 'react-native'
import { SPACE } from '@/styles/metrics'
import { usePalette } from '@/styles/theme'
import { Field, type FieldProps, useFieldStyles } from './field'
import { FACES } from './text'

export type TextFieldProps = FieldProps & Omit<TextInputProps, 'style'> & { ref?: Ref<TextInput> }

export function TextField({ label, hint, error, style, ...input }: TextFieldProps) {
  const { box, refused } = useFieldStyles()
  const { ink, inkSoft, highlight, dark } = usePalette()
  return (
    <Field label={label} hint={hint} error={error} style={style}>
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        keyboardAppearance={dark ? 'dark' : 'light'}
        placeholderTextColor={inkSoft}
        selectionColor={highlight}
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

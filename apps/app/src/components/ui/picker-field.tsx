import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { SPACE, TOUCH } from '@/styles/metrics'
import { IconButton } from './button'
import { Field, type FieldProps, useFieldStyles } from './field'
import { Icon, type IconName } from './icon'
import { Text } from './text'
import { Touchable } from './touchable'

type PickerFieldProps = FieldProps & {
  /** The chosen value in words, or null for none. */
  text: string | null
  placeholder?: string
  icon: IconName
  onOpen(): void
  /** Offered where the field may be left empty. */
  onClear?(): void
}

/** Looks like a text field, and opens a picker. */
export function PickerField({
  text,
  placeholder = '',
  icon,
  onOpen,
  onClear,
  ...field
}: PickerFieldProps) {
  const { t } = useTranslation()
  const { box, refused } = useFieldStyles()
  const clearable = text !== null && onClear !== undefined
  return (
    <Field {...field}>
      <View style={[box, styles.row, field.error ? refused : null]}>
        <Touchable
          aria-label={`${field.label}: ${text ?? placeholder}`}
          style={[styles.row, styles.opener]}
          onPress={onOpen}
        >
          <Text variant="input" tone={text === null ? 'inkSoft' : 'ink'} style={styles.text}>
            {text ?? placeholder}
          </Text>
          {!clearable && <Icon name={icon} size={20} tone="inkSoft" />}
        </Touchable>
        {clearable && (
          <IconButton
            icon="close"
            tone="inkSoft"
            label={`${t('common.clear')}: ${field.label}`}
            onPress={onClear}
          />
        )}
      </View>
    </Field>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  opener: { flex: 1, minHeight: TOUCH, paddingHorizontal: SPACE.m },
  text: { flex: 1 },
})

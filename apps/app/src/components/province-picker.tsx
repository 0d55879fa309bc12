import { foldName } from '@nearby/domain/fold'
import { PROVINCES, type Province, provinceOf } from '@nearby/domain/provinces'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet } from 'react-native'
import { GUTTER, SPACE } from '@/styles/metrics'
import type { FieldProps } from './ui/field'
import { PickerField } from './ui/picker-field'
import { Row } from './ui/row'
import { Sheet } from './ui/sheet'
import { Text } from './ui/text'
import { TextField } from './ui/text-field'

/** `Rimini (RN)`. */
export const provinceText = (code: string): string => `${provinceOf(code).name} (${code})`

/** By code, then by a name's start, then anywhere in a name or a capital. Case and accents aside. */
function provincesMatching(typed: string): Province[] {
  const wanted = foldName(typed)
  const rank = ({ code, name }: Province) =>
    code.toLowerCase() === wanted ? 2 : Number(foldName(name).startsWith(wanted))
  return PROVINCES.filter(
    (province) =>
      rank(province) || foldName(`${province.name} ${province.capital.name}`).includes(wanted),
  ).sort((a, b) => rank(b) - rank(a) || (foldName(a.name) < foldName(b.name) ? -1 : 1))
}

type ProvincePickerProps = {
  title: string
  value: string | null
  onPick(code: string): void
  onClose(): void
  /** Rows above the provinces, until something is typed. */
  leading?: ReactElement
}

export function ProvincePicker({ title, value, onPick, onClose, leading }: ProvincePickerProps) {
  const { t } = useTranslation()
  const [typed, setTyped] = useState('')
  const matches = provincesMatching(typed)
  return (
    <Sheet tall title={title} onClose={onClose}>
      <TextField
        label={t('common.province.find')}
        value={typed}
        autoCorrect={false}
        returnKeyType="search"
        style={styles.padded}
        onChangeText={setTyped}
        onSubmitEditing={() => typed && matches[0] && onPick(matches[0].code)}
      />
      {/* On the web a FlatList would not scroll here when the field stands in another list. */}
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.padded}>
        {typed ? null : leading}
        {matches.map(({ code }) => (
          <Row
            key={code}
            title={provinceText(code)}
            selected={code === value}
            onPress={() => onPick(code)}
          />
        ))}
        {matches.length === 0 && <Text tone="inkSoft">{t('common.province.none')}</Text>}
      </ScrollView>
    </Sheet>
  )
}

type ProvinceFieldProps = Omit<FieldProps, 'label'> & {
  value: string | null
  onChange(code: string | null): void
  optional?: boolean
}

/** A form's province. Left empty, an optional one reads "All Italy". */
export function ProvinceField({ value, onChange, optional = false, ...field }: ProvinceFieldProps) {
  const { t } = useTranslation()
  const [open, setOpen] = useState(false)
  const label = t('common.province.label')
  function pick(code: string) {
    setOpen(false)
    onChange(code)
  }
  return (
    <>
      <PickerField
        {...field}
        label={label}
        icon="chevron-down"
        text={value ? provinceText(value) : null}
        placeholder={optional ? t('common.province.any') : ''}
        onOpen={() => setOpen(true)}
        onClear={optional ? () => onChange(null) : undefined}
      />
      {open && (
        <ProvincePicker title={label} value={value} onPick={pick} onClose={() => setOpen(false)} />
      )}
    </>
  )
}

const styles = StyleSheet.create({ padded: { paddingHorizontal: GUTTER, paddingBottom: SPACE.s } })

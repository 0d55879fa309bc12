import type { Day } from '@nearby/domain/day'
import { lightFormat } from 'date-fns/lightFormat'
import { useMemo, useState } from 'react'
import { ThemeProvider, useTheme } from 'react-native-paper'
import { DatePickerModal, enGB, it, registerTranslation } from 'react-native-paper-dates'
import { LANGUAGE } from '@/locales'
import { dateText } from '@/locales/formats'
import type { FieldProps } from './field'
import { PickerField } from './picker-field'

const LOCALE = LANGUAGE === 'it' ? 'it' : 'en-GB'
registerTranslation(LOCALE, LANGUAGE === 'it' ? it : enGB)

// The calendar works in the phone's zone, so a day passes through it as that zone's midnight.
const toLocalDate = (day: Day) => new Date(`${day}T00:00`)

/** The calendar would list four centuries. Nothing is planned more than a year ahead. */
function yearsAround(value: Day | null) {
  const thisYear = new Date().getFullYear()
  const chosen = value ? toLocalDate(value).getFullYear() : thisYear
  return { startYear: Math.min(chosen, thisYear - 1), endYear: Math.max(chosen, thisYear + 1) }
}

/** The calendar dims its month's name, which in the soft ink would be too faint to read. */
function useCalendarTheme() {
  const theme = useTheme()
  return useMemo(
    () => ({ ...theme, colors: { ...theme.colors, onSurfaceVariant: theme.colors.onSurface } }),
    [theme],
  )
}

type DateFieldProps = FieldProps & {
  value: Day | null
  onChange(day: Day | null): void
  earliest?: Day
  placeholder?: string
  optional?: boolean
}

export function DateField({
  value,
  onChange,
  earliest,
  optional = false,
  ...field
}: DateFieldProps) {
  const calendarTheme = useCalendarTheme()
  const [open, setOpen] = useState(false)
  function choose({ date }: { date: Date | undefined }) {
    setOpen(false)
    if (date) onChange(lightFormat(date, 'yyyy-MM-dd'))
  }
  return (
    <>
      <PickerField
        {...field}
        icon="calendar-blank-outline"
        text={value && `${dateText(value)} ${value.slice(0, 4)}`}
        onOpen={() => setOpen(true)}
        onClear={optional ? () => onChange(null) : undefined}
      />
      {open && (
        <ThemeProvider theme={calendarTheme}>
          <DatePickerModal
            visible
            mode="single"
            locale={LOCALE}
            label={field.label}
            startWeekOnMonday
            {...yearsAround(value)}
            date={value ? toLocalDate(value) : undefined}
            validRange={earliest ? { startDate: toLocalDate(earliest) } : undefined}
            onConfirm={choose}
            onDismiss={() => setOpen(false)}
          />
        </ThemeProvider>
      )}
    </>
  )
}

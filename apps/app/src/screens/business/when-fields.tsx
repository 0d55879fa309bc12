import type { Day } from '@nearby/domain/day'
import { startDays } from '@nearby/domain/schedule'
import { useFormContext, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Button } from '@/components/ui/button'
import { DateField } from '@/components/ui/date-field'
import { Heading, Text } from '@/components/ui/text'
import { dateText } from '@/locales/formats'
import { PAIR, Pair, TextEntry, useField } from './fields'
import { type EventValues, endDayOf, movedTo } from './form-values'

const TIME_INPUT = { inputMode: 'decimal', placeholder: 'hh:mm', style: PAIR.narrow } as const

function RepeatFields({ first }: { first: Day }) {
  const { t } = useTranslation()
  const added = useField('alsoOn')
  const until = useField('repeatWeeklyUntil')
  const days = startDays(first, { alsoOn: added.value, repeatWeeklyUntil: until.value })
  const without = (day: Day) => added.value.filter((other) => other !== day)
  return (
    <>
      <DateField
        label={t('ownEvents.when.addDates')}
        placeholder={t('ownEvents.when.addDatesHint')}
        earliest={first}
        value={null}
        error={added.error}
        onChange={(day) => day && added.onChange([...without(day), day].sort())}
      />
      {added.value.length > 0 && (
        <View style={PAIR.row}>
          {added.value.map((day) => (
            <Button
              key={day}
              icon="close"
              label={dateText(day)}
              aria-label={`${t('business.picture.remove')}: ${dateText(day)}`}
              onPress={() => added.onChange(without(day))}
            />
          ))}
        </View>
      )}
      <DateField
        {...until}
        optional
        label={t('ownEvents.when.weekly')}
        placeholder={t('ownEvents.when.never')}
        earliest={first}
      />
      {days.length > 1 && (
        <Text role="status" variant="small" tone="inkSoft">
          {t('ownEvents.when.dates', {
            total: days.length,
            first: dateText(days[0] ?? first),
            last: dateText(days.at(-1) ?? first),
          })}
        </Text>
      )}
    </>
  )
}

export function WhenFields({ canRepeat }: { canRepeat: boolean }) {
  const { t } = useTranslation()
  const form = useFormContext<EventValues>()
  const [startAt, endAt] = useWatch<EventValues, ['startAt', 'endAt']>({
    name: ['startAt', 'endAt'],
  })
  const start = useField('startDay')
  const end = useField('endDay')
  const overnight = endDayOf({ startDay: start.value, startAt, endDay: null, endAt }) > start.value

  // A day's fault shows beside its time, so a new day has every field checked again.
  function setDays({ startDay, endDay }: Pick<EventValues, 'startDay' | 'endDay'>) {
    start.onChange(startDay)
    end.onChange(endDay)
    if (form.formState.isSubmitted) void form.trigger()
  }

  return (
    <>
      <Heading level={2}>{t('ownEvents.when.title')}</Heading>
      <Pair>
        <DateField
          label={t('ownEvents.when.startDay')}
          value={start.value}
          style={PAIR.wide}
          onChange={(day) => day && setDays(movedTo(form.getValues(), day))}
        />
        <TextEntry name="startAt" label={t('ownEvents.when.startAt')} {...TIME_INPUT} />
      </Pair>
      <Pair>
        <DateField
          optional
          label={t('ownEvents.when.endDay')}
          placeholder={t(overnight ? 'ownEvents.when.nextMorning' : 'ownEvents.when.sameDay')}
          value={end.value}
          earliest={start.value}
          style={PAIR.wide}
          onChange={(endDay) => setDays({ startDay: start.value, endDay })}
        />
        <TextEntry name="endAt" label={t('ownEvents.when.endAt')} {...TIME_INPUT} />
      </Pair>
      {canRepeat && <RepeatFields first={start.value} />}
    </>
  )
}

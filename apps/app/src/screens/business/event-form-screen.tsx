import type { OwnBusiness } from '@nearby/domain/contracts/business-input'
import type { EventDetail } from '@nearby/domain/contracts/event'
import { newEventInput } from '@nearby/domain/contracts/event-input'
import { dayOf } from '@nearby/domain/day'
import { CATEGORIES, VENUE_TYPES } from '@nearby/domain/vocabulary'
import { useLocalSearchParams } from 'expo-router'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Heading } from '@/components/ui/text'
import { showToast } from '@/components/ui/toast'
import { saveEvent, useOwnEvent } from '@/data/organiser'
import { newId } from '@/device/new-id'
import { EventPreview, PriceNote } from './event-preview'
import { Choice, LINK_INPUT, PAIR, Pair, TextEntry } from './fields'
import { blankEvent, copiedEvent, type EventValues, eventBody, eventValues } from './form-values'
import { AsOwner, LoadedScreen, leaveForm } from './gates'
import { KeptForm, type Submit } from './kept-form'
import { PictureField } from './picture-field'
import { PlaceFields } from './place-fields'
import { WhenFields } from './when-fields'

type EventFormProps = { business: OwnBusiness; source: EventDetail | null; editing: boolean }

function startingValues({ business, source, editing }: EventFormProps): EventValues {
  const today = dayOf(Date.now())
  if (!source) return blankEvent(newId(), business, today)
  return editing ? eventValues(source) : copiedEvent(newId(), source, today)
}

function EventForm(props: EventFormProps) {
  const { t } = useTranslation()
  const { business, source, editing } = props
  const [initial] = useState(() => startingValues(props))
  const [isLive] = useState(editing && source?.status !== 'draft')

  function submitAs(
    status: 'draft' | 'published',
    label: string,
    done: string,
  ): Submit<EventValues> {
    const bodyOf = (values: EventValues) => ({
      ...eventBody(values),
      businessId: business.id,
      status,
    })
    return {
      label,
      check: (values) => newEventInput(new Date()).safeParse(bodyOf(values)),
      async send(values) {
        const { dates = 1 } = await saveEvent(editing ? source?.id : undefined, bodyOf(values))
        return () => {
          showToast(dates > 1 ? t('business.done.dates', { done, dates }) : done)
          leaveForm(business.id)
        }
      },
    }
  }
  const submits = isLive
    ? [submitAs('published', t('business.form.save'), t('business.done.save'))]
    : [
        submitAs('draft', t('ownEvents.saveDraft'), t('business.done.draft')),
        submitAs('published', t('ownEvents.publish'), t('business.done.publish')),
      ]

  return (
    <KeptForm
      name={`event:${editing ? 'edit' : 'new'}:${source?.id ?? business.id}`}
      title={t(editing ? 'ownEvents.editTitle' : 'ownEvents.new')}
      initial={initial}
      submits={submits}
    >
      <TextEntry name="title" label={t('ownEvents.title')} />
      <Choice
        name="category"
        label={t('common.category.label')}
        values={CATEGORIES}
        labelOf={(category) => t(`common.category.${category}`)}
      />
      <Choice
        name="venueType"
        label={t('ownEvents.venueType')}
        values={VENUE_TYPES}
        labelOf={(type) => t(`common.venueType.${type}`)}
      />
      <WhenFields canRepeat={!editing} />
      <PlaceFields businessId={business.id} />
      <Heading level={2}>{t('ownEvents.price.title')}</Heading>
      <Pair>
        <TextEntry
          name="priceMin"
          label={t('ownEvents.price.min')}
          inputMode="decimal"
          style={PAIR.narrow}
        />
        <TextEntry
          name="priceMax"
          label={t('ownEvents.price.max')}
          inputMode="decimal"
          style={PAIR.narrow}
        />
      </Pair>
      <PriceNote />
      <TextEntry name="ticketUrl" label={t('ownEvents.price.tickets')} {...LINK_INPUT} />
      <Heading level={2}>{t('ownEvents.details')}</Heading>
      <PictureField kind="poster" />
      <TextEntry name="description" label={t('business.form.description')} multiline />
      <EventPreview business={business} />
    </KeptForm>
  )
}

function WithSource({ business }: { business: OwnBusiness }) {
  const { edit, copy } = useLocalSearchParams<{ edit?: string; copy?: string }>()
  return (
    <LoadedScreen query={useOwnEvent(edit ?? copy)}>
      {(source) => <EventForm business={business} source={source} editing={Boolean(edit)} />}
    </LoadedScreen>
  )
}

export default function EventFormScreen() {
  return <AsOwner>{(business) => <WithSource business={business} />}</AsOwner>
}

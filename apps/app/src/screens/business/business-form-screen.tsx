import { businessInput, type OwnBusiness } from '@nearby/domain/contracts/business-input'
import { BUSINESS_KINDS } from '@nearby/domain/vocabulary'
import { router, useLocalSearchParams } from 'expo-router'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Heading } from '@/components/ui/text'
import { showToast } from '@/components/ui/toast'
import { saveBusiness } from '@/data/organiser'
import { newId } from '@/device/new-id'
import { Choice, LINK_INPUT, TextEntry } from './fields'
import { type BusinessValues, businessBody, businessValues } from './form-values'
import { AsMember, AsOwner, leaveForm } from './gates'
import { KeptForm, type Submit } from './kept-form'
import { PictureField } from './picture-field'
import { PlaceFields } from './place-fields'

function BusinessForm({ business }: { business?: OwnBusiness }) {
  const { t } = useTranslation()
  const [initial] = useState(() => businessValues(business?.id ?? newId(), business))
  const submit: Submit<BusinessValues> = {
    label: t(business ? 'business.form.save' : 'business.form.register'),
    check: (values) => businessInput.safeParse(businessBody(values)),
    async send(values) {
      const { id } = await saveBusiness(business?.id, businessBody(values))
      return () => {
        showToast(t(business ? 'business.done.save' : 'business.done.register'))
        if (business) leaveForm(id)
        else router.dismissTo('/business')
      }
    },
  }
  return (
    <KeptForm
      name={`business:${business?.id ?? 'new'}`}
      title={t(business ? 'business.edit' : 'business.new')}
      initial={initial}
      submits={[submit]}
    >
      <TextEntry name="name" label={t('business.form.name')} autoCapitalize="words" />
      <Choice
        name="kind"
        label={t('business.form.kind')}
        values={BUSINESS_KINDS}
        labelOf={(kind) => t(`business.kind.${kind}`)}
      />
      <PictureField kind="logo" />
      <TextEntry name="description" label={t('business.form.description')} multiline />
      <PlaceFields businessId={business?.id} />
      <Heading level={2}>{t('business.form.contacts')}</Heading>
      <TextEntry
        name="phone"
        label={t('business.form.phone')}
        hint={t('business.form.contactsHint')}
        inputMode="tel"
        autoComplete="tel"
      />
      <TextEntry
        name="email"
        label={t('business.form.email')}
        {...LINK_INPUT}
        inputMode="email"
        autoComplete="email"
      />
      <TextEntry name="website" label={t('business.form.website')} {...LINK_INPUT} />
      <TextEntry name="social" label={t('business.form.social')} {...LINK_INPUT} />
    </KeptForm>
  )
}

export default function BusinessFormScreen() {
  const { id } = useLocalSearchParams<{ id?: string }>()
  return id ? (
    <AsOwner>{(business) => <BusinessForm business={business} />}</AsOwner>
  ) : (
    <AsMember>
      <BusinessForm />
    </AsMember>
  )
}

import { zodResolver } from '@hookform/resolvers/zod'
import { postInput } from '@nearby/domain/contracts/collab'
import { dayOf } from '@nearby/domain/day'
import { LIMITS } from '@nearby/domain/limits'
import { COLLAB_ROLES, COLLAB_TYPES } from '@nearby/domain/vocabulary'
import { router, useLocalSearchParams } from 'expo-router'
import { useEffect } from 'react'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import type { z } from 'zod'
import { submitter } from '@/components/account-form'
import { ForMembers } from '@/components/for-members'
import { FormText } from '@/components/form'
import { ProvinceField } from '@/components/province-picker'
import { Screen } from '@/components/screen'
import { Button } from '@/components/ui/button'
import { Choices } from '@/components/ui/choices'
import { DateField } from '@/components/ui/date-field'
import { ErrorLine } from '@/components/ui/field'
import { addPost } from '@/data/collab'
import { useOnline } from '@/data/connection'
import { type Unsent, useUnsent } from '@/data/unsent-forms'
import { useNow } from '@/device/clock'
import { errorText } from '@/locales/error-text'

const contract = postInput(() => Date.now())
type Values = z.input<typeof contract>

function PostForm({ unsent }: { unsent: Unsent<Values> }) {
  const { t } = useTranslation()
  const online = useOnline()
  const today = dayOf(useNow())
  const { type } = useLocalSearchParams<{ type?: string }>()
  const form = useForm({
    resolver: zodResolver(contract),
    defaultValues: unsent.earlier?.values ?? {
      type: type === 'offering' ? type : 'wanted',
      province: '',
      text: '',
      date: null,
    },
  })
  const values = form.watch()
  const { errors, isSubmitting, isSubmitted } = form.formState
  useEffect(
    () => form.watch((_, { name }) => name && unsent.keep(form.getValues())).unsubscribe,
    [form, unsent],
  )

  const setting = { shouldValidate: isSubmitted }
  const faultOf = (name: keyof Values | 'root') => {
    const code = errors[name]?.message
    return code ? errorText(code, 'collab') : undefined
  }
  const submit = submitter(form, async (input) => {
    const { id } = await addPost(input)
    unsent.drop()
    router.replace(`/post/${id}`)
  })

  const failure = faultOf('root')
  const footer = (
    <>
      {failure && <ErrorLine text={failure} />}
      <Button
        label={t('collab.publish')}
        look="filled"
        busy={isSubmitting}
        disabled={!online}
        onPress={submit}
      />
    </>
  )
  return (
    <Screen title={t('collab.newPost')} footer={footer}>
      <Choices
        label={t('collab.type')}
        options={COLLAB_TYPES.map((value) => ({ value, label: t(`collab.views.${value}`) }))}
        chosen={values.type}
        onPress={(value) => form.setValue('type', value, setting)}
      />
      <Choices
        label={t('collab.role')}
        options={COLLAB_ROLES.map((value) => ({ value, label: t(`collab.roles.${value}`) }))}
        chosen={values.role}
        error={errors.role && t('collab.chooseRole')}
        onPress={(value) => form.setValue('role', value, setting)}
      />
      <ProvinceField
        value={values.province || null}
        error={errors.province && t('errors.unknown_province')}
        onChange={(code) => form.setValue('province', code ?? '', setting)}
      />
      <FormText
        multiline
        control={form.control}
        name="text"
        subject="collab"
        label={t('collab.text')}
        hint={`${t('collab.textHint')} ${[...values.text].length} / ${LIMITS.postLength}`}
      />
      <DateField
        optional
        label={t('collab.date')}
        placeholder={t('collab.noDate')}
        hint={t('collab.dateHint')}
        earliest={today}
        value={typeof values.date === 'string' ? values.date : null}
        error={faultOf('date')}
        onChange={(day) => form.setValue('date', day, setting)}
      />
    </Screen>
  )
}

function KeptPostForm() {
  const unsent = useUnsent<Values>('post')
  return unsent ? <PostForm unsent={unsent} /> : null
}

export default function NewPostScreen() {
  const { t } = useTranslation()
  return (
    <ForMembers title={t('collab.newPost')} icon="handshake-outline">
      {() => <KeptPostForm />}
    </ForMembers>
  )
}

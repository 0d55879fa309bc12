// A form that is checked by a route's contract, and whose typing outlives the screen.
import { fieldCodes } from '@nearby/domain/contracts/failure'
import { HOUR_MS } from '@nearby/domain/day'
import { type ReactNode, useEffect, useRef, useState } from 'react'
import { type DefaultValues, type FieldErrors, FormProvider, useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import type { z } from 'zod'
import { showFailure } from '@/components/form'
import { Screen } from '@/components/screen'
import { Banner } from '@/components/ui/banner'
import { Button } from '@/components/ui/button'
import { ErrorLine } from '@/components/ui/field'
import { useOnline } from '@/data/connection'
import { type Unsent, useUnsent } from '@/data/unsent-forms'
import { errorText } from '@/locales/error-text'
import { SPACE } from '@/styles/metrics'
import { UploadingContext } from './picture-field'

export type Submit<Values> = {
  label: string
  check(values: Values): z.ZodSafeParseResult<unknown>
  /** Resolves with what to do once the form is saved. */
  send(values: Values): Promise<() => void>
}

type KeptFormProps<Values> = {
  name: string
  title: string
  initial: Values
  /** The last is the main one. */
  submits: Submit<Values>[]
  children: ReactNode
}

// The id makes a retry harmless. Much later, the same form is more likely to hold another event.
const RETRY_WITHIN_MS = HOUR_MS

function errorsOf<Values extends object>(error: z.ZodError) {
  const codes = Object.entries(fieldCodes(error)).map(([field, message]) => [
    field === 'lat' || field === 'lng' ? 'pin' : field,
    { type: 'contract', message },
  ])
  return Object.fromEntries(codes) as FieldErrors<Values>
}

function Form<Values extends { id: string }>({
  title,
  initial,
  submits,
  unsent: { earlier, keep, drop },
  children,
}: KeptFormProps<Values> & { unsent: Unsent<Values> }) {
  const { t } = useTranslation()
  const online = useOnline()
  const [restored, setRestored] = useState(earlier !== null)
  const [uploading, setUploading] = useState(false)
  const pressed = useRef<Submit<Values>>(null)
  const sending = useRef(false)
  const isRetry = earlier && Date.now() - earlier.typedAt < RETRY_WITHIN_MS
  const form = useForm<Values>({
    defaultValues: {
      ...initial,
      ...earlier?.values,
      ...(!isRetry && { id: initial.id }),
    } as DefaultValues<Values>,
    resolver(values) {
      const error = pressed.current?.check(values).error
      return error ? { values: {}, errors: errorsOf<Values>(error) } : { values, errors: {} }
    },
  })
  const { errors, isSubmitting } = form.formState

  useEffect(
    () => form.watch((_, { name }) => name && keep(form.getValues())).unsubscribe,
    [form, keep],
  )

  async function press(submit: Submit<Values>) {
    if (sending.current) return
    sending.current = true
    pressed.current = submit
    let saved = false
    await form.handleSubmit(async (values) => {
      try {
        const finish = await submit.send(values)
        saved = true
        drop()
        finish()
      } catch (error) {
        showFailure(form, error)
      }
    })()
    // A saved form is on its way out, and takes no more taps.
    sending.current = saved
  }

  function discard() {
    form.reset(initial)
    drop()
    setRestored(false)
  }

  // The field at fault may be out of view, so its fault is repeated beside the button.
  const fault = Object.values(errors)[0]?.message
  const causeOf = (code: string) =>
    code === 'required' ? t('business.form.incomplete') : errorText(code, 'business')
  const footer = (
    <>
      {typeof fault === 'string' && (
        <ErrorLine text={t('business.form.notSaved', { cause: causeOf(fault) })} />
      )}
      <View style={styles.buttons}>
        {submits.map((submit) => (
          <Button
            key={submit.label}
            label={submit.label}
            look={submit === submits.at(-1) ? 'filled' : 'outlined'}
            busy={isSubmitting && pressed.current?.label === submit.label}
            disabled={!online || uploading || isSubmitting}
            style={styles.button}
            onPress={() => press(submit)}
          />
        ))}
      </View>
    </>
  )
  return (
    <Screen title={title} footer={footer}>
      {restored && (
        <Banner
          title={t('business.form.restored')}
          action={{ label: t('business.form.discard'), onPress: discard }}
        />
      )}
      <UploadingContext value={setUploading}>
        <FormProvider {...form}>{children}</FormProvider>
      </UploadingContext>
    </Screen>
  )
}

export function KeptForm<Values extends { id: string }>(props: KeptFormProps<Values>) {
  const unsent = useUnsent<Values>(props.name)
  return unsent ? <Form {...props} unsent={unsent} /> : null
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.s },
  button: { flexGrow: 1 },
})

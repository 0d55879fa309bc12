import type { BaseSyntheticEvent } from 'react'
import type { FieldValues, UseFormReturn } from 'react-hook-form'
import { errorText } from '@/locales/error-text'
import { showFailure } from './form'
import { Button } from './ui/button'
import { ErrorLine } from './ui/field'

/** Sends a valid form once at a time, and shows a refusal on it. */
export const submitter =
  <Values extends FieldValues, Output>(
    form: UseFormReturn<Values, unknown, Output>,
    send: (values: Output) => Promise<unknown>,
  ) =>
  (event?: BaseSyntheticEvent): void => {
    if (form.formState.isSubmitting) return
    void form.handleSubmit((values) => send(values).catch((error) => showFailure(form, error)))(
      event,
    )
  }

type SubmitProps = {
  label: string
  state: { isSubmitting: boolean; errors: { root?: { message?: string } } }
  onPress(): void
}

/** An account form's button, under any failure that belongs to no field. */
export function Submit({ label, state, onPress }: SubmitProps) {
  const code = state.errors.root?.message
  return (
    <>
      {code ? <ErrorLine text={errorText(code, 'account')} /> : null}
      <Button label={label} look="filled" busy={state.isSubmitting} onPress={onPress} />
    </>
  )
}

// Forms on react-hook-form, checked by the same contracts as the routes.
import {
  type Control,
  type FieldPath,
  type FieldValues,
  type UseFormSetError,
  useController,
} from 'react-hook-form'
import { failureOf } from '@/data/api'
import { errorText } from '@/locales/error-text'
import { TextField, type TextFieldProps } from './ui/text-field'

type FormTextProps<Values extends FieldValues, Output> = TextFieldProps & {
  control: Control<Values, unknown, Output>
  name: FieldPath<Values>
  /** The strings whose `errors` explain this form's own codes. */
  subject?: string
}

export function FormText<Values extends FieldValues, Output>({
  control,
  name,
  subject,
  ...props
}: FormTextProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name })
  const code = fieldState.error?.message
  return (
    <TextField
      ref={field.ref}
      value={field.value ?? ''}
      error={code && errorText(code, subject)}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      {...props}
    />
  )
}

/** Puts a refused request's codes on their fields, and any other failure on `errors.root`. */
export function showFailure<Values extends FieldValues>(
  form: { setError: UseFormSetError<Values>; getValues(): Values },
  error: unknown,
): void {
  const failure = failureOf(error)
  const known = Object.entries(failure.fields ?? {}).filter(
    ([name]) => (name.split('.')[0] ?? '') in form.getValues(),
  )
  for (const [name, message] of known)
    form.setError(name as FieldPath<Values>, { message }, { shouldFocus: true })
  if (known.length === 0) form.setError('root', { message: failure.error })
}

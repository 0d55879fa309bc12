import { useMutation } from '@tanstack/react-query'
import { failureOf } from '@/data/api'
import { useOnline } from '@/data/connection'
import { errorText } from '@/locales/error-text'

/** A write behind a button. `failure` is a sentence, from the `errors` of `subject` or the common ones. */
export function useAction<Input = void>(subject: string, run: (input: Input) => Promise<unknown>) {
  const { mutate, isPending, error, variables } = useMutation({ mutationFn: run })
  return {
    run: (input: Input) => mutate(input),
    input: variables,
    busy: isPending,
    disabled: !useOnline() || isPending,
    failure: error ? errorText(failureOf(error).error, subject) : undefined,
  }
}

import { fieldCodes } from '@nearby/domain/contracts/failure'
import { FILTER_NAMES, searchQuery, type TypedFilters } from '@nearby/domain/contracts/search'
import { useLocalSearchParams, useNavigation } from 'expo-router'
import { useEffect, useState } from 'react'

const TYPING_PAUSE_MS = 350

/** Only the filters that say something. A name repeated in an address becomes a list. */
const filledIn = (params: Record<string, string | string[] | undefined>): TypedFilters =>
  Object.fromEntries(
    FILTER_NAMES.map((name) => [name, String(params[name] ?? '').trim()]).filter(
      ([, text]) => text,
    ),
  )

/** `typed` is what the form shows. After a pause it becomes `applied`, which lives in the address. */
export function useFilters() {
  const navigation = useNavigation<{ setParams(params: TypedFilters): void }>()
  const applied = filledIn(useLocalSearchParams())
  const [typed, setTyped] = useState(applied)
  const settled = JSON.stringify(filledIn(typed)) === JSON.stringify(applied)

  useEffect(() => {
    if (settled) return
    const filled = filledIn(typed)
    const params = Object.fromEntries(FILTER_NAMES.map((name) => [name, filled[name]]))
    const timer = setTimeout(() => navigation.setParams(params), TYPING_PAUSE_MS)
    return () => clearTimeout(timer)
  }, [typed, settled, navigation])

  const { error } = searchQuery.safeParse(applied)
  return {
    typed,
    applied,
    faults: error && fieldCodes(error),
    change: (changes: TypedFilters) => setTyped((before) => ({ ...before, ...changes })),
    reset: () => setTyped({}),
  }
}

export type Filters = ReturnType<typeof useFilters>

// Which theme is on screen: the chosen category's, unless an event's own screen is in front.
import type { Category } from '@nearby/domain/vocabulary'
import { useFocusEffect } from 'expo-router'
import { type ReactNode, useCallback } from 'react'
import { create } from 'zustand'
import { useCategory, usePreferences } from '@/data/preferences'
import { CategoryTheme } from '@/styles/theme'

const useEventInFront = create<{ category: Category } | null>(() => null)

export const shownCategory = (): Category =>
  (useEventInFront.getState() ?? usePreferences.getState()).category

export function useShownCategory(): Category {
  const chosen = useCategory()
  return useEventInFront((event) => event?.category) ?? chosen
}

/** For a link that opens the app on an event: it may be a club night, so nothing light may show. */
export const stayDarkUntilEventIsKnown = (): void =>
  useEventInFront.setState({ category: 'nightlife' }, true)

/** Gives an event's screen, and the system bars while it is in front, the event's theme. */
export function EventTheme({
  category,
  children,
}: {
  category: Category | undefined
  children: ReactNode
}) {
  const shown = category ?? 'nightlife'
  useFocusEffect(
    useCallback(() => {
      const claim = { category: shown }
      useEventInFront.setState(claim, true)
      // The next screen may already have made its own claim.
      return () => useEventInFront.setState((front) => (front === claim ? null : front), true)
    }, [shown]),
  )
  return <CategoryTheme category={shown}>{children}</CategoryTheme>
}

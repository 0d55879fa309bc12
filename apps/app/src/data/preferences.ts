import type { Category } from '@nearby/domain/vocabulary'
import AsyncStorage from '@react-native-async-storage/async-storage'
import { create } from 'zustand'
import { createJSONStorage, persist } from 'zustand/middleware'

export const NEAR_ME = 'near-me'
export const ALL_ITALY = 'all-italy'

type Preferences = {
  /** web/page.ts also reads it, to colour the page before the app loads. */
  category: Category
  /** `NEAR_ME`, `ALL_ITALY` or the code of a province picked by hand. */
  place: string
  /** The province of the last fix, which is all that is ever kept of a position. */
  lastProvince: string | null
}

export const usePreferences = create(
  persist<Preferences>(() => ({ category: 'nightlife', place: NEAR_ME, lastProvince: null }), {
    name: 'preferences',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
)

export const useCategory = (): Category => usePreferences((preferences) => preferences.category)
export const chooseCategory = (category: Category): void =>
  void usePreferences.setState({ category })
export const choosePlace = (place: string): void => void usePreferences.setState({ place })

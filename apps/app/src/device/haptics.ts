import { selectionAsync } from 'expo-haptics'

export const hapticTick = (): void => void selectionAsync().catch(() => {})

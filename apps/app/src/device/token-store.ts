import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store'

const KEY = 'session-token'
// The background task reads it while the phone is locked. No backup carries it to another phone.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY }

export const tokenStore = {
  read: (): Promise<string | null> => getItemAsync(KEY, OPTIONS),
  write: (token: string): Promise<void> => setItemAsync(KEY, token, OPTIONS),
  erase: (): Promise<void> => deleteItemAsync(KEY, OPTIONS),
}

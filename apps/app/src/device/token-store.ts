import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store'

const KEY = 'session-token'

export const tokenStore = {
  read: (): Promise<string | null> => getItemAsync(KEY),
  write: (token: string): Promise<void> => setItemAsync(KEY, token),
  erase: (): Promise<void> => deleteItemAsync(KEY),
}

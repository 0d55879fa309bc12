// What a member has typed into a form and not yet saved, kept on the device.
import AsyncStorage from '@react-native-async-storage/async-storage'
import { useEffect, useState } from 'react'
import { useMember } from './session'

const PREFIX = 'unsent:'

export type Unsent<Values> = {
  earlier: { values: Values; typedAt: number } | null
  keep(values: Values): void
  drop(): void
}

/** Undefined until the device has been read. */
export function useUnsent<Values>(formName: string): Unsent<Values> | undefined {
  const key = `${PREFIX}${useMember()?.id}:${formName}`
  const [unsent, setUnsent] = useState<Unsent<Values>>()
  useEffect(() => {
    void AsyncStorage.getItem(key).then((text) =>
      setUnsent({
        earlier: text ? JSON.parse(text) : null,
        // With storage full the form still works; it only would not survive being closed.
        keep: (values) =>
          void AsyncStorage.setItem(key, JSON.stringify({ values, typedAt: Date.now() })).catch(
            () => {},
          ),
        drop: () => void AsyncStorage.removeItem(key),
      }),
    )
  }, [key])
  return unsent
}

/** For a member who leaves this device on purpose. An expired session keeps them. */
export async function forgetUnsentForms(): Promise<void> {
  const keys = await AsyncStorage.getAllKeys()
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(PREFIX)))
}

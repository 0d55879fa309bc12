import { getRandomBytes } from 'expo-crypto'

/** A version 4 UUID. A browser withholds `randomUUID` from a page on plain HTTP, as on a home network. */
export function newId(): string {
  const digits = Array.from(getRandomBytes(30), (byte) => (byte % 16).toString(16)).join('')
  return digits.replace(/(.{8})(.{4})(.{3})(.{3})/, '$1-$2-4$3-8$4-')
}

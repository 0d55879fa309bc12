// Leaving the app: for a web page, another app or the share sheet.
import { openBrowserAsync } from 'expo-web-browser'
import { Linking, Platform, Share } from 'react-native'

export const openPage = (url: string): Promise<unknown> => openBrowserAsync(url)

/** Rejects where no app handles the address. */
export const openInOtherApp = (url: string): Promise<unknown> => Linking.openURL(url)

export async function shareLink(text: string, url: string): Promise<'offered' | 'copied'> {
  // Android's sheet ignores `url`.
  await Share.share(Platform.OS === 'ios' ? { message: text, url } : { message: `${text}\n${url}` })
  return 'offered'
}

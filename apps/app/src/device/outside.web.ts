import { setStringAsync } from 'expo-clipboard'

export const openPage = async (url: string): Promise<unknown> =>
  window.open(url, '_blank', 'noopener')

/** `tel:` and `mailto:` would leave an empty tab behind. */
export const openInOtherApp = async (url: string): Promise<unknown> =>
  url.startsWith('http') ? openPage(url) : window.location.assign(url)

/** Copies the link where the browser has no share sheet, or refuses to show it. */
export async function shareLink(text: string, url: string): Promise<'offered' | 'copied'> {
  try {
    await navigator.share({ text, url })
    return 'offered'
  } catch (error) {
    if (error instanceof DOMException && error.name === 'AbortError') return 'offered'
  }
  if (!(await setStringAsync(url))) throw new Error('The browser refused to copy')
  return 'copied'
}

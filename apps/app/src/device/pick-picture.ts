import type { ImageKind } from '@nearby/domain/vocabulary'
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator'
import { launchImageLibraryAsync } from 'expo-image-picker'

const LONGEST_SIDE: Record<ImageKind, number> = { logo: 512, poster: 1440 }

/**
 * Lets the user choose a picture, and returns it resized and without its metadata. Null if they
 * choose none; it rejects for a file that the device cannot decode.
 */
export async function pickPicture(
  kind: ImageKind,
  onChosen: () => void,
): Promise<ArrayBuffer | null> {
  const [asset] = (await launchImageLibraryAsync({ mediaTypes: 'images' })).assets ?? []
  if (!asset) return null
  onChosen()
  // The picker's own size can be that of a photo still lying on its side.
  const { width, height } = await ImageManipulator.manipulate(asset.uri).renderAsync()
  const scale = Math.min(1, LONGEST_SIDE[kind] / Math.max(width, height))
  const scaled = (side: number) => Math.max(1, Math.round(side * scale))
  const resized = await ImageManipulator.manipulate(asset.uri)
    .resize({ width: scaled(width), height: scaled(height) })
    .renderAsync()
  // JPEG would turn a transparent ground black.
  const format = /png|webp|gif|svg/.test(asset.mimeType ?? '') ? SaveFormat.PNG : SaveFormat.JPEG
  const { base64 = '' } = await resized.saveAsync({ format, compress: 0.9, base64: true })
  return Uint8Array.from(atob(base64), (byte) => byte.charCodeAt(0)).buffer
}

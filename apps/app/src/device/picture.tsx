import { Image } from 'expo-image'
import { StyleSheet } from 'react-native'

export type PictureProps = {
  uri: string
  fit: 'contain' | 'cover'
  blur?: number
  onError?(): void
}

/** A decorative image that fills its parent, cached on disk. */
export const Picture = ({ uri, fit, blur, onError }: PictureProps) => (
  <Image
    source={uri}
    recyclingKey={uri}
    contentFit={fit}
    blurRadius={blur}
    cachePolicy="memory-disk"
    style={StyleSheet.absoluteFill}
    onError={onError}
  />
)

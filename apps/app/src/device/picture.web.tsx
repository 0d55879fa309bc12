// The browser's own element does all that a card needs of expo-image, with no code to download.
import type { PictureProps } from './picture'

export const Picture = ({ uri, fit, blur, onError }: PictureProps) => (
  // A new element for a new address, or the old image would stay until the new one had loaded.
  <img
    key={uri}
    src={uri}
    alt=""
    decoding="async"
    draggable={false}
    style={{
      position: 'absolute',
      width: '100%',
      height: '100%',
      objectFit: fit,
      filter: blur ? `blur(${blur}px)` : undefined,
    }}
    onError={onError}
  />
)

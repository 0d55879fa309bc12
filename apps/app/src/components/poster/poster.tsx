import type { EventSummary } from '@nearby/domain/contracts/event'
import type { ImageSize } from '@nearby/domain/vocabulary'
import { useState } from 'react'
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native'
import { imageAddress } from '@/data/api'
import { useOnline } from '@/data/connection'
import { Box } from '@/device/elements'
import { Picture } from '@/device/picture'
import { themedStyles } from '@/styles/theme'
import type { ArtSubject } from './art'
import { DrawnPoster } from './drawn-poster'

/** The least width over height that each size's frame has. */
const SHAPES: Record<ImageSize, number> = { row: 0.72, card: 1.5, full: 1.1 }

type PosterProps = {
  event: ArtSubject & Pick<EventSummary, 'posterUrl' | 'posterColor'>
  size: ImageSize
  /** Must give the frame its size, so that nothing moves when the image arrives. */
  style: StyleProp<ViewStyle>
}

/** The whole poster over a fill of itself, since flyers carry text to their edges; else drawn art. */
export function Poster({
  event: { id, category, title, posterUrl, posterColor },
  size,
  style,
}: PosterProps) {
  const styles = useStyles()
  // One that failed offline gets another try when the connection returns.
  const attempt = `${posterUrl} ${useOnline()}`
  const [failed, setFailed] = useState<string | null>(null)
  const shown = attempt === failed ? null : posterUrl
  return (
    <Box aria-hidden testID="poster" style={[styles.frame, style]}>
      {shown === null ? (
        <DrawnPoster id={id} category={category} title={title} shape={SHAPES[size]} />
      ) : (
        <>
          <Box
            style={[
              size === 'row' ? StyleSheet.absoluteFill : styles.overhang,
              styles.fill,
              { backgroundColor: posterColor ?? undefined },
            ]}
          >
            {size !== 'row' && <Picture uri={imageAddress(shown, 'row')} fit="cover" blur={24} />}
          </Box>
          <Picture
            uri={imageAddress(shown, size)}
            fit="contain"
            onError={() => setFailed(attempt)}
          />
        </>
      )}
    </Box>
  )
}

const useStyles = themedStyles(({ dark, well }) => ({
  frame: { overflow: 'hidden', backgroundColor: well },
  // Dimmed at night, so that a pale flyer does not light up the whole card.
  fill: { opacity: dark ? 0.6 : 0.9 },
  // Larger than the frame, which hides the pale edge that blurring leaves.
  overhang: { position: 'absolute', top: -40, right: -40, bottom: -40, left: -40 },
}))

import { memo, useId } from 'react'
import { Lettering, LinearGradient, Path, Rect, Stop, Svg } from '@/device/vector'
import { FONTS } from '@/styles/typography'
import { type ArtSubject, composeArt } from './art'
import { SCENE } from './shapes'

const WIDTH = SCENE.right - SCENE.left
const FILL = { position: 'absolute', top: 0, left: 0 } as const
const ROW_REACH = 50
/** A capital's width in the lettering's font, as a share of the font size. */
const CAPITAL_WIDTH = 0.7

type DrawnPosterProps = ArtSubject & {
  /** The width over height that is sure to show. A wider frame shows more scene, a taller more sky. */
  shape: number
}

export const DrawnPoster = memo(function DrawnPoster({ shape, ...subject }: DrawnPosterProps) {
  const sky = useId()
  const { inks, layers, word } = composeArt(subject, shape > 1 ? SCENE.right : ROW_REACH)
  const shown = shape * SCENE.height
  const fontSize = Math.min(shape > 1 ? 17 : 14, (0.86 * shown) / (word.length * CAPITAL_WIDTH))
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox={`${-shown / 2} 0 ${shown} ${SCENE.height}`}
      preserveAspectRatio="xMidYMax meet"
      style={FILL}
    >
      <LinearGradient id={sky} gradientUnits="userSpaceOnUse" x1={0} y1={0} x2={0} y2={90}>
        <Stop offset="0" stopColor={inks.top} />
        <Stop offset="1" stopColor={inks.bottom} />
      </LinearGradient>
      <Rect
        x={SCENE.left}
        y={SCENE.top}
        width={WIDTH}
        height={SCENE.height - SCENE.top}
        fill={`url(#${sky})`}
      />
      {layers.map(({ ink, d, stroke, opacity }, depth) => (
        <Path
          // biome-ignore lint/suspicious/noArrayIndexKey: a layer is its depth, and a reused card keeps its paths
          key={depth}
          d={d}
          fill={stroke ? 'none' : inks[ink]}
          fillOpacity={opacity}
          stroke={stroke ? inks[ink] : undefined}
          strokeOpacity={opacity}
          strokeWidth={stroke}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      ))}
      <Lettering
        y={105 + fontSize * 0.35}
        textAnchor="middle"
        fontFamily={FONTS.sansBold}
        fontSize={fontSize}
        fill={inks.pale}
      >
        {word}
      </Lettering>
    </Svg>
  )
})

import { memo, useId } from 'react'
import { StyleSheet } from 'react-native'
import Svg, { LinearGradient, Path, Rect, Stop, Text } from 'react-native-svg'
import { FONTS } from '@/styles/typography'
import { type ArtSubject, composeArt } from './art'
import { SCENE } from './shapes'

const WIDTH = SCENE.right - SCENE.left
/** A capital's width in the lettering's font, as a share of the font size. */
const CAPITAL_WIDTH = 0.7

type DrawnPosterProps = ArtSubject & {
  /** The frame's width over its height, which is how much of the scene it shows. */
  shape: number
}

export const DrawnPoster = memo(function DrawnPoster({ shape, ...subject }: DrawnPosterProps) {
  const sky = useId()
  const { inks, layers, word } = composeArt(subject)
  const room = 0.86 * shape * SCENE.height
  const fontSize = Math.min(shape > 1 ? 17 : 14, room / (word.length * CAPITAL_WIDTH))
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox={`${SCENE.left} 0 ${WIDTH} ${SCENE.height}`}
      preserveAspectRatio="xMidYMid slice"
      style={StyleSheet.absoluteFill}
    >
      <LinearGradient id={sky} x1="0" y1="0" x2="0" y2="0.75">
        <Stop offset="0" stopColor={inks.top} />
        <Stop offset="1" stopColor={inks.bottom} />
      </LinearGradient>
      <Rect x={SCENE.left} width={WIDTH} height={SCENE.height} fill={`url(#${sky})`} />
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
      <Text
        y={105 + fontSize * 0.35}
        textAnchor="middle"
        fontFamily={FONTS.sansBold}
        fontSize={fontSize}
        fill={inks.pale}
      >
        {word}
      </Text>
    </Svg>
  )
})

import { RADIUS, SPACE, TOUCH } from '@/styles/metrics'
import { themedStyles } from '@/styles/theme'

const LARGE_POSTER_HEIGHT = 184
const ROW_POSTER = { width: '25%', maxWidth: 96, minHeight: 120 } as const

/** Shared with the skeleton, which has a card's exact outline. */
export const useCardStyles = themedStyles(({ card, rule, live }) => ({
  card: {
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: rule,
    backgroundColor: card,
    overflow: 'hidden',
  },
  large: { borderRadius: RADIUS },
  row: { flexDirection: 'row', borderRadius: RADIUS },
  largePoster: { height: LARGE_POSTER_HEIGHT },
  rowPoster: ROW_POSTER,
  texts: { flexGrow: 1, flexShrink: 1, paddingVertical: 10, paddingHorizontal: SPACE.m, gap: 2 },
  clearOfHeart: { paddingRight: TOUCH - SPACE.l },
  status: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  shrinking: { flexShrink: 1 },
  liveDot: { width: 7, height: 7, borderRadius: 4, backgroundColor: live },
  facts: {
    marginTop: 'auto',
    paddingTop: 6,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.s,
    rowGap: 2,
  },
  time: { paddingRight: SPACE.s, borderRightWidth: 1, borderColor: rule, flexShrink: 1 },
  datedTime: { width: '100%' },
  distance: { marginLeft: 'auto', flexDirection: 'row', alignItems: 'center', gap: 3 },
  largeHeart: { position: 'absolute', right: 0, top: LARGE_POSTER_HEIGHT },
  rowHeart: { position: 'absolute', right: 0, top: 0 },
}))

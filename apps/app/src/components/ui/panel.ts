import { RADIUS, SPACE } from '@/styles/metrics'
import { themedStyles } from '@/styles/theme'

/** A flat card of text, and a line inside it with something at each end. */
export const usePanelStyles = themedStyles(({ card, rule }) => ({
  panel: {
    padding: SPACE.m,
    gap: SPACE.s,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: rule,
    backgroundColor: card,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.s },
  rest: { flex: 1 },
}))

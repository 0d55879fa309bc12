import { useTranslation } from 'react-i18next'
import { Box } from '@/device/elements'
import { SPACE } from '@/styles/metrics'
import { themedStyles } from '@/styles/theme'
import { useCardStyles } from './card-styles'

function Skeleton({ large = false }: { large?: boolean }) {
  const card = useCardStyles()
  const styles = useStyles()
  return (
    <Box style={[card.card, !large && card.row]}>
      <Box style={[large ? card.largePoster : card.rowPoster, styles.blank]} />
      <Box style={[card.texts, styles.lines]}>
        <Box style={[styles.blank, styles.line, styles.title]} />
        <Box style={[styles.blank, styles.line]} />
        <Box style={[styles.blank, styles.line, styles.facts]} />
      </Box>
    </Box>
  )
}

/** Stands in for a list of events while it loads. */
export function CardSkeletons({ largeFirst = false }: { largeFirst?: boolean }) {
  const { t } = useTranslation()
  return (
    <Box role="progressbar" aria-label={t('common.loading')} style={useStyles().list}>
      <Skeleton large={largeFirst} />
      <Skeleton />
      <Skeleton />
      <Skeleton />
    </Box>
  )
}

const useStyles = themedStyles(({ well }) => ({
  list: { gap: SPACE.m },
  blank: { backgroundColor: well },
  lines: { gap: SPACE.m, paddingVertical: SPACE.l },
  line: { height: 11, width: '48%', borderRadius: 6 },
  title: { height: 20, width: '72%' },
  facts: { marginTop: 'auto', width: '60%' },
}))

import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { SPACE } from '@/styles/metrics'
import { themedStyles } from '@/styles/theme'
import { useCardStyles } from './card-styles'

function Skeleton({ large = false }: { large?: boolean }) {
  const card = useCardStyles()
  const styles = useStyles()
  return (
    <View style={[card.card, !large && card.row]}>
      <View style={[large ? card.largePoster : card.rowPoster, styles.blank]} />
      <View style={[card.texts, styles.lines]}>
        <View style={[styles.blank, styles.line, styles.title]} />
        <View style={[styles.blank, styles.line]} />
        <View style={[styles.blank, styles.line, styles.facts]} />
      </View>
    </View>
  )
}

/** Stands in for a list of events while it loads. */
export function CardSkeletons({ largeFirst = false }: { largeFirst?: boolean }) {
  const { t } = useTranslation()
  return (
    <View role="progressbar" aria-label={t('common.loading')} style={useStyles().list}>
      <Skeleton large={largeFirst} />
      <Skeleton />
      <Skeleton />
      <Skeleton />
    </View>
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

import { View } from 'react-native'
import { SPACE, TOUCH } from '@/styles/metrics'
import { themedStyles } from '@/styles/theme'
import { Icon, type IconName } from './icon'
import { Text } from './text'
import { Touchable } from './touchable'

type RowProps = {
  title: string
  detail?: string
  icon?: IconName
  onPress(): void
  selected?: boolean
}

/** A line that leads somewhere; with `selected`, one of a list to choose from. */
export function Row({ title, detail, icon, onPress, selected }: RowProps) {
  const styles = useStyles()
  const end = selected === undefined ? 'chevron-right' : selected && 'check'
  return (
    <Touchable
      aria-current={selected}
      accessibilityState={{ selected }}
      style={styles.row}
      onPress={onPress}
    >
      {icon && <Icon name={icon} size={20} tone="highlight" />}
      <View style={styles.texts}>
        <Text variant={selected ? 'strong' : 'body'}>{title}</Text>
        {detail ? (
          <Text variant="small" tone="inkSoft">
            {detail}
          </Text>
        ) : null}
      </View>
      {end && <Icon name={end} size={20} tone={selected ? 'highlight' : 'inkSoft'} />}
    </Touchable>
  )
}

/** A label and its value, as on a detail screen. */
export function FactRow({ label, value }: { label: string; value: string }) {
  const styles = useStyles()
  return (
    <View style={[styles.row, styles.fact]}>
      <Text variant="label" tone="inkSoft" style={styles.label}>
        {label}
      </Text>
      <Text selectable style={styles.value}>
        {value}
      </Text>
    </View>
  )
}

const useStyles = themedStyles(({ rule }) => ({
  row: {
    minHeight: TOUCH + SPACE.xs,
    paddingVertical: SPACE.s,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.m,
    borderBottomWidth: 1,
    borderColor: rule,
  },
  texts: { flex: 1 },
  fact: { alignItems: 'baseline', flexWrap: 'wrap', rowGap: 0, paddingVertical: SPACE.m },
  label: { minWidth: 72 },
  value: { flex: 1, minWidth: 160 },
}))

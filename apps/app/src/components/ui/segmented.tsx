import { Box } from '@/device/elements'
import { PILL_RADIUS, SPACE, TOUCH } from '@/styles/metrics'
import { themedStyles } from '@/styles/theme'
import { Icon, type IconName } from './icon'
import { Text } from './text'
import { Tab } from './touchable'

export type Segment<T> = { value: T; label: string; icon?: IconName; testID?: string }

type SegmentedProps<T> = {
  label: string
  segments: Segment<T>[]
  value: T
  onChange(value: T): void
}

/** Two or three views of a screen, of which one shows. */
export function Segmented<T extends string | number>({
  label,
  segments,
  value,
  onChange,
}: SegmentedProps<T>) {
  const styles = useStyles()
  return (
    <Box role="tablist" aria-label={label} style={styles.track}>
      {segments.map((segment) => {
        const selected = segment.value === value
        return (
          <Tab
            key={segment.value}
            selected={selected}
            testID={segment.testID}
            style={styles.segment}
            onSelect={() => onChange(segment.value)}
          >
            <Box style={[styles.face, selected && styles.selected]}>
              {segment.icon && (
                <Icon name={segment.icon} size={17} tone={selected ? 'highlight' : 'inkSoft'} />
              )}
              <Text compact variant="strong" tone={selected ? 'ink' : 'inkSoft'} numberOfLines={1}>
                {segment.label}
              </Text>
            </Box>
          </Tab>
        )
      })}
    </Box>
  )
}

const useStyles = themedStyles(({ well, card, rule }) => ({
  track: {
    flexDirection: 'row',
    borderRadius: PILL_RADIUS,
    borderWidth: 1,
    borderColor: rule,
    backgroundColor: well,
  },
  segment: { flex: 1, height: TOUCH, padding: 2, borderRadius: PILL_RADIUS },
  face: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.s,
    borderRadius: PILL_RADIUS,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  selected: { backgroundColor: card, borderColor: rule },
}))

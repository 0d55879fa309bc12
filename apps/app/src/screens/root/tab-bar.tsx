import type { BottomTabBarProps } from 'expo-router/js-tabs'
import { useTranslation } from 'react-i18next'
import { Icon } from '@/components/ui/icon'
import { Text } from '@/components/ui/text'
import { Touchable } from '@/components/ui/touchable'
import { Box } from '@/device/elements'
import { COLUMN_WIDTH } from '@/styles/metrics'
import { themedStyles } from '@/styles/theme'

const TABS = [
  { route: 'index', label: 'events', icon: 'calendar-star' },
  { route: 'map', label: 'map', icon: 'map-outline' },
  { route: 'saved', label: 'saved', icon: 'heart-outline' },
  { route: 'board', label: 'board', icon: 'handshake-outline' },
  { route: 'me', label: 'me', icon: 'account-outline' },
] as const

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation()
  const styles = useStyles()
  return (
    <Box role="navigation" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <Box role="tablist" aria-label={t('common.tabs.label')} style={styles.tabs}>
        {TABS.map(({ route: name, label, icon }) => {
          const route = state.routes.find((candidate) => candidate.name === name)
          if (!route) return null
          const selected = route === state.routes[state.index]
          const tone = selected ? 'highlight' : 'inkSoft'
          const open = () => {
            // A list that hears this on its own tab scrolls back to its top.
            navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true })
            navigation.navigate(name)
          }
          return (
            <Touchable
              key={name}
              role="tab"
              aria-selected={selected}
              style={styles.tab}
              onPress={open}
            >
              <Icon name={icon} tone={tone} />
              <Text compact variant="caption" tone={tone}>
                {t(`common.tabs.${label}`)}
              </Text>
            </Touchable>
          )
        })}
      </Box>
    </Box>
  )
}

const useStyles = themedStyles(({ card, rule }) => ({
  bar: { alignItems: 'center', backgroundColor: card, borderTopWidth: 1, borderColor: rule },
  tabs: { flexDirection: 'row', width: '100%', maxWidth: COLUMN_WIDTH },
  tab: { flex: 1, height: 58, alignItems: 'center', justifyContent: 'center', gap: 3 },
}))

import type { ReactNode } from 'react'
import { View } from 'react-native'
import { GUTTER, PILL_RADIUS, SPACE } from '@/styles/metrics'
import { themedStyles } from '@/styles/theme'
import { Icon, type IconName } from './icon'
import { Text } from './text'

type NoticeProps = { icon: IconName; title: string; text?: string; children?: ReactNode }

/** Stands where content would: empty, failed or gone. Its children are what to do next. */
export function Notice({ icon, title, text, children }: NoticeProps) {
  const styles = useStyles()
  return (
    <View style={styles.notice}>
      <View style={styles.ring}>
        <Icon name={icon} size={26} tone="highlight" />
      </View>
      <View role="status" style={styles.texts}>
        <Text variant="title" style={styles.centred}>
          {title}
        </Text>
        {text ? (
          <Text tone="inkSoft" style={styles.centred}>
            {text}
          </Text>
        ) : null}
      </View>
      <View style={styles.actions}>{children}</View>
    </View>
  )
}

const useStyles = themedStyles(({ rule, card }) => ({
  notice: {
    alignItems: 'center',
    gap: SPACE.l,
    paddingVertical: SPACE.xxl,
    paddingHorizontal: GUTTER,
  },
  ring: {
    padding: SPACE.l,
    borderRadius: PILL_RADIUS,
    borderWidth: 1,
    borderColor: rule,
    backgroundColor: card,
  },
  texts: { gap: SPACE.s, maxWidth: 340, width: '100%' },
  centred: { textAlign: 'center' },
  actions: { gap: SPACE.s, minWidth: 200, maxWidth: '100%' },
}))

import { View } from 'react-native'
import { RADIUS, SPACE } from '@/styles/metrics'
import { themedStyles } from '@/styles/theme'
import { Button } from './button'
import { Icon, type IconName } from './icon'
import { Text } from './text'

type BannerProps = {
  title: string
  text?: string
  icon?: IconName
  action?: { label: string; onPress(): void }
}

/** Something to know about the content below it, which stays usable. */
export function Banner({ title, text, icon, action }: BannerProps) {
  const styles = useStyles()
  return (
    <View role="status" style={styles.banner}>
      {icon && <Icon name={icon} size={20} tone="highlight" />}
      <View style={styles.texts}>
        <Text variant="smallStrong">{title}</Text>
        {text ? (
          <Text variant="small" tone="inkSoft">
            {text}
          </Text>
        ) : null}
      </View>
      {action && <Button {...action} />}
    </View>
  )
}

const useStyles = themedStyles(({ card, rule }) => ({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.m,
    rowGap: SPACE.s,
    padding: SPACE.m,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: rule,
    backgroundColor: card,
  },
  texts: { flexGrow: 1, flexBasis: 130 },
}))

import { router, useIsFocused } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { COLUMN_WIDTH, GUTTER, SPACE, TOUCH } from '@/styles/metrics'
import { themedStyles } from '@/styles/theme'
import { OfflineBanner } from './offline-banner'
import { IconButton } from './ui/button'
import { Heading } from './ui/text'

/** Back to the screen before, or to Home where a link opened this one. */
export const goBack = (): void => (router.canGoBack() ? router.back() : router.replace('/'))

/** The ground, and a centred column clear of the status bar. */
export function Page({ children }: { children: ReactNode }) {
  const styles = useStyles()
  const { top } = useSafeAreaInsets()
  // A browser keeps the tabs behind this one in the page, where a keyboard would reach them.
  const behind = useIsFocused() ? null : { inert: true }
  return (
    <View role="main" {...behind} style={[styles.ground, { paddingTop: top }]}>
      <View style={styles.column}>{children}</View>
    </View>
  )
}

type ScreenProps = {
  /** Left out where the content has a level 1 heading of its own. */
  title?: string
  /** A tab has no Back button, and the tab bar keeps it clear of the home bar. */
  tab?: boolean
  /** False where the content is a list or a map that fills the screen. */
  scroll?: boolean
  /** At the right of the title. */
  actions?: ReactNode
  /** Stays at the foot, above the keyboard. */
  footer?: ReactNode
  children: ReactNode
}

/** The frame of every screen but Home. It shows the Offline banner by itself. */
export function Screen({
  title,
  tab = false,
  scroll = true,
  actions,
  footer,
  children,
}: ScreenProps) {
  const { t } = useTranslation()
  const styles = useStyles()
  const { top, bottom } = useSafeAreaInsets()
  return (
    <Page>
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={top} style={styles.fill}>
        <View style={[styles.head, tab && styles.tabHead]}>
          {!tab && <IconButton icon="arrow-left" label={t('common.back')} onPress={goBack} />}
          <View style={styles.fill}>
            {title ? (
              <Heading level={1} compact numberOfLines={1}>
                {title}
              </Heading>
            ) : null}
          </View>
          {actions}
        </View>
        <OfflineBanner style={styles.banner} />
        {scroll ? (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={CONTENT.padded}>
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </KeyboardAvoidingView>
      {!tab && <View style={{ height: bottom }} />}
    </Page>
  )
}

export const CONTENT = StyleSheet.create({
  padded: { paddingHorizontal: GUTTER, paddingBottom: SPACE.xl, gap: SPACE.l },
})

const useStyles = themedStyles(({ ground, rule }) => ({
  ground: { flex: 1, alignItems: 'center', backgroundColor: ground },
  column: { flex: 1, width: '100%', maxWidth: COLUMN_WIDTH, overflow: 'hidden' },
  fill: { flex: 1 },
  head: {
    minHeight: TOUCH + SPACE.l,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingLeft: SPACE.xs,
    paddingRight: SPACE.s,
  },
  tabHead: { paddingLeft: GUTTER },
  banner: { marginHorizontal: GUTTER, marginBottom: SPACE.m },
  footer: {
    paddingHorizontal: GUTTER,
    paddingVertical: SPACE.m,
    gap: SPACE.s,
    borderTopWidth: 1,
    borderColor: rule,
  },
}))

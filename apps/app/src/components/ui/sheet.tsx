import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { prefersReducedMotion } from '@/device/reduced-motion'
import { COLUMN_WIDTH, GUTTER, SPACE } from '@/styles/metrics'
import { themedStyles } from '@/styles/theme'
import { IconButton } from './button'
import { Heading } from './text'

type SheetProps = {
  title: string
  onClose(): void
  /** Fills most of the screen, for content that is a list and scrolls by itself. */
  tall?: boolean
  children: ReactNode
}

/** A panel over the foot of the screen, for as long as it is rendered. Back and Escape close it. */
export function Sheet({ title, onClose, tall = false, children }: SheetProps) {
  const { t } = useTranslation()
  const styles = useStyles()
  const { bottom } = useSafeAreaInsets()
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      animationType={prefersReducedMotion() ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <View
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
        />
        <View style={[styles.sheet, tall && styles.tall, { paddingBottom: bottom }]}>
          <View style={styles.head}>
            <Heading level={2} style={styles.title}>
              {title}
            </Heading>
            <IconButton icon="close" tone="inkSoft" label={t('common.close')} onPress={onClose} />
          </View>
          {tall ? (
            children
          ) : (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
          )}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  )
}

const useStyles = themedStyles(({ scrim, card, rule }) => ({
  scrim: { flex: 1, justifyContent: 'flex-end', alignItems: 'center', backgroundColor: scrim },
  sheet: {
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    maxHeight: '88%',
    borderTopLeftRadius: SPACE.xl,
    borderTopRightRadius: SPACE.xl,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: rule,
    backgroundColor: card,
  },
  tall: { height: '88%' },
  head: { flexDirection: 'row', alignItems: 'center', padding: SPACE.s, paddingLeft: GUTTER },
  title: { flex: 1 },
  content: { paddingHorizontal: GUTTER, paddingBottom: SPACE.xl, gap: SPACE.m },
}))

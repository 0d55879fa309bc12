import { useIsFocused } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import {
  KeyboardAvoidingView,
  Modal,
  Platform,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useSession } from '@/data/session'
import { isSecondTap } from '@/device/presses'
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
  /** Part of the way back in, so it shows to a member whose session has just expired. */
  forSigningIn?: boolean
  children: ReactNode
}

// One sheet often replaces another, and iOS cannot present a modal while one is still fading out.
const fades = () => Platform.OS !== 'ios' && !prefersReducedMotion()

/**
 * A panel over the foot of its screen, for as long as it is rendered. Back and Escape close it.
 * It steps aside for another screen and for the sign-in prompt, and its owner keeps what was typed.
 */
export function Sheet({ title, onClose, tall = false, forSigningIn, children }: SheetProps) {
  const { t } = useTranslation()
  const styles = useStyles()
  const { bottom } = useSafeAreaInsets()
  const lapsed = useSession((state) => state.lapsed !== null)
  if (!useIsFocused() || (lapsed && !forSigningIn)) return null
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      animationType={fades() ? 'fade' : 'none'}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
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
        {/* Last, so that the keyboard's focus starts in the panel. */}
        <Pressable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          style={StyleSheet.absoluteFill}
          onPress={(event) => isSecondTap(event) || onClose()}
        />
      </KeyboardAvoidingView>
    </Modal>
  )
}

const useStyles = themedStyles(({ scrim, card, rule }) => ({
  scrim: { flex: 1, justifyContent: 'flex-end', alignItems: 'center', backgroundColor: scrim },
  sheet: {
    zIndex: 1,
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
  title: { flex: 1, paddingVertical: SPACE.s },
  content: { paddingHorizontal: GUTTER, paddingBottom: SPACE.xl, gap: SPACE.m },
}))

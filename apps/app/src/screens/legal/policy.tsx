import { StyleSheet, View } from 'react-native'
import { Screen } from '@/components/screen'
import { Heading, Text } from '@/components/ui/text'
import { LANGUAGE, type Language } from '@/locales'
import { SPACE } from '@/styles/metrics'

/** Kept out of locales/, all of which is in Home's download. */
export type LegalText = Record<Language, [heading: string, paragraph: string][]>

export const Policy = ({ title, text }: { title: string; text: LegalText }) => (
  <Screen title={title}>
    {text[LANGUAGE].map(([heading, paragraph]) => (
      // Focusable, so that a keyboard can scroll the page.
      <View key={heading} tabIndex={0} style={styles.section}>
        <Heading level={2}>{heading}</Heading>
        <Text selectable>{paragraph}</Text>
      </View>
    ))}
  </Screen>
)

const styles = StyleSheet.create({ section: { gap: SPACE.xs } })

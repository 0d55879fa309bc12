import { messageText } from '@nearby/domain/contracts/chat'
import { LIMITS } from '@nearby/domain/limits'
import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { TextInput, View } from 'react-native'
import { useOnline } from '@/data/connection'
import type { Unsent } from '@/data/unsent-forms'
import { errorText } from '@/locales/error-text'
import { SPACE, TOUCH } from '@/styles/metrics'
import { themedStyles } from '@/styles/theme'
import { IconButton } from '../ui/button'
import { ErrorLine, useFieldStyles } from '../ui/field'
import { FACES, Text } from '../ui/text'
import { useInputColours } from '../ui/text-field'

const COUNT_FROM = LIMITS.messageLength - 100

type ComposerProps = { unsent: Unsent<string>; post(text: string): Promise<string | null> }

/** The text leaves the box only once the server has it. */
export function Composer({ unsent, post }: ComposerProps) {
  const { t } = useTranslation()
  const styles = useStyles()
  const { box, refused } = useFieldStyles()
  const colours = useInputColours()
  const [text, setText] = useState(unsent.earlier?.values ?? '')
  const [sending, setSending] = useState(false)
  const [refusal, setRefusal] = useState<string | null>(null)
  const length = [...text.trim()].length
  const canSend = useOnline() && !sending && length > 0

  useEffect(() => (text ? unsent.keep(text) : unsent.drop()), [text, unsent])

  async function send() {
    if (!canSend) return
    setSending(true)
    const code = messageText.safeParse(text).error?.issues[0]?.message ?? (await post(text))
    setSending(false)
    setRefusal(code)
    // Whatever was typed while the message was on its way stays.
    if (!code)
      setText((typed) => (typed.startsWith(text) ? typed.slice(text.length).trimStart() : typed))
  }

  return (
    <>
      {refusal && <ErrorLine text={errorText(refusal, 'chat')} />}
      <View style={styles.row}>
        <TextInput
          multiline
          numberOfLines={length > 24 || text.includes('\n') ? 3 : 1}
          aria-label={t('chat.message')}
          aria-invalid={refusal !== null}
          placeholder={t('chat.message')}
          {...colours}
          enterKeyHint="send"
          submitBehavior="submit"
          value={text}
          style={[box, FACES.input, styles.input, refusal !== null && refused]}
          onChangeText={(typed) => {
            setText(typed)
            setRefusal(null)
          }}
          onSubmitEditing={send}
          onKeyPress={(event) => {
            // A browser's text area never submits by itself. Shift and Enter breaks the line.
            const { key, shiftKey, isComposing } = event.nativeEvent as Partial<KeyboardEvent>
            if (key !== 'Enter' || shiftKey !== false || isComposing) return
            event.preventDefault()
            void send()
          }}
        />
        <IconButton
          icon="send"
          tone="onHighlight"
          label={t('chat.send')}
          aria-busy={sending}
          disabled={!canSend}
          style={styles.send}
          onPress={send}
        />
      </View>
      {length >= COUNT_FROM && (
        <Text variant="fact" tone={length > LIMITS.messageLength ? 'alert' : 'inkSoft'}>
          {`${length} / ${LIMITS.messageLength}`}
        </Text>
      )}
    </>
  )
}

const useStyles = themedStyles(({ ink, highlight }) => ({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACE.s },
  input: { flex: 1, maxHeight: 3 * TOUCH, padding: SPACE.m, color: ink },
  send: { marginBottom: 2, backgroundColor: highlight },
}))

import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Loaded } from '@/components/loaded'
import { Button } from '@/components/ui/button'
import { ErrorLine } from '@/components/ui/field'
import { Notice } from '@/components/ui/notice'
import { usePanelStyles } from '@/components/ui/panel'
import { Text } from '@/components/ui/text'
import { useAction } from '@/components/use-action'
import { type Bar, setBarred, useBarred } from '@/data/moderation'

const WORDS = { block: 'moderation.blocked', suspension: 'moderation.suspended' } as const

/** The members who are blocked, or suspended, each with the button that lets them back. */
export function BarredList({ bar }: { bar: Bar }) {
  const { t } = useTranslation()
  const styles = usePanelStyles()
  const lift = useAction('moderation', (id: string) => setBarred(bar, id, false))
  const words = WORDS[bar]
  return (
    <Loaded query={useBarred(bar)}>
      {(members) => (
        <>
          {members.length === 0 && (
            <Notice
              icon="account-cancel-outline"
              title={t(`${words}.empty`)}
              text={t(`${words}.emptyHint`)}
            />
          )}
          {members.map(({ id, displayName }) => (
            <View key={id} style={styles.panel}>
              <View style={styles.line}>
                <Text variant="strong" style={styles.rest}>
                  {displayName}
                </Text>
                <Button
                  label={t(`${words}.lift`)}
                  aria-label={`${t(`${words}.lift`)} ${displayName}`}
                  busy={lift.busy && lift.input === id}
                  disabled={lift.disabled}
                  onPress={() => lift.run(id)}
                />
              </View>
              {lift.failure && lift.input === id && <ErrorLine text={lift.failure} />}
            </View>
          ))}
        </>
      )}
    </Loaded>
  )
}

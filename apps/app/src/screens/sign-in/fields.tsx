import { LIMITS } from '@nearby/domain/limits'
import { useState } from 'react'
import type { Control, FieldPath, FieldValues } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { FormText } from '@/components/form'
import { Icon } from '@/components/ui/icon'
import { Text } from '@/components/ui/text'
import { Touchable } from '@/components/ui/touchable'
import { SPACE, TOUCH } from '@/styles/metrics'

type FieldProps<Values extends FieldValues, Output> = {
  control: Control<Values, unknown, Output>
  name: FieldPath<Values>
  onSubmitEditing(): void
}

type TickProps = { label: string; checked: boolean; onChange(checked: boolean): void }

export const Tick = ({ label, checked, onChange }: TickProps) => (
  <Touchable
    role="checkbox"
    aria-checked={checked}
    style={styles.tick}
    onPress={() => onChange(!checked)}
  >
    <Icon name={checked ? 'checkbox-marked' : 'checkbox-blank-outline'} tone="highlight" />
    <Text style={styles.label}>{label}</Text>
  </Touchable>
)

export function EmailField<Values extends FieldValues, Output>(props: FieldProps<Values, Output>) {
  const { t } = useTranslation()
  return (
    <FormText
      label={t('account.email')}
      subject="account"
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  )
}

export function PasswordField<Values extends FieldValues, Output>({
  isNew = false,
  ...props
}: FieldProps<Values, Output> & { isNew?: boolean }) {
  const { t } = useTranslation()
  const [shown, setShown] = useState(false)
  return (
    <View>
      <FormText
        label={t('account.password')}
        hint={isNew ? t('account.passwordHint', { count: LIMITS.passwordMinLength }) : undefined}
        subject="account"
        secureTextEntry={!shown}
        autoComplete={isNew ? 'new-password' : 'current-password'}
        autoCapitalize="none"
        autoCorrect={false}
        {...props}
      />
      <Tick label={t('account.showPassword')} checked={shown} onChange={setShown} />
    </View>
  )
}

const styles = StyleSheet.create({
  tick: { minHeight: TOUCH, flexDirection: 'row', alignItems: 'center', gap: SPACE.s },
  label: { flex: 1 },
})

import { useTranslation } from 'react-i18next'
import { Button } from './button'
import { ErrorLine } from './field'
import { Sheet } from './sheet'
import { Text } from './text'

type ConfirmProps = {
  title: string
  text: string
  action: string
  /** For where "Cancel" would be ambiguous. */
  decline?: string
  danger?: boolean
  busy?: boolean
  error?: string
  forSigningIn?: boolean
  onConfirm(): void
  onClose(): void
}

/** Asks before an action. `Alert.alert` does nothing in a browser and ignores the theme. */
export function Confirm({
  title,
  text,
  action,
  decline,
  danger,
  busy,
  error,
  forSigningIn,
  onConfirm,
  onClose,
}: ConfirmProps) {
  const { t } = useTranslation()
  return (
    <Sheet title={title} forSigningIn={forSigningIn} onClose={onClose}>
      <Text tone="inkSoft">{text}</Text>
      {error ? <ErrorLine text={error} /> : null}
      <Button label={action} look={danger ? 'danger' : 'filled'} busy={busy} onPress={onConfirm} />
      <Button label={decline ?? t('common.cancel')} look="plain" onPress={onClose} />
    </Sheet>
  )
}

// What a member can do about something that should not be there: report it, or block its author.
import type { Target } from '@nearby/domain/contracts/moderation'
import { LIMITS } from '@nearby/domain/limits'
import { REPORT_REASONS } from '@nearby/domain/vocabulary'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { sendReport, setBarred } from '@/data/moderation'
import { useMember } from '@/data/session'
import { Button } from './ui/button'
import { Choices } from './ui/choices'
import { Confirm } from './ui/confirm'
import { ErrorLine } from './ui/field'
import { Row } from './ui/row'
import { Sheet } from './ui/sheet'
import { Text } from './ui/text'
import { TextField } from './ui/text-field'
import { showToast } from './ui/toast'
import { useAction } from './use-action'

type Author = { id: string; name: string }

export function ReportSheet({ target, onClose }: { target: Target; onClose(): void }) {
  const { t } = useTranslation()
  const [reason, setReason] = useState<(typeof REPORT_REASONS)[number] | null>(null)
  const [details, setDetails] = useState('')
  const [unchosen, setUnchosen] = useState(false)
  const report = useAction('moderation', async () => {
    await sendReport(target, [reason, details.trim()].filter(Boolean).join(': '))
    showToast(t('moderation.report.sent'))
    onClose()
  })
  if (!useMember()) return null
  return (
    <Sheet title={t(`moderation.report.${target.targetType}`)} onClose={onClose}>
      <Choices
        label={t('moderation.report.reason')}
        options={REPORT_REASONS.map((value) => ({
          value,
          label: t(`moderation.reasons.${value}`),
        }))}
        chosen={reason}
        error={unchosen && !reason ? t('moderation.report.choose') : undefined}
        onPress={(value) => setReason(value)}
      />
      <TextField
        label={t('moderation.report.details')}
        hint={t('moderation.report.hint')}
        value={details}
        maxLength={LIMITS.reasonLength - `${reason ?? ''}: `.length}
        onChangeText={setDetails}
      />
      {report.failure && <ErrorLine text={report.failure} />}
      <Button
        label={t('moderation.report.send')}
        look="filled"
        busy={report.busy}
        disabled={report.disabled}
        onPress={() => (reason ? report.run() : setUnchosen(true))}
      />
    </Sheet>
  )
}

type BlockProps = { author: Author; onClose(): void; onBlocked?(): void }

export function BlockConfirm({ author, onClose, onBlocked }: BlockProps) {
  const { t } = useTranslation()
  const block = useAction('moderation', async () => {
    await setBarred('block', author.id, true)
    showToast(t('moderation.block.done', { name: author.name }))
    onClose()
    onBlocked?.()
  })
  return (
    <Confirm
      danger
      title={t('moderation.block.named', { name: author.name })}
      text={t('moderation.block.text')}
      action={t('moderation.block.action')}
      busy={block.busy}
      error={block.failure}
      onConfirm={() => block.run()}
      onClose={onClose}
    />
  )
}

type ConcernProps = Omit<BlockProps, 'author'> & {
  target: Target
  text: string
  author: Author | null
}

export function ConcernSheet({ target, text, author, onClose, onBlocked }: ConcernProps) {
  const { t } = useTranslation()
  const [step, setStep] = useState<'report' | 'block'>()
  if (step === 'report') return <ReportSheet target={target} onClose={onClose} />
  if (step && author)
    return <BlockConfirm author={author} onClose={onClose} onBlocked={onBlocked} />
  return (
    <Sheet title={author?.name ?? t('chat.deletedUser')} onClose={onClose}>
      <Text tone="inkSoft" numberOfLines={3}>
        {text}
      </Text>
      <View>
        <Row
          icon="flag-outline"
          title={t('moderation.report.action')}
          onPress={() => setStep('report')}
        />
        {author && (
          <Row
            icon="account-cancel-outline"
            title={t('moderation.block.named', { name: author.name })}
            onPress={() => setStep('block')}
          />
        )}
      </View>
    </Sheet>
  )
}

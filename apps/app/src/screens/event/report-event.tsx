import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ReportSheet } from '@/components/concern-sheet'
import { Button } from '@/components/ui/button'
import { asMember } from '@/data/session'

export function ReportEvent({ id }: { id: string }) {
  const { t } = useTranslation()
  const [reporting, setReporting] = useState(false)
  return (
    <>
      <Button
        look="plain"
        icon="flag-outline"
        label={t('moderation.report.event')}
        onPress={() => asMember(() => setReporting(true))}
      />
      {reporting && (
        <ReportSheet
          target={{ targetType: 'event', targetId: id }}
          onClose={() => setReporting(false)}
        />
      )}
    </>
  )
}

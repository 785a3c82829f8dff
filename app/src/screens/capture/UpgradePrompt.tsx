import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useUpgradeAvailability } from '../../billing/useUpgradeAvailability'
import { Button } from '../../ui/Button'
import { Dialog } from '../../ui/Dialog'

/** Shown when Save reaches the plan's memory limit. The capture is already stored as a draft. */
export function UpgradePrompt({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation()
  const availability = useUpgradeAvailability()
  const message =
    availability === 'phoneApp' ? t('capture.limitMessage') : t(`plan.limitPrompt.${availability}`)
  return (
    <Dialog title={t('capture.limitTitle')} message={message} onClose={onClose}>
      {availability !== 'none' && (
        <Button
          label={t('capture.upgrade')}
          onPress={() => {
            onClose()
            router.replace('/plan')
          }}
        />
      )}
      <Button
        variant="secondary"
        label={t('capture.makeRoom')}
        onPress={() => {
          onClose()
          router.dismissTo('/')
        }}
      />
      <Button variant="outline" label={t('capture.notNow')} onPress={onClose} />
    </Dialog>
  )
}

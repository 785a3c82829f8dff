import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '../../ui/Button'
import { Dialog } from '../../ui/Dialog'

/** Shown when Save reaches the plan's memory limit. The capture is already stored as a draft. */
export function UpgradePrompt({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation()
  return (
    <Dialog title={t('capture.limitTitle')} message={t('capture.limitMessage')} onClose={onClose}>
      <Button
        label={t('capture.upgrade')}
        onPress={() => {
          onClose()
          router.replace('/settings')
        }}
      />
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

import { useNavigation } from 'expo-router'
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ConfirmDialog } from './ConfirmDialog'
import { useBrowserExitGuard } from './useBrowserExitGuard'

/** While `hasChanges` is true, asks before any button, gesture or link closes the screen. */
export function UnsavedChangesGuard({ hasChanges }: { hasChanges: boolean }): ReactElement | null {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null)
  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action))
  useBrowserExitGuard(hasChanges)

  if (!blockedAction) return null
  return (
    <ConfirmDialog
      title={t('memory.discardChangesTitle')}
      message={t('memory.discardChangesMessage')}
      confirmLabel={t('capture.discard')}
      onConfirm={() => {
        setBlockedAction(null)
        navigation.dispatch(blockedAction)
      }}
      onClose={() => setBlockedAction(null)}
    />
  )
}

import { useNavigation } from 'expo-router'
import {
  StackActions,
  usePreventRemove,
  useRoute,
  type NavigationAction,
} from 'expo-router/react-navigation'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ConfirmDialog } from './ConfirmDialog'
import { useBrowserExitGuard } from './useBrowserExitGuard'

/** While `hasChanges` is true, asks before any button, gesture or link closes the screen. */
export function UnsavedChangesGuard({ hasChanges }: { hasChanges: boolean }): ReactElement | null {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const route = useRoute()
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null)
  usePreventRemove(hasChanges, ({ data }) => {
    setBlockedAction(data.action)
    // A link can open another screen on top, and a covered screen cannot show its dialog.
    if (!navigation.isFocused()) navigation.dispatch(StackActions.popTo(route.name, route.params))
  })
  useBrowserExitGuard(hasChanges)

  if (!blockedAction) return null
  return (
    <ConfirmDialog
      title={t('common.discardChangesTitle')}
      message={t('common.discardChangesMessage')}
      confirmLabel={t('common.discard')}
      onConfirm={() => {
        setBlockedAction(null)
        navigation.dispatch(blockedAction)
      }}
      onClose={() => setBlockedAction(null)}
    />
  )
}

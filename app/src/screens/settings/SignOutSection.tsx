import { useMutation } from '@tanstack/react-query'
import LogOut from 'lucide-react-native/icons/log-out'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useClient, useLibrary } from '../../data/contexts'
import { CardSection } from '../../ui/CardSection'
import { ConfirmDialog } from '../../ui/ConfirmDialog'
import { ListRow } from '../../ui/ListRow'

/** Signing out deletes the local data, so it needs a confirmation if any of it is unsynced. */
export function SignOutSection(): ReactElement {
  const { t } = useTranslation()
  const client = useClient()
  const { email, sync } = useLibrary()
  const signOut = useMutation({ mutationFn: () => client.signOut() })
  const unsyncedCheck = useMutation({
    mutationFn: () => sync.countUnsyncedItems(),
    onSuccess(itemCount) {
      if (itemCount === 0) signOut.mutate()
    },
  })
  const unsyncedCount = unsyncedCheck.data ?? 0
  return (
    <>
      <CardSection title={t('settings.account')}>
        <ListRow
          icon={LogOut}
          label={t('settings.signOut')}
          description={email}
          onPress={() => unsyncedCheck.mutate()}
        />
      </CardSection>
      {unsyncedCount > 0 && (
        <ConfirmDialog
          title={t('settings.signOutTitle')}
          message={t('settings.unsyncedWarning', { count: unsyncedCount })}
          confirmLabel={t('settings.signOutAnyway')}
          onConfirm={() => {
            unsyncedCheck.reset()
            signOut.mutate()
          }}
          onClose={unsyncedCheck.reset}
        />
      )}
    </>
  )
}

import type { ImportStatus } from '@memory-companion/domain/import'
import { useMutation } from '@tanstack/react-query'
import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useLibrary } from '../../data/contexts'
import { Button } from '../../ui/Button'
import { ScreenFooter } from '../../ui/ScreenFooter'
import { showToast } from '../../ui/toast'
import { ImportPreview } from './ImportPreview'
import { ImportProgress } from './ImportProgress'
import { ImportReport } from './ImportReport'
import { useImportStatusSetter } from './useCurrentImport'

/** An import whose files are on the server. */
export function ImportStatusView({ status }: { status: ImportStatus }): ReactElement {
  const { t } = useTranslation()
  const { imports } = useLibrary()
  const setStatus = useImportStatusSetter()
  const start = useMutation({
    mutationFn: () => imports.startImport(status.id),
    onSuccess: setStatus,
  })
  const discard = useMutation({
    async mutationFn({ onDiscarded }: { onDiscarded?: () => void }) {
      await imports.discardImport(status.id)
      onDiscarded?.()
      await setStatus(null)
    },
  })

  switch (status.state) {
    case 'uploading':
    case 'scanning':
      return (
        <ImportProgress title={t('import.scanning')} message={t('import.nothingSavedYet')}>
          <Button variant="outline" label={t('common.cancel')} onPress={() => discard.mutate({})} />
        </ImportProgress>
      )
    case 'ready':
      return (
        <ImportPreview
          status={status}
          isStarting={start.isPending}
          onStart={() => start.mutate()}
          onDiscard={() => discard.mutate({})}
        />
      )
    case 'importing':
      return (
        <ImportProgress
          title={t('import.importing')}
          message={t('import.continuesOnServer')}
          fraction={status.processedItemCount / Math.max(1, status.itemCount)}
        >
          <Button
            variant="outline"
            label={t('import.stop')}
            onPress={() => discard.mutate({ onDiscarded: () => showToast(t('import.stopped')) })}
          />
        </ImportProgress>
      )
    case 'done':
    case 'failed':
      return (
        <>
          <ImportReport status={status} />
          <ScreenFooter>
            {status.state === 'done' && (
              <Button
                label={t('import.showMemories')}
                onPress={() => discard.mutate({ onDiscarded: () => router.dismissTo('/') })}
              />
            )}
            <Button
              variant="outline"
              label={t('import.chooseOtherFiles')}
              onPress={() => discard.mutate({})}
            />
          </ScreenFooter>
        </>
      )
  }
}

import { useMutation } from '@tanstack/react-query'
import { useEffect, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useLibrary } from '../../data/contexts'
import { saveExport } from '../../device/saveExport'
import { showToast } from '../../ui/toast'

interface ExportControls {
  isExporting: boolean
  downloadedByteCount: number
  startExport: () => void
  cancelExport: () => void
}

/** Exports the account's data. Unmounting the calling component cancels the export. */
export function useExport(): ExportControls {
  const { t } = useTranslation()
  const { account } = useLibrary()
  const controllerRef = useRef<AbortController>(null)
  const [downloadedByteCount, setDownloadedByteCount] = useState(0)

  const exportMutation = useMutation({
    async mutationFn(signal: AbortSignal) {
      try {
        const { omittedItemCount, ...link } = await account.prepareExport()
        if (signal.aborted) return
        await saveExport(link, { signal, onProgress: setDownloadedByteCount })
        if (omittedItemCount > 0) showToast(t('export.omittedItems', { count: omittedItemCount }))
      } catch (error) {
        if (!signal.aborted) throw error
      }
    },
  })

  useEffect(() => () => controllerRef.current?.abort(), [])

  return {
    isExporting: exportMutation.isPending,
    downloadedByteCount,
    startExport() {
      controllerRef.current = new AbortController()
      setDownloadedByteCount(0)
      exportMutation.mutate(controllerRef.current.signal)
    },
    cancelExport() {
      controllerRef.current?.abort()
      exportMutation.reset()
    },
  }
}

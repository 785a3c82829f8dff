import { AppError } from '@memory-companion/domain/appError'
import { exceedsUploadLimits, IMPORT_LIMITS } from '@memory-companion/domain/import'
import { useMutation } from '@tanstack/react-query'
import { useEffect, useRef, useState } from 'react'
import { useLibrary } from '../../data/contexts'
import { useAccount } from '../../data/libraryQueries'
import { deleteTemporaryFile } from '../../device/deleteTemporaryFile'
import { pickDocuments, type PickedDocument } from '../../device/pickDocuments'
import { useImportStatusSetter } from './useCurrentImport'

interface ImportUpload {
  /** From 0 to 1, or null unless files are being sent. */
  progress: number | null
  /** Also true while the picker is open, or is copying the files. */
  isPending: boolean
  error: Error | null
  maxUploadBytes: number
  /** Opens the file picker unless `droppedDocuments` is given. */
  startUpload: (droppedDocuments?: PickedDocument[]) => void
  cancelUpload: () => void
}

interface UploadRequest {
  signal: AbortSignal
  droppedDocuments?: PickedDocument[]
}

/** Unmounting the calling component cancels the upload. */
export function useImportUpload(): ImportUpload {
  const { imports } = useLibrary()
  const plan = useAccount().data?.plan ?? 'free'
  const setStatus = useImportStatusSetter()
  const controllerRef = useRef<AbortController>(null)
  const [progress, setProgress] = useState<number | null>(null)

  async function uploadDocuments(documents: PickedDocument[], signal: AbortSignal): Promise<void> {
    if (exceedsUploadLimits(documents, plan)) throw new AppError('payload_too_large')
    setProgress(0)
    await setStatus(await imports.createImport(documents, { signal, onProgress: setProgress }))
  }

  const upload = useMutation({
    meta: { showsErrorInline: true },
    async mutationFn({ signal, droppedDocuments }: UploadRequest) {
      const documents = droppedDocuments ?? (await pickDocuments())
      try {
        if (documents.length > 0) await uploadDocuments(documents, signal)
      } catch (error) {
        if (!signal.aborted) throw error
      } finally {
        for (const { uri } of documents) await deleteTemporaryFile(uri)
      }
    },
  })

  useEffect(() => () => controllerRef.current?.abort(), [])

  return {
    progress: upload.isPending ? progress : null,
    isPending: upload.isPending,
    error: upload.error,
    maxUploadBytes: IMPORT_LIMITS.uploadBytes[plan],
    startUpload(droppedDocuments) {
      controllerRef.current = new AbortController()
      setProgress(null)
      upload.mutate({ signal: controllerRef.current.signal, droppedDocuments })
    },
    cancelUpload() {
      controllerRef.current?.abort()
      upload.reset()
    },
  }
}

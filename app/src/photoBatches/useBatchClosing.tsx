import type { PhotoBatch } from '@memory-companion/client/photoBatches/photoBatch'
import { useMutation } from '@tanstack/react-query'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useLibrary } from '../data/contexts'
import { Button } from '../ui/Button'
import { Dialog } from '../ui/Dialog'

interface BatchClosing {
  /** Closes a finished batch at once, and asks first if any photo is unsaved. */
  requestClose: () => void
  dialog: ReactElement | null
}

export function useBatchClosing(batch: PhotoBatch): BatchClosing {
  const { t } = useTranslation()
  const { photoBatches } = useLibrary()
  const [isConfirming, setIsConfirming] = useState(false)
  const closing = useMutation({ mutationFn: () => photoBatches.closeBatch(batch.id) })
  const isFinished = batch.status === 'finished'
  const action = batch.status === 'draft' ? 'discard' : 'stop'

  function closeBatch(): void {
    setIsConfirming(false)
    closing.mutate()
  }

  return {
    requestClose: isFinished ? closeBatch : () => setIsConfirming(true),
    dialog:
      isConfirming && !isFinished ? (
        <Dialog
          title={t(`photoBatch.${action}.title`)}
          message={t(`photoBatch.${action}.message`)}
          onClose={() => setIsConfirming(false)}
        >
          <Button variant="danger" label={t(`photoBatch.${action}.label`)} onPress={closeBatch} />
          <Button
            variant="outline"
            label={t('common.back')}
            onPress={() => setIsConfirming(false)}
          />
        </Dialog>
      ) : null,
  }
}

import { useIsFocused } from 'expo-router'
import { useEffect, useEffectEvent } from 'react'
import { isModalOpen } from '../ui/documentState'
import { createSourcePhoto, isTextPasteIntoField, readDataTransfer } from './readDataTransfer'
import type { PhotoTransferOptions } from './usePhotoTransfer'

/** Gives the focused screen a single pasted or dropped photo, which then starts no new draft. */
export function usePhotoTransfer({ isEnabled, onPhoto }: PhotoTransferOptions): void {
  const isFocused = useIsFocused()
  const emitPhoto = useEffectEvent(onPhoto)

  useEffect(() => {
    if (!isEnabled || !isFocused) return

    function receiveTransfer(event: Event, transfer: DataTransfer | null): void {
      if (transfer?.files.length !== 1 || isModalOpen()) return
      const [photoFile] = readDataTransfer(transfer).photoFiles
      if (!photoFile) return
      event.preventDefault()
      emitPhoto(createSourcePhoto(photoFile))
    }

    function handlePaste(event: ClipboardEvent): void {
      if (!isTextPasteIntoField(event)) receiveTransfer(event, event.clipboardData)
    }

    function handleDrop(event: DragEvent): void {
      receiveTransfer(event, event.dataTransfer)
    }

    // An event reaches `document` before `window`, where `usePasteAndDrop` listens.
    document.addEventListener('paste', handlePaste)
    document.addEventListener('drop', handleDrop)
    return () => {
      document.removeEventListener('paste', handlePaste)
      document.removeEventListener('drop', handleDrop)
    }
  }, [isEnabled, isFocused])
}

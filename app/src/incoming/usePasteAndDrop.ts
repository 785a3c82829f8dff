import { useEffect, useEffectEvent, useState } from 'react'
import { isFormField, isModalOpen } from '../ui/documentState'
import { isTextPasteIntoField, readDataTransfer, type TransferredContent } from './readDataTransfer'

type DragType = 'files' | 'text'

/** Receives what the user pastes or drops anywhere in the browser window. */
export function usePasteAndDrop(onContent: (content: TransferredContent) => void): {
  /** Null unless an acceptable drag is over the window. */
  dragType: DragType | null
} {
  const [dragType, setDragType] = useState<DragType | null>(null)
  const emitContent = useEffectEvent(onContent)

  useEffect(() => {
    let isInternalDrag = false

    function canAcceptDrag({ target, dataTransfer }: DragEvent): boolean {
      if (!dataTransfer || isInternalDrag || isModalOpen()) return false
      const { types } = dataTransfer
      return types.includes('Files') || (types.includes('text/plain') && !isFormField(target))
    }

    function receiveTransfer(event: Event, transfer: DataTransfer | null): void {
      // `usePhotoTransfer` prevents the default of an event that the focused screen has handled.
      if (!transfer || event.defaultPrevented) return
      event.preventDefault()
      emitContent(readDataTransfer(transfer))
    }

    function handlePaste(event: ClipboardEvent): void {
      if (isModalOpen() || isTextPasteIntoField(event)) return
      receiveTransfer(event, event.clipboardData)
    }

    function handleDragOver(event: DragEvent): void {
      const canAccept = canAcceptDrag(event)
      const type = hasFiles(event) ? 'files' : 'text'
      setDragType(canAccept ? type : null)
      if (canAccept || hasFiles(event)) event.preventDefault()
    }

    function handleDragLeave({ relatedTarget }: DragEvent): void {
      if (relatedTarget === null) setDragType(null)
    }

    function handleDrop(event: DragEvent): void {
      setDragType(null)
      if (canAcceptDrag(event)) receiveTransfer(event, event.dataTransfer)
      // By default the browser navigates to a dropped file.
      if (hasFiles(event)) event.preventDefault()
    }

    const controller = new AbortController()
    const options = { signal: controller.signal }
    window.addEventListener('paste', handlePaste, options)
    window.addEventListener(
      'dragstart',
      (event) => (isInternalDrag = !event.defaultPrevented),
      options,
    )
    window.addEventListener('dragend', () => (isInternalDrag = false), options)
    window.addEventListener('dragover', handleDragOver, options)
    window.addEventListener('dragleave', handleDragLeave, options)
    window.addEventListener('drop', handleDrop, options)
    return () => controller.abort()
  }, [])

  return { dragType }
}

function hasFiles({ dataTransfer }: DragEvent): boolean {
  return Boolean(dataTransfer?.types.includes('Files'))
}

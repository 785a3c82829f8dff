import { useIsFocused } from 'expo-router'
import { useEffect, useEffectEvent } from 'react'
import { createPickedDocument, type PickedDocument } from '../device/pickDocuments'
import { isModalOpen } from '../ui/documentState'

/** Gives the focused screen the dropped files, which then start no capture. */
export function useDocumentDrop(onDrop: (documents: PickedDocument[]) => void): void {
  const isFocused = useIsFocused()
  const emitDocuments = useEffectEvent(onDrop)

  useEffect(() => {
    if (!isFocused) return

    function handleDrop(event: DragEvent): void {
      const files = Array.from(event.dataTransfer?.files ?? [])
      if (files.length === 0 || isModalOpen()) return
      event.preventDefault()
      emitDocuments(files.map(createDroppedDocument))
    }

    // An event reaches `document` before `window`, where `usePasteAndDrop` listens.
    document.addEventListener('drop', handleDrop)
    return () => document.removeEventListener('drop', handleDrop)
  }, [isFocused])
}

function createDroppedDocument(file: File): PickedDocument {
  const { name, lastModified } = file
  return createPickedDocument({ file, name, lastModified, uri: URL.createObjectURL(file) })
}

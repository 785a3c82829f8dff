import type { PickedDocument } from '../device/pickDocuments'

/** A phone has only the file picker. */
export function useDocumentDrop(_onDrop: (documents: PickedDocument[]) => void): void {}

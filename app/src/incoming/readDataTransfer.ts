import type { SourcePhoto } from '@memory-companion/client/photoBatches/photoBatch'
import { isFormField } from '../ui/documentState'

/** A longer text belongs in Import, which splits it. */
const MAX_TEXT_FILE_BYTES = 16_000

// Some desktops give these files no MIME type.
const PHOTO_NAME_PATTERN = /\.hei[cf]$/i
const TEXT_NAME_PATTERN = /\.(txt|md|markdown)$/i

export interface TransferredContent {
  text: string
  photoFiles: File[]
  textFiles: File[]
  hasUnsupportedFiles: boolean
}

/** Call it during the paste or drop event: the browser empties `transfer` afterwards. */
export function readDataTransfer(transfer: DataTransfer): TransferredContent {
  const files = Array.from(transfer.files)
  return {
    text: transfer.getData('text/plain'),
    photoFiles: files.filter(isPhotoFile),
    textFiles: files.filter(isShortTextFile),
    hasUnsupportedFiles: files.some((file) => !isPhotoFile(file) && !isShortTextFile(file)),
  }
}

/** Whether the browser inserts the text itself. Office apps copy an image along with the text. */
export function isTextPasteIntoField({ target, clipboardData }: ClipboardEvent): boolean {
  return isFormField(target) && Boolean(clipboardData?.types.includes('text/plain'))
}

export function createSourcePhoto(file: File): SourcePhoto {
  return { uri: URL.createObjectURL(file), name: file.name }
}

function isPhotoFile({ type, name }: File): boolean {
  return type.startsWith('image/') || PHOTO_NAME_PATTERN.test(name)
}

function isShortTextFile({ name, size }: File): boolean {
  return TEXT_NAME_PATTERN.test(name) && size <= MAX_TEXT_FILE_BYTES
}

import { createHash } from 'node:crypto'
import path from 'node:path/posix'
import { IMPORT_LIMITS } from '@memory-companion/domain/import'
import type { Reminder } from '@memory-companion/domain/reminder'
import { createSkippedItem, type Picture, type SkippedItem } from '../importItem'
import { getPathKey } from '../sources/fileIndex'
import { readBytes, type SourceFile } from '../sources/sourceFile'

const PICTURE_EXTENSION_PATTERN = /\.(jpe?g|png|gif|webp)$/i

/** `identity` distinguishes a picture from the others that the same note could have. */
export type Attachment = (Picture & { type: 'picture'; identity: string }) | SkippedItem

export type NoteReminder = Pick<Reminder, 'title' | 'kind' | 'done' | 'doneAt'> & { dueAt: string }

/** A note of another app, before the limits of a memory are applied. */
export interface Note {
  /** Identifies the note in the report. */
  name: string
  /** Distinguishes notes with the same text. It is independent of how the file was saved. */
  identity: string
  title: string
  body: string
  /** The subject of a note without a title, such as its file name. */
  label?: string
  /** Properties that a memory has no field for, such as a source URL. */
  remarks: string[]
  createdAt: string | undefined
  updatedAt: string | undefined
  tags: string[]
  /** The pictures, and the parts of the note that cannot be imported. */
  attachments: Attachment[]
  placeName?: string
  position?: { lat: number; lng: number }
  reminders?: NoteReminder[]
}

export interface DateContext {
  timeZone: string
  now: string
}

/** Finds the file that `reference`, a path relative to the note, names. */
export type FileResolver = (reference: string) => SourceFile | undefined

export function formatChecklistItem(text: string, isDone: boolean): string {
  return `[${isDone ? 'x' : ' '}] ${text}`
}

export function resolveAttachment(
  noteName: string,
  reference: string,
  resolveFile: FileResolver,
): Attachment {
  const fileName = path.basename(reference)
  const name = `${fileName} (${noteName})`
  const file = resolveFile(reference)
  if (!PICTURE_EXTENSION_PATTERN.test(fileName))
    return createSkippedItem(name, 'unsupported_attachment')
  if (!file) return createSkippedItem(name, 'missing_picture')
  if (file.size > IMPORT_LIMITS.pictureBytes) return createSkippedItem(name, 'too_large')
  return {
    type: 'picture',
    name,
    identity: `${getPathKey(fileName)}:${file.size}`,
    readBytes: () => readBytes(file, IMPORT_LIMITS.pictureBytes),
  }
}

export function decodeBase64Picture(name: string, base64: string): Attachment {
  const bytes = Buffer.from(base64, 'base64')
  if (bytes.length > IMPORT_LIMITS.pictureBytes) return createSkippedItem(name, 'too_large')
  if (bytes.length === 0) return createSkippedItem(name, 'missing_picture')
  const identity = createHash('sha256').update(bytes).digest('hex')
  return { type: 'picture', name, identity, readBytes: () => Promise.resolve(bytes) }
}

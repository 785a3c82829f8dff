import { z } from 'zod'
import { SkipError } from '../importErrors'
import { formatChecklistItem, resolveAttachment, type FileResolver, type Note } from './note'
import { formatTimestamp } from './parseDate'

const keepNoteSchema = z.object({
  title: z.string().default(''),
  textContent: z.string().default(''),
  listContent: z
    .array(z.object({ text: z.string().default(''), isChecked: z.boolean().default(false) }))
    .default([]),
  labels: z.array(z.object({ name: z.string() })).default([]),
  attachments: z.array(z.object({ filePath: z.string() })).default([]),
  annotations: z.array(z.object({ url: z.string().default('') })).default([]),
  isTrashed: z.boolean().default(false),
  createdTimestampUsec: z.coerce.number().default(0),
  userEditedTimestampUsec: z.coerce.number().default(0),
})

const DISTINCTIVE_KEYS = [
  'userEditedTimestampUsec',
  'createdTimestampUsec',
  'textContent',
  'listContent',
]

export function isKeepNote(json: unknown): boolean {
  return typeof json === 'object' && json !== null && DISTINCTIVE_KEYS.some((key) => key in json)
}

/** Parses one JSON file of Google Takeout. */
export function parseKeepNote(fileName: string, json: unknown, resolveFile: FileResolver): Note {
  const source = keepNoteSchema.parse(json)
  if (source.isTrashed) throw new SkipError('trashed')
  const checklist = source.listContent
    .filter(({ text }) => text.trim())
    .map(({ text, isChecked }) => formatChecklistItem(text, isChecked))
  return {
    name: fileName,
    identity: `keep:${source.createdTimestampUsec || source.userEditedTimestampUsec}`,
    title: source.title,
    body: [source.textContent, ...checklist].join('\n'),
    remarks: source.annotations.map(({ url }) => url),
    createdAt: parseMicroseconds(source.createdTimestampUsec),
    updatedAt: parseMicroseconds(source.userEditedTimestampUsec),
    tags: source.labels.map(({ name }) => name),
    attachments: source.attachments.map(({ filePath }) =>
      resolveAttachment(fileName, filePath, resolveFile),
    ),
  }
}

/** Takeout writes 0 for an unknown time. */
function parseMicroseconds(microseconds: number): string | undefined {
  return microseconds === 0 ? undefined : formatTimestamp(microseconds / 1000)
}

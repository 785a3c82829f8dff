import { createMemory } from '@memory-companion/domain/createMemory'
import { removeUnstorableCharacters } from '@memory-companion/domain/fieldSchemas'
import { MAX_LENGTH, MAX_TAG_COUNT } from '@memory-companion/domain/limits'
import { createReminder } from '@memory-companion/domain/reminderLifecycle'
import { tagSchema } from '@memory-companion/domain/tags'
import { v5 as createNameBasedUuid } from 'uuid'
import { createSkippedItem, type ImportItem, type MemoryItem } from '../importItem'
import { truncateName } from '../truncateName'
import type { DateContext, Note } from './note'
import { splitText } from './splitText'

/** A change to this value, or to what an id is derived from, duplicates notes at the next import. */
const NOTE_ID_NAMESPACE = '5d0f7c1e-8a43-4b6f-9c27-e1b3a6d49f58'

/** Yields the memories and reminders of `note`. Their ids are derived from its content. */
export function* convertNote(note: Note, { now, timeZone }: DateContext): Generator<ImportItem> {
  const skippedItems = note.attachments.filter((attachment) => attachment.type === 'skipped')
  yield* skippedItems

  const memoryItems = buildMemoryItems(note, now)
  const firstMemory = memoryItems[0]?.record
  if (!firstMemory) {
    if (skippedItems.length === 0) yield createSkippedItem(note.name, 'empty')
    return
  }
  yield* memoryItems

  const { id: memoryId, createdAt } = firstMemory
  for (const [index, { title, kind, dueAt, done, doneAt }] of (note.reminders ?? []).entries()) {
    const id = createNameBasedUuid(`reminder:${index}`, memoryId)
    const reminder = createReminder({
      id,
      memoryId,
      createdAt,
      kind,
      timeZone,
      title: truncateName(title),
    })
    yield { type: 'reminder', record: { ...reminder, dueAt, firstDueAt: dueAt, done, doneAt } }
  }
}

export function normalizeText(text: string): string {
  const lines = removeUnstorableCharacters(text)
    .normalize('NFC')
    .trim()
    .split(/\r\n?|\n/)
  return lines.map((line) => line.trimEnd()).join('\n')
}

/** A memory has one photo and a limited text, so the n-th memory gets the n-th of each. */
function buildMemoryItems(note: Note, now: string): MemoryItem[] {
  const { text, title, fields } = buildContent(note)
  const textParts = splitText(text, MAX_LENGTH.text)
  const pictures = note.attachments.filter((attachment) => attachment.type === 'picture')
  const partCount = Math.max(textParts.length, pictures.length)
  const noteId = deriveNoteId([note.identity, text, fields.note])
  const createdAtMs = Date.parse(note.createdAt ?? note.updatedAt ?? now)

  return Array.from({ length: partCount }, (_, index) => {
    const picture = pictures[index]
    const partSuffix = partCount > 1 ? ` (${index + 1}/${partCount})` : ''
    const subject = note.label ?? (partCount > 1 ? title : '')
    // Lists are sorted newest first, so a millisecond between the parts keeps them in order.
    const createdAt = new Date(createdAtMs + partCount - 1 - index).toISOString()
    const updatedAt = note.updatedAt && note.updatedAt > createdAt ? note.updatedAt : createdAt
    const memory = createMemory({
      ...fields,
      ...note.position,
      id: createNameBasedUuid(JSON.stringify([index, picture?.identity]), noteId),
      createdAt,
      text: textParts[index],
      detail: `${truncateName(subject)}${partSuffix}`.trim(),
      hasPhoto: picture !== undefined,
    })
    const name = `${truncateName(note.name)}${partSuffix}`
    return { type: 'memory', name, record: { ...memory, updatedAt }, picture }
  })
}

/** Ignores differences in whitespace, which an editor can change when it saves a file. */
function deriveNoteId(texts: string[]): string {
  const name = JSON.stringify(texts.map((text) => text.replace(/\s+/g, ' ')))
  return createNameBasedUuid(name, NOTE_ID_NAMESPACE)
}

interface NoteContent {
  title: string
  /** Has no length limit. */
  text: string
  fields: { tags: string[]; placeName: string; note: string }
}

/** A value that exceeds the limit of its field moves to `note`, and from there to `text`. */
function buildContent(note: Note): NoteContent {
  const title = normalizeText(note.title)
  const { tags, excessTags } = partitionTags(note.tags)
  const placeName = normalizeText(note.placeName ?? '')
  const isPlaceTooLong = placeName.length > MAX_LENGTH.placeName
  const remarks = joinLines([
    ...note.remarks,
    excessTags.join(' '),
    isPlaceTooLong ? placeName : '',
  ])
  const text = joinLines([title, note.body])
  const areRemarksInText = remarks.length > MAX_LENGTH.note || text === ''
  return {
    title,
    text: areRemarksInText ? joinLines([text, remarks]) : text,
    fields: {
      tags,
      placeName: isPlaceTooLong ? '' : placeName,
      note: areRemarksInText ? '' : remarks,
    },
  }
}

function partitionTags(sourceTags: string[]): { tags: string[]; excessTags: string[] } {
  const tags = new Set<string>()
  const excessTags: string[] = []
  for (const sourceTag of sourceTags.map(normalizeText).filter(Boolean)) {
    const { data: tag } = tagSchema.safeParse(sourceTag)
    if (tag && (tags.has(tag) || tags.size < MAX_TAG_COUNT)) tags.add(tag)
    else excessTags.push(`#${sourceTag}`)
  }
  return { tags: [...tags], excessTags }
}

function joinLines(texts: string[]): string {
  return texts.map(normalizeText).filter(Boolean).join('\n')
}

import { IMPORT_LIMITS } from '@memory-companion/domain/import'
import { SkipError } from '../importErrors'
import { createSkippedItem } from '../importItem'
import { truncateName } from '../truncateName'
import { convertEnml } from './convertEnml'
import {
  decodeBase64Picture,
  formatChecklistItem,
  type Attachment,
  type Note,
  type NoteReminder,
} from './note'
import { parseDate } from './parseDate'
import type { XmlElement } from './readEnexElements'

const PICTURE_TYPE_PATTERN = /^image\/(p?jpe?g|png|gif|webp)$/i

export function getEnexNoteName(element: XmlElement, fileName: string): string {
  return truncateName(getText(element, 'title')) || fileName
}

/** Parses a `<note>` element of an Evernote export. */
export function parseEnexNote(element: XmlElement, name: string): Note {
  const content = getText(element, 'content')
  if (
    content.length > IMPORT_LIMITS.noteBytes ||
    element.children.some((child) => child.isTooLarge)
  ) {
    throw new SkipError('too_large')
  }
  const [attributes] = listChildren(element, 'note-attributes')
  const tasks = listChildren(element, 'task')
  const checklist = tasks.map((task) =>
    formatChecklistItem(getText(task, 'title'), isTaskDone(task)),
  )
  const createdText = getText(element, 'created')
  const createdAt = getDate(element, 'created')

  const attachments = listChildren(element, 'resource').map((resource) =>
    parseResource(resource, name),
  )
  if (content.includes('<en-crypt')) attachments.push(createSkippedItem(name, 'encrypted'))
  // A resource is embedded with <en-media>. An <img> refers to a URL, which is never fetched.
  if (content.includes('<img')) attachments.push(createSkippedItem(name, 'missing_picture'))
  if (createdText && !createdAt) {
    attachments.push(createSkippedItem(`${createdText} (${name})`, 'invalid_date'))
  }

  return {
    name,
    identity: `enex:${createdAt ?? createdText}`,
    title: getText(element, 'title'),
    body: [
      convertEnml(content)
        .replace(/\n{3,}/g, '\n\n')
        .trim(),
      ...checklist,
    ].join('\n'),
    remarks: [getText(attributes, 'source-url')],
    createdAt,
    updatedAt: getDate(element, 'updated'),
    tags: listChildren(element, 'tag').map(({ text }) => text),
    attachments,
    placeName: getText(attributes, 'place-name'),
    position: parsePosition(attributes),
    reminders: [
      ...parseNoteReminder(attributes, name),
      ...tasks.flatMap((task) => parseTaskReminder(task, name)),
    ],
  }
}

function parseResource(resource: XmlElement, noteName: string): Attachment {
  const [attributes] = listChildren(resource, 'resource-attributes')
  const [data] = listChildren(resource, 'data')
  const mediaType = getText(resource, 'mime')
  const name = `${getText(attributes, 'file-name') || mediaType} (${noteName})`
  if (!PICTURE_TYPE_PATTERN.test(mediaType))
    return createSkippedItem(name, 'unsupported_attachment')

  if (data?.isTooLarge) return createSkippedItem(name, 'too_large')
  return decodeBase64Picture(name, data?.text ?? '')
}

function parsePosition(attributes: XmlElement | undefined): Note['position'] {
  const lat = Number(getText(attributes, 'latitude') || NaN)
  const lng = Number(getText(attributes, 'longitude') || NaN)
  const isValid = Math.abs(lat) <= 90 && Math.abs(lng) <= 180 && (lat !== 0 || lng !== 0)
  return isValid ? { lat, lng } : undefined
}

function parseNoteReminder(attributes: XmlElement | undefined, title: string): NoteReminder[] {
  const dueAt = getDate(attributes, 'reminder-time')
  const doneAt = getDate(attributes, 'reminder-done-time') ?? null
  return dueAt ? [{ title, kind: 'reminder', dueAt, done: doneAt !== null, doneAt }] : []
}

/** A task without a date is only a line of the checklist. */
function parseTaskReminder(task: XmlElement, noteName: string): NoteReminder[] {
  const [reminder] = listChildren(task, 'reminder')
  const dueAt = getDate(task, 'dueDate') ?? getDate(reminder, 'reminderDate')
  if (!dueAt) return []
  const done = isTaskDone(task)
  const doneAt = done ? (getDate(task, 'statusUpdated') ?? dueAt) : null
  return [{ title: getText(task, 'title') || noteName, kind: 'task', dueAt, done, doneAt }]
}

function isTaskDone(task: XmlElement): boolean {
  return getText(task, 'taskStatus') === 'completed'
}

function listChildren(parent: XmlElement, name: string): XmlElement[] {
  return parent.children.filter((child) => child.name === name)
}

function getText(parent: XmlElement | undefined, name: string): string {
  return parent?.children.find((child) => child.name === name)?.text.trim() ?? ''
}

function getDate(parent: XmlElement | undefined, name: string): string | undefined {
  return parseDate(getText(parent, name), 'UTC')
}

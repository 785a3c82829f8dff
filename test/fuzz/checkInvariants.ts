import assert from 'node:assert/strict'
import type { PullResponse } from '@memory-companion/domain/sync'
import { pullChanges } from '@memory-companion/server/sync/pullChanges'
import { incrementCounter } from './counters'
import type { FuzzDevice } from './device/createFuzzDevice'
import { isRejectedEdit, type ExpectedCapture } from './expectations'
import { identifyNumberedPhoto } from './numberedPhotos'
import type { History } from './steps/stepContext'

interface CaptureCopy {
  type: 'memory' | 'draft' | 'batchPhoto'
  text?: string | null
  notes: (string | null | undefined)[]
  photo?: Uint8Array
}

/** Expects that every device has synced until nothing changes. */
export async function checkInvariants(history: History) {
  const { server, devices, expected, counters } = history
  const user = await server.findUser()
  const serverRows = await pullChanges(server.services, user!.id, null)

  const copies = listMemoryCopies(serverRows, server.mediaFiles)
  for (const device of devices) copies.push(...(await listDeviceCopies(device)))
  for (const copy of copies) expected.getCapture(copy)
  for (const text of expected.captures.keys()) {
    const matches = copies.filter((copy) => copy.text === text)
    await checkCapture(history, text, matches)
    incrementCounter(counters, `capture ended as ${matches[0]?.type ?? 'deleted'}`)
  }
  checkCollectionsAndReminders(history, serverRows)
  for (const device of devices) await checkConvergence(device, serverRows)
}

async function checkCapture(history: History, text: string, copies: CaptureCopy[]) {
  const capture = history.expected.getCapture({ text })
  const { deletionEvents, notes, photoUri } = capture
  const [copy] = copies
  assert(copies.length <= 1, `${text} is duplicated: ${copies.map(({ type }) => type).join()}`)
  assert(copy || deletionEvents.length > 0, `${text} is lost`)
  if (!copy) return

  assert(!isDeletionFinal(capture), `${text} was deleted, and came back as a ${copy.type}`)
  // A restored server can purge a memory, on its devices too, before it learns of the undeletion.
  const canBePurged = history.hasRestored && deletionEvents.length > 0
  if (photoUri && !canBePurged) {
    assert.equal(await identifyNumberedPhoto(copy.photo), photoUri, `The photo of ${text} is lost`)
  }
  if (deletionEvents.length > 0) return
  for (const note of notes) assert(copy.notes.includes(note), `Note ${note} of ${text} is lost`)
}

/** If one device deletes and another restores, the order of arrival decides. */
function isDeletionFinal({ deletionEvents }: ExpectedCapture) {
  const lastEvent = deletionEvents.at(-1)
  if (lastEvent?.type !== 'delete') return false
  return deletionEvents.every(
    ({ type, deviceIndex }) => type === 'delete' || deviceIndex === lastEvent.deviceIndex,
  )
}

function checkCollectionsAndReminders({ expected }: History, serverRows: PullResponse) {
  const rows = [...serverRows.collections, ...serverRows.reminders]
  for (const [id, text] of expected.createdRows) {
    const exists = rows.some((row) => row.id === id && !row.deletedAt)
    const wasCaptureDeleted = text && expected.getCapture({ text }).deletionEvents.length > 0
    if (expected.deletedRowIds.has(id)) assert(!exists, `Row ${id} was deleted, and came back`)
    else assert(exists || wasCaptureDeleted, `Row ${id} is lost`)
  }
}

async function checkConvergence(device: FuzzDevice, serverRows: PullResponse) {
  const library = await device.openLibrary()
  const { memories, collections, reminders, account } = serverRows
  const deletedIds = memories.filter(({ deletedAt }) => deletedAt).map(({ id }) => id)
  const collectionSummaries = await library.collections.listCollections()
  const questions = await library.ask.listQuestions()
  const batches = await library.photoBatches.listBatches()
  const drafts = await library.drafts.listDrafts()

  assert.deepEqual(
    {
      memories: indexById(await library.memories.listMemories()),
      deletedMemories: indexById(await library.memories.listDeletedMemories()),
      collections: indexById(
        collectionSummaries.map(({ memoryCount, coverMemoryId, ...row }) => row),
      ),
      reminders: indexById(await library.reminders.listReminders()),
      reportReasons: serverRows.questions.map(({ id }) => indexById(questions)[id]?.reportReason),
      account: await library.account.getAccount(),
      unsyncedCount: await library.sync.countUnsyncedItems(),
    },
    {
      memories: indexById(memories.filter((row) => !row.deletedAt)),
      deletedMemories: indexById(memories.filter((row) => row.deletedAt && !row.isPurged)),
      collections: indexById(collections.filter((row) => !row.deletedAt)),
      reminders: indexById(
        reminders.filter((row) => !row.deletedAt && !deletedIds.includes(row.memoryId ?? '')),
      ),
      reportReasons: serverRows.questions.map(({ reportReason }) => reportReason),
      account,
      unsyncedCount: drafts.length + batches.filter(({ status }) => status !== 'finished').length,
    },
  )
}

function listMemoryCopies(
  { memories }: PullResponse,
  mediaFiles: Map<string, Uint8Array>,
): CaptureCopy[] {
  return memories
    .filter(({ deletedAt }) => !deletedAt)
    .map(({ text, note, conflicts, photoKey }) => ({
      type: 'memory',
      text,
      notes: [note, ...conflicts.map(({ value }) => value)],
      photo: mediaFiles.get(photoKey ?? ''),
    }))
}

async function listDeviceCopies(device: FuzzDevice) {
  const { drafts, photos, photoBatches } = await device.openLibrary()
  const copies: CaptureCopy[] = []
  for (const draft of await drafts.listDrafts()) {
    if (isRejectedEdit(draft)) continue
    const photo = device.files.get((await photos.getPhotoUri(draft.id, 'full')) ?? '')
    copies.push({ type: 'draft', text: draft.text, notes: [draft.note], photo })
  }
  for (const { id, fields } of await photoBatches.listBatches()) {
    for (const path of await photoBatches.listPreviewUris(id, 1)) {
      copies.push({
        type: 'batchPhoto',
        text: fields.text,
        notes: [],
        photo: device.files.get(path),
      })
    }
  }
  return copies
}

function indexById<Row extends { id: string }>(rows: Row[]) {
  return Object.fromEntries(rows.map((row) => [row.id, row]))
}

import { randomUUID } from 'node:crypto'
import type { ApiSession } from '../api/apiSession'
import { renderSamplePicture } from './renderSamplePicture'
import { SAMPLE_COLLECTION_NAMES, SAMPLE_MEMORIES } from './sampleMemories'

const DAY_MS = 86_400_000

interface SampleLoadResult {
  addedCount: number
  isLimitReached: boolean
}

/** Saves the samples that the account lacks, with the same API calls that a device makes. */
export async function loadSampleLibrary(api: ApiSession, now: Date): Promise<SampleLoadResult> {
  const collectionIds = await createMissingCollections(api, now)
  const result = await createMissingMemories(api, now, collectionIds)
  await uploadMissingPictures(api)
  return result
}

/** Returns the ids of the account's collections by name. */
async function createMissingCollections(api: ApiSession, now: Date): Promise<Map<string, string>> {
  const { collections } = await api.pullAll()
  const collectionIds = new Map(collections.map(({ name, id }) => [name, id]))
  for (const name of SAMPLE_COLLECTION_NAMES) {
    if (collectionIds.has(name)) continue
    const id = randomUUID()
    const { error } = await api.pushMutation('collection.create', {
      id,
      name,
      createdAt: now.toISOString(),
    })
    if (error) throw new Error(`Sample collection "${name}" was rejected with ${error}`)
    collectionIds.set(name, id)
  }
  return collectionIds
}

async function createMissingMemories(
  api: ApiSession,
  now: Date,
  collectionIds: Map<string, string>,
): Promise<SampleLoadResult> {
  const { memories } = await api.pullAll()
  const savedTexts = new Set(memories.filter(({ deletedAt }) => !deletedAt).map(({ text }) => text))
  let addedCount = 0
  for (const { ageDays, picture, collectionName, ...fields } of SAMPLE_MEMORIES) {
    if (savedTexts.has(fields.text)) continue
    const { error } = await api.pushMutation('memory.create', {
      ...fields,
      id: randomUUID(),
      createdAt: new Date(now.getTime() - ageDays * DAY_MS).toISOString(),
      hasPhoto: picture !== undefined,
      collectionId: collectionName && collectionIds.get(collectionName),
    })
    if (error === 'memory_limit_reached') return { addedCount, isLimitReached: true }
    if (error) throw new Error(`Sample memory "${fields.text}" was rejected with ${error}`)
    addedCount += 1
  }
  return { addedCount, isLimitReached: false }
}

async function uploadMissingPictures(api: ApiSession): Promise<void> {
  const { memories } = await api.pullAll()
  const uploads = memories
    .filter((memory) => memory.hasPhoto && !memory.photoKey && !memory.deletedAt)
    .map(async ({ id, text }) => {
      const picture = SAMPLE_MEMORIES.find((sample) => sample.text === text)?.picture
      if (picture) await api.uploadPhoto(id, await renderSamplePicture(picture))
    })
  await Promise.all(uploads)
}

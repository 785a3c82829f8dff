import { randomUUID } from 'node:crypto'
import type { ApiSession } from '@memory-companion/dev/api/apiSession'
import { getSuccessBody } from '@memory-companion/dev/api/sendApiRequest'
import { mediaLinksResponseSchema, PHOTO_VARIANTS } from '@memory-companion/domain/photo'
import sharp from 'sharp'

export function buildCreateMutation(fields = {}) {
  const args = { id: randomUUID(), createdAt: new Date(), text: 'Garage remote in blue drawer' }
  return { type: 'memory.create', args: { ...args, ...fields } }
}

/** Resolves to the memory's id once the server has acknowledged it. */
export async function saveMemory(user: ApiSession, fields = {}): Promise<string> {
  const { type, args } = buildCreateMutation(fields)
  const { error } = await user.pushMutation(type, args)
  if (error) throw new Error(`memory.create was rejected with ${error}`)
  return args.id
}

export async function listMemoryIds(user: ApiSession) {
  return (await user.pullAll()).memories.map(({ id }) => id).sort()
}

/** Returns the distinct values of `aiState` among the user's memories. */
export async function listAiStates(user: ApiSession) {
  return [...new Set((await user.pullAll()).memories.map(({ aiState }) => aiState))]
}

/** Returns the ids of the memories with a confirmed photo. Rejects if a file does not decode. */
export async function listIntactPhotoIds(user: ApiSession) {
  const { memories } = await user.pullAll()
  const memoryIds = memories.filter(({ photoKey }) => photoKey).map(({ id }) => id)
  if (memoryIds.length === 0) return []

  const response = await user.request('POST', '/v1/media/download-links', { memoryIds })
  const { links } = mediaLinksResponseSchema.parse(getSuccessBody(response))
  for (const url of links.flatMap((link) => PHOTO_VARIANTS.map((variant) => link[variant]))) {
    const download = await fetch(url)
    await sharp(await download.arrayBuffer())
      .raw()
      .toBuffer()
  }
  return links.map(({ memoryId }) => memoryId).sort()
}

import { mediaLinksResponseSchema } from '@memory-companion/domain/photo'
import sharp from 'sharp'
import { expect } from 'vitest'
import type { TestUser } from '../../../harness/createTestUser'
import { buildCapture } from './syncRequests'

export function createImage(width = 64, height = 48) {
  return sharp({ create: { width, height, channels: 3, background: 'teal' } })
}

export function createJpeg(width?: number, height?: number) {
  return createImage(width, height).jpeg().toBuffer()
}

export async function getLinks(user: TestUser, purpose: 'upload' | 'download', memoryId: string) {
  const { body } = await user.request('POST', `/v1/media/${purpose}-links`, {
    memoryIds: [memoryId],
  })
  const [links] = mediaLinksResponseSchema.parse(body).links
  if (!links) throw new Error(`The server issued no ${purpose} links for memory ${memoryId}`)
  return links
}

export function uploadFile(url: string, bytes: Uint8Array, contentType = 'image/jpeg') {
  const headers = { 'content-type': contentType }
  return fetch(url, { method: 'PUT', headers, body: new Uint8Array(bytes) })
}

export async function downloadFile(url: string) {
  const response = await fetch(url)
  expect(response.headers.get('content-type')).toBe('image/jpeg')
  return Buffer.from(await response.arrayBuffer())
}

/** Saves a photo memory, and returns its id and upload links. */
export async function startUpload(user: TestUser, fields: object = {}) {
  return getLinks(
    user,
    'upload',
    await user.saveMemory(buildCapture({ ...fields, hasPhoto: true })),
  )
}

/** Saves a photo memory, uploads `jpeg` as both variants and confirms the upload. */
export async function savePhotoMemory(user: TestUser, fields: object = {}, jpeg?: Uint8Array) {
  const { memoryId, full, thumb } = await startUpload(user, fields)
  const bytes = jpeg ?? (await createJpeg())
  await uploadFile(full, bytes)
  await uploadFile(thumb, bytes)
  expect((await user.request('POST', '/v1/media/confirm', { memoryId })).status).toBe(200)
  return memoryId
}

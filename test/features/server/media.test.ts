import { MAX_UPLOAD_BYTES } from '@memory-companion/domain/photo'
import { createServer } from '@memory-companion/server/createServer'
import sharp from 'sharp'
import { expect, vi } from 'vitest'
import { test } from '../../harness/test'
import {
  createImage,
  createJpeg,
  downloadFile,
  getLinks,
  savePhotoMemory,
  startUpload,
  uploadFile,
} from './support/mediaRequests'
import { readError } from './support/readError'
import { pullMemory } from './support/syncRequests'

const INVALID_LINK = { status: 403, code: 'invalid_media_link' }

test('a confirmed photo memory holds storage keys and is processing', async ({ harness }) => {
  const user = await harness.createUser()

  const id = await savePhotoMemory(user)

  expect(await pullMemory(user, id)).toMatchObject({
    aiState: 'processing',
    photoKey: `users/${user.id}/${id}/full.jpg`,
    thumbKey: `users/${user.id}/${id}/thumb.jpg`,
  })
})

test('a 4000 × 3000 JPEG with orientation 6 is stored upright at both sizes', async ({
  harness,
}) => {
  const user = await harness.createUser()
  const jpeg = await createImage(4000, 3000).withMetadata({ orientation: 6 }).jpeg().toBuffer()

  const links = await getLinks(user, 'download', await savePhotoMemory(user, {}, jpeg))

  const fullMetadata = await sharp(await downloadFile(links.full)).metadata()
  const thumbMetadata = await sharp(await downloadFile(links.thumb)).metadata()
  expect(fullMetadata).toMatchObject({ width: 1536, height: 2048 })
  expect(thumbMetadata).toMatchObject({ width: 300, height: 400 })
})

test('EXIF and trailing data are not stored', async ({ harness }) => {
  const user = await harness.createUser()
  const exif = { IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 3230/100' } }
  const jpeg = await createImage().withExif(exif).jpeg().toBuffer()
  expect((await sharp(jpeg).metadata()).exif).toBeDefined()

  const id = await savePhotoMemory(user, {}, Buffer.concat([jpeg, Buffer.from('trailing data')]))

  const storedJpeg = await downloadFile((await getLinks(user, 'download', id)).full)
  expect((await sharp(storedJpeg).metadata()).exif).toBeUndefined()
  expect(storedJpeg.includes('trailing data')).toBe(false)
})

test('only a complete JPEG within the pixel limit is accepted', async ({ harness }) => {
  const { full } = await startUpload(await harness.createUser())
  const jpeg = await createJpeg(640, 480)
  const invalidFiles = {
    empty: Buffer.alloc(0),
    png: await createImage().png().toBuffer(),
    signatureOnly: jpeg.subarray(0, 3),
    truncated: jpeg.subarray(0, jpeg.length / 2),
    tooManyPixels: await createJpeg(4097, 4096),
  }

  for (const [name, bytes] of Object.entries(invalidFiles)) {
    const error = await readError(await uploadFile(full, bytes))
    expect(error, name).toEqual({ status: 422, code: 'invalid_image' })
  }
})

test('an upload over the byte limit is rejected', async ({ harness }) => {
  const { full } = await startUpload(await harness.createUser())
  // The server closes the socket before the body ends, which `fetch` can report as a write error.
  const server = await createServer(harness.services)

  const response = await server.inject({
    method: 'PUT',
    url: full,
    headers: { 'content-type': 'image/jpeg' },
    body: Buffer.alloc(MAX_UPLOAD_BYTES + 1),
  })

  expect(response.statusCode).toBe(413)
  expect(response.json()).toMatchObject({ code: 'payload_too_large' })
})

test('an upload with another content type is rejected', async ({ harness }) => {
  const { full } = await startUpload(await harness.createUser())

  const response = await uploadFile(full, await createJpeg(), 'application/json')

  expect(await readError(response)).toEqual({ status: 415, code: 'unsupported_media_type' })
})

test('an upload to a full disk is a 503', async ({ harness }) => {
  const { full } = await startUpload(await harness.createUser())
  const diskError = Object.assign(new Error('No space left on device'), { code: 'ENOSPC' })
  vi.spyOn(harness.services.media, 'writeFile').mockRejectedValue(diskError)

  const response = await uploadFile(full, await createJpeg())

  expect(await readError(response)).toEqual({ status: 503, code: 'service_unavailable' })
})

test('a confirmation requires both files', async ({ harness }) => {
  const user = await harness.createUser()
  const { memoryId, full } = await startUpload(user)
  await uploadFile(full, await createJpeg())

  const response = await user.request('POST', '/v1/media/confirm', { memoryId })

  expect(response).toMatchObject({ status: 409, body: { code: 'upload_incomplete' } })
})

test('a repeated confirmation does not organize the memory again', async ({ harness }) => {
  const user = await harness.createUser()
  const memoryId = await savePhotoMemory(user)
  await harness.runUntilIdle()

  const response = await user.request('POST', '/v1/media/confirm', { memoryId })

  expect(response.status).toBe(200)
  expect((await pullMemory(user, memoryId)).aiState).toBe('done')
})

test('a repeated upload succeeds without replacing the confirmed file', async ({ harness }) => {
  const user = await harness.createUser()
  const id = await savePhotoMemory(user, {}, await createJpeg(64, 48))

  const response = await uploadFile(
    (await getLinks(user, 'upload', id)).full,
    await createJpeg(8, 8),
  )

  const storedJpeg = await downloadFile((await getLinks(user, 'download', id)).full)
  expect(response.status).toBe(204)
  expect((await sharp(storedJpeg).metadata()).width).toBe(64)
})

test('links expire after one hour', async ({ harness }) => {
  const user = await harness.createUser()
  const downloadLinks = await getLinks(user, 'download', await savePhotoMemory(user))
  const uploadLinks = await startUpload(user)

  await harness.advanceTime(3_599_000)
  expect((await fetch(downloadLinks.full)).status).toBe(200)

  await harness.advanceTime(1000)
  expect(await readError(await fetch(downloadLinks.full))).toEqual(INVALID_LINK)
  expect(await readError(await uploadFile(uploadLinks.full, await createJpeg()))).toEqual(
    INVALID_LINK,
  )
})

test('a modified link is rejected', async ({ harness }) => {
  const user = await harness.createUser()
  const { thumb } = await getLinks(user, 'download', await savePhotoMemory(user))
  const modifiedLinks = [
    thumb.replace('/thumb?', '/full?'),
    thumb.replace('/thumb?', '/..%2Fthumb?'),
    thumb.replace('expires=', 'expires=9'),
    thumb.replace(/signature=.*/, `signature=${'0'.repeat(64)}`),
    thumb.slice(0, -1),
    thumb.replace(/\?.*/, ''),
  ]

  for (const link of modifiedLinks) {
    expect(await readError(await fetch(link)), link).toEqual(INVALID_LINK)
  }
})

test('a download link does not permit an upload', async ({ harness }) => {
  const user = await harness.createUser()
  const { full } = await getLinks(user, 'download', await savePhotoMemory(user))

  expect(await readError(await uploadFile(full, await createJpeg()))).toEqual(INVALID_LINK)
})

test('deleting a memory invalidates its download links at once', async ({ harness }) => {
  const user = await harness.createUser()
  const id = await savePhotoMemory(user)
  const { full } = await getLinks(user, 'download', id)

  await user.pushMutation('memory.delete', { id })

  expect(await readError(await fetch(full))).toEqual({ status: 410, code: 'memory_deleted' })
})

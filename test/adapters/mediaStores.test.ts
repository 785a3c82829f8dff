import { mkdtemp, rm } from 'node:fs/promises'
import type { ServerResponse } from 'node:http'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { createDiskMediaStore } from '@memory-companion/adapters/media/diskMediaStore'
import { createS3MediaStore } from '@memory-companion/adapters/media/s3MediaStore'
import { mediaSettingsSchema } from '@memory-companion/production/services/media'
import { parseSettingGroups } from '@memory-companion/production/settings/parseSettingGroups'
import { describe, expect, onTestFinished, test } from 'vitest'
import { startHttpServer } from '../loopback/startHttpServer'
import { testMediaStoreContract } from './mediaStoreContract'

describe('the disk store', () => {
  testMediaStoreContract(async () => {
    const directory = await mkdtemp(join(tmpdir(), 'media-store-'))
    onTestFinished(() => rm(directory, { recursive: true }))
    return createDiskMediaStore(directory)
  })
})

// Its contract test needs an S3 server, and is in test/slow.
describe('the S3 store', () => {
  test.for<[string, (response: ServerResponse) => unknown]>([
    ['a 503', (response) => response.writeHead(503).end()],
    ['a reset connection', (response) => response.destroy()],
    ['no response', () => {}],
    ['a stalled body', (response) => response.writeHead(200, { 'content-length': 9 }).write('a')],
    [
      'a missing bucket',
      (response) => response.writeHead(404).end('<Error><Code>NoSuchBucket</Code></Error>'),
    ],
  ])('reports %s as service_unavailable', async ([, sendResponse]) => {
    const server = await startHttpServer((_request, _body, response) => sendResponse(response))
    onTestFinished(server.close)
    const store = createS3MediaStore({
      endpoint: server.url,
      region: 'us-east-1',
      bucket: 'media',
      accessKeyId: 'id',
      secretAccessKey: 'secret',
      forcePathStyle: true,
      timeoutMs: 500,
    })

    await expect(store.readFile('full.jpg')).rejects.toMatchObject({ code: 'service_unavailable' })
  })

  test.for([
    [{ MEDIA_STORE: 'ftp' }, 'MEDIA_STORE is invalid. Expected disk or s3.'],
    [{ MEDIA_STORE: 's3' }, 'S3_BUCKET is missing'],
    [{ MEDIA_STORE: 's3', S3_ENDPOINT: 'http://s3.example.com' }, 'S3_ENDPOINT is invalid'],
  ] as const)('rejects the settings %j', ([environment, message]) => {
    expect(() => parseSettingGroups({ media: mediaSettingsSchema }, environment)).toThrow(message)
  })
})

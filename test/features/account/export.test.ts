import { randomUUID } from 'node:crypto'
import { createMemory } from '@memory-companion/domain/createMemory'
import { EXPORT_CSV_PATH, MAX_RECORDS_PER_PART } from '@memory-companion/domain/exportFormat'
import { DEFAULT_RATE_LIMITS } from '@memory-companion/server/http/rateLimits'
import { parse } from 'csv-parse/sync'
import { describe, expect, vi } from 'vitest'
import type { TestUser } from '../../harness/createTestUser'
import { readArchive } from '../../harness/readArchive'
import { test } from '../../harness/test'
import { pullWithToken, UNAUTHORIZED } from '../auth/authRequests'
import { populateAccount } from './populateAccount'

async function requestLink(user: TestUser): Promise<string> {
  return (await user.request('GET', '/v1/account/export-link')).body.url
}

async function downloadBytes(url: string, init?: RequestInit) {
  const response = await fetch(url, init)
  return new Uint8Array(await response.arrayBuffer())
}

async function exportAccount(user: TestUser) {
  return readArchive(await downloadBytes(await requestLink(user)))
}

async function exportCsvRows(user: TestUser) {
  const { files } = await exportAccount(user)
  return parse<Record<string, string>>(String(files.get(EXPORT_CSV_PATH)), {
    bom: true,
    columns: true,
  })
}

test('the archive contains the account and every type of record', async ({ harness }) => {
  const user = await harness.createUser()
  const { collectionId, memoryId } = await populateAccount(harness, user)
  const headers = { authorization: `Bearer ${(await harness.signIn(user.email)).accessToken}` }

  const archive = await readArchive(
    await downloadBytes(`${harness.url}/v1/account/export`, { headers }),
  )

  expect(archive).toMatchObject({
    manifest: { version: 1, account: { email: user.email } },
    collections: [{ id: collectionId, name: 'Shed' }],
    memories: [
      { id: memoryId, text: 'Shed padlock is 4417', collectionId, aiSummary: expect.any(String) },
    ],
    reminders: [{ title: 'Oil the padlock', dueAt: '2099-01-01T09:00:00.000Z', memoryId }],
    questions: [{ text: 'What is the shed padlock?', citedMemoryIds: [memoryId] }],
  })
})

test('photoPath names the stored full-size photo', async ({ harness }) => {
  const user = await harness.createUser()
  const memoryId = await user.saveMemory({ photo: {} })

  const { files, memories } = await exportAccount(user)

  const expectedPhoto = await harness.services.media.readFile(
    `users/${user.id}/${memoryId}/full.jpg`,
  )
  expect(files.get(memories[0].photoPath)).toEqual(expectedPhoto)
})

test('an empty account yields a valid archive', async ({ harness }) => {
  const { files } = await exportAccount(await harness.createUser())

  expect([...files.keys()]).toEqual(['memories.csv', 'manifest.json'])
})

test('a deleted memory is omitted with its photo and reminder', async ({ harness }) => {
  const user = await harness.createUser()
  const { memoryId } = await populateAccount(harness, user)
  await user.pushMutation('memory.delete', { id: memoryId })

  const { files } = await exportAccount(user)

  expect([...files].join()).not.toContain(memoryId)
})

test('memories with one timestamp are split into parts without loss', async ({ harness }) => {
  const user = await harness.createUser()
  const ids = Array.from({ length: MAX_RECORDS_PER_PART + 1 }, () => randomUUID())
  const rows = ids.map((id) => ({
    ...createMemory({ id, createdAt: '2027-01-01T00:00:00.000500Z', text: 'Note' }),
    conflicts: '[]',
    userId: user.id,
    version: 1,
  }))
  await harness.services.db.insertInto('memories').values(rows).execute()

  const { manifest, memories } = await exportAccount(user)

  expect(manifest.sections.memories).toEqual({ recordCount: ids.length, partCount: 2 })
  expect(memories.map(({ id }) => id)).toEqual(ids.sort())
})

test('a memory whose file is missing is exported without photoPath', async ({ harness }) => {
  const user = await harness.createUser()
  await user.saveMemory({ text: 'Blue drawer', photo: {} })
  await harness.services.media.deleteDirectory(`users/${user.id}`)

  expect((await exportAccount(user)).memories).toMatchObject([
    { text: 'Blue drawer', hasPhoto: true, photoPath: null },
  ])
})

test('a media store error fails the download', async ({ harness }) => {
  const user = await harness.createUser()
  await user.saveMemory({ photo: {} })
  vi.spyOn(harness.services.media, 'readFile').mockRejectedValue(new Error('I/O error'))

  await expect(downloadBytes(await requestLink(user))).rejects.toThrow('terminated')
})

test('deleting the account during the export fails the download', async ({ harness }) => {
  const user = await harness.createUser()
  await user.saveMemory({ photo: {} })
  vi.spyOn(harness.services.media, 'readFile').mockImplementationOnce(async () => {
    await user.request('DELETE', '/v1/account')
    return null
  })

  await expect(downloadBytes(await requestLink(user))).rejects.toThrow('terminated')
})

describe('the CSV', () => {
  test.for([
    ['=HYPERLINK("x")', `'=HYPERLINK("x")`],
    ['+351 555 0100', `'+351 555 0100`],
    ['-2+3', `'-2+3`],
    ['@SUM(A1)', `'@SUM(A1)`],
    ['＝1+1', `'＝1+1`],
    ['a;=1+1', `a;'=1+1`],
    ['a\n=1+1', `a\n'=1+1`],
  ] as const)('escapes the formula in %j', async ([text, expectedText], { harness }) => {
    const user = await harness.createUser()
    await user.saveMemory({ text })

    expect(await exportCsvRows(user)).toMatchObject([{ text: expectedText }])
  })

  test('preserves punctuation, line breaks and negative coordinates', async ({ harness }) => {
    const user = await harness.createUser()
    const text = 'Écharpe, "rouge"\n护照 QX7-48213'
    await user.saveMemory({ text, lat: 38.707, lng: -9.146 })

    expect(await exportCsvRows(user)).toMatchObject([{ text, lng: '-9.146' }])
  })

  test("has the collection's name and the account's local time", async ({ harness }) => {
    const user = await harness.createUser({ timeZone: 'Europe/Berlin' })
    await populateAccount(harness, user)

    expect(await exportCsvRows(user)).toMatchObject([
      { collection: 'Shed', createdAt: '2027-01-07 13:00:00' },
    ])
  })
})

describe('a link', () => {
  test('expires after a minute', async ({ harness }) => {
    const url = await requestLink(await harness.createUser())

    await harness.advanceTime(60_000)

    expect((await fetch(url)).status).toBe(401)
  })

  test('is revoked with its session', async ({ harness }) => {
    const device = await (await harness.createUser()).createDevice()
    const { url } = await device.account.prepareExport()

    await device.client.signOut()

    expect((await fetch(url)).status).toBe(401)
  })

  test('contains no usable access token', async ({ harness }) => {
    const { searchParams } = new URL(await requestLink(await harness.createUser()))

    expect(await pullWithToken(harness, String(searchParams.get('token')))).toMatchObject(
      UNAUTHORIZED,
    )
  })

  test('cannot be repeated beyond the rate limit', async ({ createHarness }) => {
    const exportsPerUser = { maxRequests: 1, windowSeconds: 3600 }
    const harness = await createHarness({
      config: { rateLimits: { ...DEFAULT_RATE_LIMITS, exportsPerUser } },
    })
    const url = await requestLink(await harness.createUser())
    await readArchive(await downloadBytes(url))

    expect((await fetch(url)).status).toBe(429)
  })
})

describe('a device', () => {
  test('sends its pending memories and photos first', async ({ harness }) => {
    const device = await (await harness.createUser()).createDevice()
    const { id } = await device.memories.saveMemory({ photo: await harness.createPhoto() })

    const { url } = await device.account.prepareExport()

    const { memories } = await readArchive(await downloadBytes(url))
    expect(memories).toMatchObject([{ id, photoPath: `photos/${id}.jpg` }])
  })

  test('counts only its drafts as omitted', async ({ harness }) => {
    const device = await (await harness.createUser()).createDevice()
    await device.memories.saveMemory({ photo: await harness.createPhoto() })
    await device.drafts.saveDraft(device.drafts.generateDraftId(), { text: 'Spare key is with' })

    expect((await device.account.prepareExport()).omittedItemCount).toBe(1)
  })
})

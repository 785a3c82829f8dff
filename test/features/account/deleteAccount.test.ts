import { readdir } from 'node:fs/promises'
import { revokeAppleTokens } from '@memory-companion/server/account/appleRevocations'
import { runOrganizeJob } from '@memory-companion/server/organize/runOrganizeJob'
import { describe, expect, vi } from 'vitest'
import type { Harness } from '../../harness/createHarness'
import type { IdentityServer } from '../../loopback/startIdentityServer'
import {
  EMAIL,
  HOUR_MS,
  postAuth,
  pullWithToken,
  requestMail,
  UNAUTHORIZED,
} from '../auth/authRequests'
import { createAppleCredential, createGoogleCredential, GMAIL_ADDRESS, test } from './identityTest'
import { populateAccount } from './populateAccount'

/** These hold only one-way hashes of IP addresses, user ids and tokens, which expire. */
const EXPIRING_HASH_TABLES = ['rate_limits', 'used_identity_tokens', 'deletion_markers']

/** Returns the rows of every table in every schema as text, by table name. */
async function dumpTables({ services: { pool } }: Harness) {
  const { rows: tables } = await pool.query(`
    SELECT oid::regclass::text AS name FROM pg_class
    WHERE relkind = 'r'
      AND relnamespace::regnamespace::text NOT IN ('pg_catalog', 'information_schema')`)
  const rowsByTable: Record<string, string[]> = {}
  for (const { name } of tables) {
    const { rows } = await pool.query(`SELECT entry::text AS text FROM ${name} entry ORDER BY 1`)
    rowsByTable[name] = rows.map(({ text }) => text)
  }
  return rowsByTable
}

function findTablesContaining(rowsByTable: Record<string, string[]>, markers: string[]) {
  return Object.entries(rowsByTable)
    .filter(([, rows]) => markers.some((marker) => rows.join().includes(marker)))
    .map(([name]) => name)
}

async function listMediaPaths({ mediaDirectory }: Harness) {
  return (await readdir(mediaDirectory, { recursive: true })).sort()
}

test('deletion returns every table and the media directory to their state before the account', async ({
  harness,
  issuer,
}) => {
  await populateAccount(harness, await harness.createUser())
  const expectedTables = await dumpTables(harness)
  const expectedMediaPaths = await listMediaPaths(harness)

  const user = await harness.createUser({ email: GMAIL_ADDRESS })
  await populateAccount(harness, user)
  await user.createDevice()
  await postAuth(harness, 'identity', await createAppleCredential(issuer, { sub: 'apple-id' }))
  await postAuth(harness, 'identity', await createGoogleCredential(issuer, { sub: 'google-id' }))
  const { requestId } = await requestMail(harness, { email: user.email })
  await postAuth(harness, 'email/verify', { requestId, code: 'incorrect' })
  await user.request('GET', '/v1/account/export')
  await user.saveMemory({ text: 'Saxophone with a job that is scheduled for a retry' })
  harness.ai.setFailing(true)
  await harness.runUntilIdle()
  await user.saveMemory({ text: 'Saxophone with a queued job', photo: {} })
  const markers = [user.id, user.email, 'Saxophone', 'apple-id', 'google-id']
  expect(findTablesContaining(await dumpTables(harness), markers)).toEqual(
    expect.arrayContaining(['graphile_worker._private_jobs', 'identities', 'sign_in_failures']),
  )

  await user.request('DELETE', '/v1/account')
  await harness.runUntilIdle()

  const tables = await dumpTables(harness)
  expect(findTablesContaining(tables, markers)).toEqual([])
  for (const [name, rows] of Object.entries(tables)) {
    if (!EXPIRING_HASH_TABLES.includes(name)) expect(rows, name).toEqual(expectedTables[name])
  }
  expect(await listMediaPaths(harness)).toEqual(expectedMediaPaths)
})

test("the hash of a deleted account's id is deleted within 30 days", async ({ harness }) => {
  const user = await harness.createUser()
  await user.request('DELETE', '/v1/account')
  expect((await dumpTables(harness)).deletion_markers).toHaveLength(1)

  await harness.advanceTime(29 * 24 * HOUR_MS)
  await harness.runUntilIdle()

  expect((await dumpTables(harness)).deletion_markers).toEqual([])
})

test('every user_id column cascades from users', async ({ harness }) => {
  const { rows } = await harness.services.pool.query(`
    SELECT relname FROM pg_class JOIN pg_attribute ON attrelid = pg_class.oid
    WHERE relkind = 'r' AND attname = 'user_id' AND NOT EXISTS (
      SELECT FROM pg_constraint
      WHERE conrelid = attrelid AND conkey = ARRAY[attnum]
        AND confrelid = 'users'::regclass AND confdeltype = 'c'
    )`)

  expect(rows).toEqual([])
})

describe('before the worker has run', () => {
  test("another session's access token is rejected", async ({ harness }) => {
    const user = await harness.createUser()
    const { accessToken } = await harness.signIn(user.email)

    expect((await user.request('DELETE', '/v1/account')).status).toBe(204)

    expect(await pullWithToken(harness, accessToken)).toMatchObject(UNAUTHORIZED)
  })

  test('the address signs in to a new empty account, which the purge keeps', async ({
    harness,
  }) => {
    const deletedUser = await harness.createUser({ email: EMAIL, memoryCount: 2 })
    await deletedUser.request('DELETE', '/v1/account')

    const newUser = await harness.createUser({ email: EMAIL })
    await harness.runUntilIdle()

    expect(newUser.id).not.toBe(deletedUser.id)
    expect((await newUser.pullAll()).memories).toEqual([])
  })

  test('a linked identity signs in to a new account', async ({ harness, issuer }) => {
    const user = await harness.createUser({ email: GMAIL_ADDRESS })
    await postAuth(harness, 'identity', await createGoogleCredential(issuer))
    await user.request('DELETE', '/v1/account')

    const { body } = await postAuth(harness, 'identity', await createGoogleCredential(issuer))

    expect(body).toMatchObject({ status: 'signedIn', userId: expect.not.stringMatching(user.id) })
  })
})

test('no memory is sent to the AI provider after the deletion, even if the purge is delayed', async ({
  harness,
}) => {
  const user = await harness.createUser()
  const memoryId = await user.saveMemory({ text: 'Shed padlock is 4417' })
  const organize = vi.spyOn(harness.ai, 'organize')
  await user.request('DELETE', '/v1/account')

  const job = runOrganizeJob(harness.services, { userId: user.id, memoryId })

  await expect(job).rejects.toMatchObject({ code: 'account_deleted' })
  expect(organize).not.toHaveBeenCalled()
})

test('a job that is running during the deletion leaves no row', async ({ harness }) => {
  const user = await harness.createUser()
  await user.saveMemory({ text: 'Shed padlock is 4417' })
  vi.spyOn(harness.ai, 'organize').mockImplementationOnce(async () => {
    await user.request('DELETE', '/v1/account')
    return { summary: 'Padlock', tags: ['padlock'], kind: 'detail' }
  })

  await harness.runUntilIdle()

  expect(findTablesContaining(await dumpTables(harness), [user.id])).toEqual([])
})

test('an upload that overlaps the purge leaves no file', async ({ harness }) => {
  const user = await harness.createUser()
  const { media } = harness.services
  const { writeFile } = media
  vi.spyOn(media, 'writeFile').mockImplementationOnce(async (key, bytes) => {
    await user.request('DELETE', '/v1/account')
    await harness.runUntilIdle()
    await writeFile(key, bytes)
  })

  await expect(user.saveMemory({ photo: {} })).rejects.toThrow('status 410')

  expect(await listMediaPaths(harness)).toEqual(['users'])
})

test('a purge that fails to delete the files is repeated', async ({ harness }) => {
  const user = await harness.createUser()
  await user.saveMemory({ photo: {} })
  await user.request('DELETE', '/v1/account')
  const deleteDirectory = vi.spyOn(harness.services.media, 'deleteDirectory')
  deleteDirectory.mockRejectedValue(new Error('The volume is unavailable'))
  await harness.runUntilIdle()

  deleteDirectory.mockRestore()
  await harness.runUntilIdle()

  expect(await listMediaPaths(harness)).toEqual(['users'])
})

describe('an account with an Apple identity', () => {
  async function deleteAppleAccount(harness: Harness, issuer: IdentityServer) {
    const user = await harness.createUser({ email: GMAIL_ADDRESS })
    await postAuth(harness, 'identity', await createAppleCredential(issuer))
    await user.request('DELETE', '/v1/account')
    await harness.runUntilIdle()
    return user
  }

  test('has its refresh token revoked', async ({ harness, issuer }) => {
    await deleteAppleAccount(harness, issuer)

    expect(issuer.state.revokedRefreshTokens).toEqual([issuer.state.issuedRefreshTokens[0]])
  })

  test('is purged during an outage at Apple', async ({ harness, issuer }) => {
    issuer.state.failingPaths.add('/auth/revoke')

    const user = await deleteAppleAccount(harness, issuer)

    expect(findTablesContaining(await dumpTables(harness), [user.id, user.email])).toEqual([])
  })

  test('has its refresh token revoked after an outage at Apple', async ({ harness, issuer }) => {
    issuer.state.failingPaths.add('/auth/revoke')
    await deleteAppleAccount(harness, issuer)

    issuer.state.failingPaths.clear()
    await harness.advanceTime(HOUR_MS)
    await harness.runUntilIdle()

    expect(issuer.state.revokedRefreshTokens).toEqual([issuer.state.issuedRefreshTokens[0]])
  })

  test('has its refresh token discarded after a week of failures', async ({ harness, issuer }) => {
    issuer.state.failingPaths.add('/auth/revoke')
    await deleteAppleAccount(harness, issuer)

    for (let hour = 0; hour < 7 * 24; hour++) {
      await harness.advanceTime(HOUR_MS)
      await revokeAppleTokens(harness.services)
    }

    expect(
      findTablesContaining(await dumpTables(harness), issuer.state.issuedRefreshTokens),
    ).toEqual([])
  })
})

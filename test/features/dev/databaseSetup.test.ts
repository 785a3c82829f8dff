import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir, userInfo } from 'node:os'
import { join } from 'node:path'
import { connectCluster } from '@memory-companion/dev/database/connectCluster'
import { getRoleName } from '@memory-companion/dev/database/databaseUrl'
import { expect, onTestFinished, test, vi } from 'vitest'
import { encodeError, LOGIN_ACCEPTED, PASSWORD_CHALLENGE, startFakePostgres } from './fakePostgres'

test('an unreachable server is reported with the setting and the remedy', async () => {
  const { port, close } = await startFakePostgres([])
  await close()

  await expect(connectCluster(`postgres://127.0.0.1:${port}/app`)).rejects.toThrow(
    /^Cannot connect to PostgreSQL at 127.0.0.1:\d+ .*ECONNREFUSED.* Start PostgreSQL, or set DATABASE_URL/,
  )
})

test.for([
  ['an unknown role', [encodeError('28000')]],
  ['an incorrect password', [encodeError('28P01')]],
  ['a missing password', PASSWORD_CHALLENGE],
] as const)('%s is reported as a rejected login', async ([, replies]) => {
  const { port } = await startFakePostgres([...replies])

  await expect(connectCluster(`postgres://ilse@127.0.0.1:${port}/app`)).rejects.toThrow(
    /rejected the login of role "ilse". Set DATABASE_URL .* createuser --createdb ilse$/,
  )
})

test('the message omits the password', async () => {
  const { port } = await startFakePostgres([encodeError('28P01')])

  await expect(connectCluster(`postgres://ilse:maple@127.0.0.1:${port}/app`)).rejects.toMatchObject(
    {
      message: expect.not.stringContaining('maple'),
    },
  )
})

test('a missing CREATEDB right is reported with the statement that grants it', async () => {
  const { port } = await startFakePostgres([LOGIN_ACCEPTED, encodeError('42501')])
  const cluster = await connectCluster(`postgres://ilse@127.0.0.1:${port}/app`)
  onTestFinished(cluster.close)

  await expect(cluster.createDatabase('app')).rejects.toThrow(
    /DATABASE_URL .* ALTER ROLE "ilse" CREATEDB$/,
  )
})

test('a URL without a role uses the local user, also when $USER is unset', async () => {
  vi.stubEnv('USER', undefined)
  vi.stubEnv('PGUSER', undefined)
  const { port } = await startFakePostgres([LOGIN_ACCEPTED])

  const cluster = await connectCluster(`postgres://127.0.0.1:${port}/app`)
  onTestFinished(cluster.close)

  expect(getRoleName(cluster.getDatabaseUrl('app'))).toBe(userInfo().username)
})

test('localhost falls back to the Unix socket when TCP requires a password', async () => {
  const socketDirectory = await mkdtemp(join(tmpdir(), 'pg-'))
  onTestFinished(() => rm(socketDirectory, { recursive: true }))
  const { port } = await startFakePostgres(PASSWORD_CHALLENGE)
  await startFakePostgres([LOGIN_ACCEPTED], join(socketDirectory, `.s.PGSQL.${port}`))

  const cluster = await connectCluster(`postgres://localhost:${port}/app`, socketDirectory)
  onTestFinished(cluster.close)

  expect(new URL(cluster.getDatabaseUrl('app')).searchParams.get('host')).toBe(socketDirectory)
})

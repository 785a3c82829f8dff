import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { createLocalDatabase, type Transaction } from '@memory-companion/client/db/localDatabase'
import { runMigrations } from '@memory-companion/client/db/migrations'
import { expect, onTestFinished, test, vi } from 'vitest'
import { createNodeDatabaseStore } from '../../harness/device/nodeDatabaseStore'

async function openDatabase() {
  const directory = await mkdtemp(join(tmpdir(), 'memory-companion-'))
  const connection = await createNodeDatabaseStore(directory).openDatabase('library.db')
  await runMigrations(connection)
  const onChange = vi.fn()
  const db = createLocalDatabase(connection, onChange)
  onTestFinished(async () => {
    await db.close()
    await rm(directory, { recursive: true })
  })
  return { connection, db, onChange }
}

function insertDraft(tx: Transaction, id: string, data = '{}') {
  return tx.executeSql('INSERT INTO drafts (id, data) VALUES (?, ?)', [id, data])
}

test('a rollback does not discard a concurrent write', async () => {
  const { connection, db } = await openDatabase()

  await Promise.allSettled([
    db.runTransaction(async (tx) => {
      await insertDraft(tx, 'rolledBack')
      throw new Error('Task failed')
    }),
    db.runTransaction((tx) => insertDraft(tx, 'committed')),
  ])

  expect(await connection.executeQuery('SELECT id FROM drafts', [])).toEqual([{ id: 'committed' }])
})

test('a commit reports each changed topic once', async () => {
  const { db, onChange } = await openDatabase()

  await db.runTransaction(async (tx) => {
    await insertDraft(tx, 'first')
    tx.markChanged('drafts')
    tx.markChanged('drafts', 'photos')
  })

  expect(onChange).toHaveBeenCalledExactlyOnceWith(['drafts', 'photos'])
})

test('a full database throws storage_full', async () => {
  const { connection, db } = await openDatabase()
  await connection.executeScript('PRAGMA max_page_count = 1')

  const write = db.runTransaction((tx) => insertDraft(tx, 'large', 'a'.repeat(100_000)))

  await expect(write).rejects.toMatchObject({ code: 'storage_full' })
})

test('a database from a newer app version is rejected', async () => {
  const { connection } = await openDatabase()
  await connection.executeScript('PRAGMA user_version = 1000')

  await expect(runMigrations(connection)).rejects.toThrow('schema version 1000')
})

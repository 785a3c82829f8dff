import { mkdtemp, readdir, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { expect, onTestFinished, test } from 'vitest'
import { createDiskMediaStore } from './diskMediaStore'

async function createStore() {
  const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'media-store-'))
  onTestFinished(() => rm(temporaryDirectory, { recursive: true }))
  const rootDirectory = path.join(temporaryDirectory, 'media')
  return { rootDirectory, store: createDiskMediaStore(rootDirectory) }
}

test('concurrent writes to one key leave one complete file', async () => {
  const { rootDirectory, store } = await createStore()
  const contents = [1, 2, 3].map((value) => Buffer.alloc(value * 1_000_000, value))

  await Promise.all(contents.map((bytes) => store.writeFile('full.jpg', bytes)))

  const storedBytes = Buffer.from((await store.readFile('full.jpg')) ?? [])
  expect(contents.some((bytes) => bytes.equals(storedBytes))).toBe(true)
  expect(await readdir(rootDirectory)).toEqual(['full.jpg'])
})

test('a failed write leaves no temporary file', async () => {
  const { rootDirectory, store } = await createStore()
  await store.writeFile('memory/full.jpg', Buffer.from('bytes'))

  await expect(store.writeFile('memory', Buffer.from('bytes'))).rejects.toThrow()

  expect(await readdir(rootDirectory)).toEqual(['memory'])
})

test('deleteDirectory removes the directory with its files', async () => {
  const { rootDirectory, store } = await createStore()
  await store.writeFile('memory/full.jpg', Buffer.from('bytes'))

  await store.deleteDirectory('memory')

  expect(await readdir(rootDirectory)).toEqual([])
  expect(await store.readFile('memory/full.jpg')).toBeNull()
})

test('a key that is not below the root directory is rejected', async () => {
  const { store } = await createStore()

  await expect(store.readFile('../full.jpg')).rejects.toThrow('not below the root directory')
  await expect(store.deleteDirectory('')).rejects.toThrow('not below the root directory')
})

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

test('concurrent writes leave no temporary file', async () => {
  const { rootDirectory, store } = await createStore()

  await Promise.all(['a', 'b', 'c'].map((text) => store.writeFile('full.jpg', Buffer.from(text))))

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

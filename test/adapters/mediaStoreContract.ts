import { randomBytes, randomUUID } from 'node:crypto'
import type { MediaStore } from '@memory-companion/server/interfaces/mediaStore'
import { test as baseTest, expect } from 'vitest'

const BYTES = Buffer.from('bytes')

/** Defines the tests that every `MediaStore` must pass. */
export function testMediaStoreContract(openStore: () => Promise<MediaStore>) {
  const test = baseTest.extend<{ store: MediaStore; directory: string }>({
    store: async ({}, use) => use(await openStore()),
    directory: async ({ store }, use) => {
      const directory = `users/${randomUUID()}`
      await use(directory)
      await store.deleteDirectory(directory)
    },
  })

  test('a written file exists and has the same bytes', async ({ store, directory }) => {
    const [key, bytes] = [`${directory}/memory/full.jpg`, randomBytes(3_000_000)]

    await store.writeFile(key, bytes)

    expect(await store.hasFile(key)).toBe(true)
    expect(bytes.equals(await readBuffer(store, key))).toBe(true)
  })

  test('a missing file is not an error', async ({ store, directory }) => {
    expect(await store.readFile(`${directory}/full.jpg`)).toBeNull()
    expect(await store.hasFile(`${directory}/full.jpg`)).toBe(false)
  })

  test('a second write replaces the file', async ({ store, directory }) => {
    await store.writeFile(`${directory}/full.jpg`, Buffer.from('previous content'))

    await store.writeFile(`${directory}/full.jpg`, BYTES)

    expect(await readBuffer(store, `${directory}/full.jpg`)).toEqual(BYTES)
  })

  test('concurrent writes to one key leave one complete file', async ({ store, directory }) => {
    const contents = [1, 2, 3].map((value) => Buffer.alloc(value * 1_000_000, value))

    await Promise.all(contents.map((bytes) => store.writeFile(`${directory}/full.jpg`, bytes)))

    const storedBytes = await readBuffer(store, `${directory}/full.jpg`)
    expect(contents.some((bytes) => bytes.equals(storedBytes))).toBe(true)
  })

  test('deleteDirectory deletes every nested file', async ({ store, directory }) => {
    const keys = Array.from({ length: 60 }, (_, index) => `${directory}/${index}/full.jpg`)
    await Promise.all(keys.map((key) => store.writeFile(key, BYTES)))

    await store.deleteDirectory(directory)

    expect(await Promise.all(keys.map((key) => store.hasFile(key)))).not.toContain(true)
  })

  test('deleteDirectory keeps a sibling with the same prefix', async ({ store, directory }) => {
    await store.writeFile(`${directory}/1/full.jpg`, BYTES)
    await store.writeFile(`${directory}/10/full.jpg`, BYTES)

    await store.deleteDirectory(`${directory}/1`)

    expect(await store.hasFile(`${directory}/10/full.jpg`)).toBe(true)
  })

  test('deleteDirectory succeeds for a missing directory', async ({ store, directory }) => {
    await expect(store.deleteDirectory(directory)).resolves.toBeUndefined()
  })

  test('a key that is not below the root directory is rejected', async ({ store }) => {
    await expect(store.readFile('../full.jpg')).rejects.toThrow('not below the root directory')
    await expect(store.deleteDirectory('')).rejects.toThrow('not below the root directory')
  })
}

async function readBuffer(store: MediaStore, key: string) {
  return Buffer.from((await store.readFile(key)) ?? [])
}

import { setFlagsFromString } from 'node:v8'
import { runInNewContext } from 'node:vm'
import { expect } from 'vitest'
import type { Harness } from '../harness/createHarness'
import { test } from '../harness/test'

const MEMORY_COUNT = 100_000
const PHOTO_BYTE_COUNT = 4096
const PHOTOS_PER_SAMPLE = 10_000
const MAX_RETAINED_BYTES = 25_000_000

setFlagsFromString('--expose-gc')
const collectGarbage = runInNewContext('gc') as () => void

function measureRetainedBytes() {
  // The second collection waits for the buffers that the first one frees in the background.
  collectGarbage()
  collectGarbage()
  const { heapUsed, arrayBuffers } = process.memoryUsage()
  return heapUsed + arrayBuffers
}

async function duplicateMemory({ services }: Harness, memoryId: string, copyCount: number) {
  await services.pool.query(
    `INSERT INTO memories
     SELECT copy.* FROM memories original, generate_series(1, $2) number, jsonb_populate_record(
       original,
       jsonb_build_object(
         'id', gen_random_uuid(),
         'created_at', original.created_at - number * interval '1 minute'
       )
     ) copy
     WHERE original.id = $1`,
    [memoryId, copyCount],
  )
  await services.pool.query('ANALYZE memories')
}

test('exporting 100,000 photo memories retains less than 25 MB', async ({ harness, annotate }) => {
  const user = await harness.createUser({ plan: 'paid' })
  const memoryId = await user.saveMemory({
    text: 'Garage remote in blue drawer. '.repeat(10),
    photo: {},
  })
  await duplicateMemory(harness, memoryId, MEMORY_COUNT - 1)
  const samples: number[] = []
  let photoCount = 0
  // A spy would retain every call and its result.
  harness.services.media.readFile = async () => {
    if (++photoCount % PHOTOS_PER_SAMPLE === 0) samples.push(measureRetainedBytes())
    return Buffer.alloc(PHOTO_BYTE_COUNT)
  }
  const { body: link } = await user.request('GET', '/v1/account/export-link')
  const baselineBytes = measureRetainedBytes()

  const response = await fetch(link.url)
  await response.body?.pipeTo(new WritableStream())

  const retainedBytes = Math.max(...samples) - baselineBytes
  await annotate(`retainedBytes: ${retainedBytes}`)
  expect(photoCount).toBe(MEMORY_COUNT)
  expect(retainedBytes).toBeLessThan(MAX_RETAINED_BYTES)
})

import { expect } from 'vitest'
import { test } from '../../harness/test'
import { buildCreateMutations, pushBatch } from './support/syncRequests'

test('a backlog without the bulk flag gets three ordinary jobs and one bulk job', async ({
  harness,
}) => {
  const user = await harness.createUser()

  await pushBatch(user, buildCreateMutations(20))

  const { rows } = await harness.services.pool.query(
    'SELECT task_identifier AS task, count(*) FROM graphile_worker.jobs GROUP BY 1 ORDER BY 1',
  )
  expect(rows).toEqual([
    { task: 'organize', count: 3 },
    { task: 'organizeBulk', count: 1 },
  ])
})

test('every memory of a backlog without the bulk flag is organized', async ({ harness }) => {
  const user = await harness.createUser()
  await pushBatch(user, buildCreateMutations(10))

  await harness.runUntilIdle()

  const { memories } = await user.pullAll()
  expect(memories.map(({ aiState }) => aiState)).toEqual(Array(10).fill('done'))
})

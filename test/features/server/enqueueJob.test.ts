import { enqueueOrganizeJob } from '@memory-companion/server/organize/organizeQueue'
import { describe, expect } from 'vitest'
import { test } from '../../harness/test'
import { buildCapture } from './support/syncRequests'

describe.each([false, true])('with isBulk %s', (isBulk) => {
  test.for([
    ['is due', 'attempts => 0'],
    ['has started', 'attempts => 1'],
    ['is delayed', `run_at => now() + interval '1 hour'`],
  ])('enqueuing a job that %s leaves one due job', async ([, jobState], { harness }) => {
    const { db, pool } = harness.services
    const user = await harness.createUser()
    const memoryId = await user.saveMemory(buildCapture({ isBulk }))
    await pool.query(`
      SELECT graphile_worker.reschedule_jobs(array(SELECT id FROM graphile_worker.jobs), ${jobState})`)

    await enqueueOrganizeJob(db, { userId: user.id, memoryId })

    const { rows } = await pool.query(
      'SELECT task_identifier FROM graphile_worker.jobs WHERE attempts = 0 AND run_at <= now()',
    )
    expect(rows).toEqual([{ task_identifier: isBulk ? 'organizeBulk' : 'organize' }])
  })
})

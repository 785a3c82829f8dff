import { sql, type RawBuilder } from 'kysely'

export interface JobExpressions {
  taskName: string
  payload: RawBuilder<unknown>
  key: RawBuilder<string>
  priority?: number
}

/** Adds the job, or replaces the one that has its key. A null `runAt` means immediately. */
export function buildReplaceJobCall(
  job: JobExpressions,
  runAt: RawBuilder<string | null>,
): RawBuilder<unknown> {
  return sql`(graphile_worker.add_job(${buildArguments(job)}, run_at => ${runAt})).id`
}

/**
 * Ensures that a job with the key is due and has not started. `unsafe_dedupe` is much cheaper than a
 * replacement, but it also keeps a job that has started or is delayed, so that one is replaced.
 * A kept job sends no notification: a worker that skips its locked row finds it at the next poll.
 */
export function buildEnsureJobCall(job: JobExpressions): RawBuilder<unknown> {
  return sql`(
    select ${buildReplaceJobCall(job, sql.lit(null))}
    from graphile_worker.add_job(${buildArguments(job)}, job_key_mode => 'unsafe_dedupe') as job
    where job.attempts > 0 or job.run_at > now()
  )`
}

function buildArguments({
  taskName,
  payload,
  key,
  priority = 0,
}: JobExpressions): RawBuilder<unknown> {
  // The queue never retries: the attempt count and the retry time are stored on the memory.
  return sql`
    ${sql.lit(taskName)}, ${payload},
    job_key => ${key}, priority => ${sql.lit(priority)}, max_attempts => 1`
}

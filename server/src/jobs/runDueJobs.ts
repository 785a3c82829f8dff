import { EventEmitter } from 'node:events'
import { runOnce, type WorkerEvents } from 'graphile-worker'
import type { Services } from '../services'
import { createRunnerOptions, type RunnerScope } from './createRunnerOptions'
import { PERIODIC_TASKS } from './tasks'

/**
 * Runs every periodic task once, then every job that is due by `services.clock`, and returns the
 * number of jobs. The queue reads the database's time; the sweep enqueues what is due by the clock.
 */
export async function runDueJobs(services: Services, scope?: RunnerScope): Promise<number> {
  for (const task of PERIODIC_TASKS) await task.run(services)

  let jobCount = 0
  const events = new EventEmitter() as WorkerEvents
  events.on('job:start', () => jobCount++)
  await runOnce({ ...createRunnerOptions(services, scope), events })
  return jobCount
}

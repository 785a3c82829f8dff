import { run, type Runner, type RunnerOptions } from 'graphile-worker'
import { createPool } from '../db/connectDatabase'
import { IMPORT_TASK } from '../import/importQueue'
import { describeError } from '../logging/describeError'
import { ORGANIZE_QUEUE } from '../organize/organizeQueue'
import { PHOTO_TEXT_QUEUE } from '../photoText/photoTextQueue'
import type { Services } from '../services'
import { createRunnerOptions, type RunnerScope } from './createRunnerOptions'
import { scheduleTask } from './scheduleTask'
import { PERIODIC_TASKS } from './tasks'

const RESTART_INTERVAL_MS = 5000

const PHOTO_TEXT_TASKS = [PHOTO_TEXT_QUEUE.taskName, PHOTO_TEXT_QUEUE.bulkTaskName]
const ISOLATED_TASKS = [...PHOTO_TEXT_TASKS, ORGANIZE_QUEUE.bulkTaskName, IMPORT_TASK]

/** OCR, bulk organizing and imports have their own runners, so their backlogs delay no other job. */
const RUNNER_SCOPES: RunnerScope[] = [
  { acceptsTask: (taskName) => !ISOLATED_TASKS.includes(taskName) },
  { acceptsTask: (taskName) => PHOTO_TEXT_TASKS.includes(taskName), concurrency: 1 },
  { acceptsTask: (taskName) => taskName === ORGANIZE_QUEUE.bulkTaskName, concurrency: 1 },
  { acceptsTask: (taskName) => taskName === IMPORT_TASK },
]

/** Each runner holds one connection for `LISTEN`. The others fetch and complete jobs. */
const QUEUE_POOL_SIZE = RUNNER_SCOPES.length + 2

interface Worker {
  /** Resolves when the running jobs and periodic tasks have finished. */
  stop(): Promise<void>
}

/** Runs queued jobs and periodic tasks until stopped. Any number of workers may share a database. */
export async function startWorker(services: Services): Promise<Worker> {
  const { connectionString } = services.pool.options
  const queuePool = createPool({ connectionString, max: QUEUE_POOL_SIZE })
  const runners = await Promise.all(
    RUNNER_SCOPES.map((scope) =>
      startSupervisedRunner(services, {
        ...createRunnerOptions(services, scope),
        pgPool: queuePool,
      }),
    ),
  )
  const scheduledTasks = PERIODIC_TASKS.map((task) =>
    scheduleTask(services, { ...task, run: () => task.run(services) }),
  )
  return {
    async stop() {
      await Promise.all([...runners, ...scheduledTasks].map((component) => component.stop()))
      if (!queuePool.ending) await queuePool.end()
    },
  }
}

/** graphile-worker exits when it cannot record a job's outcome, as in an outage. This restarts it. */
async function startSupervisedRunner(services: Services, options: RunnerOptions): Promise<Worker> {
  const { logger } = services
  let runner: Runner | null = null

  async function ensureRunner(): Promise<void> {
    if (runner) return
    runner = await run(options)
    runner.events.once('stop', () => {
      runner = null
      logger.info('Job runner exited')
    })
    runner.promise.catch((error: unknown) => {
      logger.error({ error: describeError(error) }, 'Job runner failed')
    })
  }

  await ensureRunner()
  const supervisor = scheduleTask(services, {
    name: 'ensureRunner',
    intervalMs: RESTART_INTERVAL_MS,
    run: ensureRunner,
  })
  return {
    async stop() {
      await supervisor.stop()
      await runner?.stop()
    },
  }
}

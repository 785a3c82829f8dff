import { run, type Runner } from 'graphile-worker'
import { describeError } from '../logging/describeError'
import type { Services } from '../services'
import { createRunnerOptions } from './createRunnerOptions'
import { scheduleTask } from './scheduleTask'
import { PERIODIC_TASKS } from './tasks'

const RESTART_INTERVAL_MS = 5000

interface Worker {
  /** Resolves when the running jobs and periodic tasks have finished. */
  stop(): Promise<void>
}

/** Runs queued jobs and periodic tasks until stopped. Any number of workers may share a database. */
export async function startWorker(services: Services): Promise<Worker> {
  const runner = await startSupervisedRunner(services)
  const scheduledTasks = PERIODIC_TASKS.map((task) =>
    scheduleTask(services, { ...task, run: () => task.run(services) }),
  )
  return {
    async stop() {
      await Promise.all([runner.stop(), ...scheduledTasks.map((task) => task.stop())])
    },
  }
}

/** graphile-worker exits when it cannot record a job's outcome, as in an outage. This restarts it. */
async function startSupervisedRunner(services: Services): Promise<Worker> {
  const { logger } = services
  let runner: Runner | null = null

  async function ensureRunner(): Promise<void> {
    if (runner) return
    runner = await run(createRunnerOptions(services))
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

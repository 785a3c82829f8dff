import { run } from 'graphile-worker'
import type { Services } from '../services'
import { createRunnerOptions } from './createRunnerOptions'
import { scheduleTask } from './scheduleTask'
import { PERIODIC_TASKS } from './tasks'

interface Worker {
  /** Resolves when the running jobs and periodic tasks have finished. */
  stop(): Promise<void>
}

/** Runs queued jobs and periodic tasks until stopped. Any number of workers may share a database. */
export async function startWorker(services: Services): Promise<Worker> {
  const runner = await run(createRunnerOptions(services))
  const scheduledTasks = PERIODIC_TASKS.map((task) =>
    scheduleTask(services, { ...task, run: () => task.run(services) }),
  )
  return {
    async stop() {
      await Promise.all([runner.stop(), ...scheduledTasks.map((task) => task.stop())])
    },
  }
}

import { Logger, type RunnerOptions, type TaskList } from 'graphile-worker'
import { isAccountDeletedError } from '../account/isAccountDeletedError'
import { describeError } from '../logging/describeError'
import type { Services } from '../services'
import { QUEUE_TASKS } from './tasks'

const JOB_CONCURRENCY = 4

export interface RunnerScope {
  /** Default: every task. */
  acceptsTask?: (taskName: string) => boolean
  concurrency?: number
}

export function createRunnerOptions(
  services: Services,
  { acceptsTask = () => true, concurrency = JOB_CONCURRENCY }: RunnerScope = {},
): RunnerOptions {
  return {
    pgPool: services.pool,
    concurrency,
    noHandleSignals: true,
    parsedCronItems: [],
    taskList: createTaskList(services, acceptsTask),
    // Without batching, graphile-worker does not await the query that records a job's outcome, and
    // a database outage becomes an unhandled rejection that ends the process.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    logger: new Logger(() => (level: string, message) => {
      if (level === 'error' || level === 'warning') services.logger.warn(message)
    }),
  }
}

function createTaskList(services: Services, acceptsTask: (taskName: string) => boolean): TaskList {
  const taskList: TaskList = {}
  for (const [name, runTask] of Object.entries(QUEUE_TASKS)) {
    if (!acceptsTask(name)) continue
    taskList[name] = async (payload, { abortSignal }) => {
      try {
        await runTask(services, payload, abortSignal)
      } catch (cause) {
        if (isAccountDeletedError(cause)) return
        services.logger.error({ task: name, error: describeError(cause) }, 'Job failed')
        // graphile-worker logs and stores the message, and that of `cause` can quote user content.
        throw new Error(`Task ${name} failed`, { cause })
      }
    }
  }
  return taskList
}

import { randomUUID } from 'node:crypto'
import { createApiSession } from '@memory-companion/dev/api/apiSession'
import type { Environment } from '@memory-companion/production/settings/parseSettingGroups'
import pg from 'pg'
import { DAYTIME_ZONE } from '../../../harness/daytimeZone'
import { signIn } from '../../../harness/signIn'
import type { Deployment } from '../../support/createDeployment'

export type Cluster = Awaited<ReturnType<typeof startCluster>>

/** Starts two API processes and two workers at once, on one empty database. */
export async function startCluster(deployment: Deployment, settings: Environment) {
  const startWorker = () => deployment.startProcess({ ...settings, PROCESS_ROLE: 'worker' })
  const startWorkers = () => Promise.all([startWorker(), startWorker()])
  const [additionalApi, , initialWorkers] = await Promise.all([
    deployment.startProcess({ ...settings, PROCESS_ROLE: 'api', PORT: '0' }),
    deployment.startProcess({ ...settings, PROCESS_ROLE: 'api' }),
    startWorkers(),
  ])
  if (!additionalApi.url) throw new Error('The additional API process logged no url')
  const apiUrls = [additionalApi.url, deployment.url] as const
  let workers = initialWorkers

  async function setPlan(email: string, plan: string) {
    const pool = new pg.Pool({ connectionString: deployment.environment.DATABASE_URL })
    await pool.query('UPDATE users SET plan = $1 WHERE email = $2', [plan, email])
    await pool.end()
  }

  return {
    /** Download links point to the second. */
    apiUrls,
    model: deployment.model,
    /** Returns one new account's session at each API process. */
    async createUser({ plan = 'free' } = {}) {
      const email = `${randomUUID()}@example.com`
      const session = await signIn(deployment, email, { timeZone: DAYTIME_ZONE.id })
      await setPlan(email, plan)
      return [createApiSession(apiUrls[0], session), createApiSession(apiUrls[1], session)] as const
    },
    async restartWorkers() {
      await Promise.all(workers.map((worker) => worker.stop()))
      workers = await startWorkers()
    },
  }
}

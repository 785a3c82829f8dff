import { exec } from 'node:child_process'
import { randomUUID } from 'node:crypto'
import { promisify } from 'node:util'
import { getSuccessBody } from '@memory-companion/dev/api/sendApiRequest'
import { startMailCatcher } from '@memory-companion/dev/mail/mailCatcher'
import { vi } from 'vitest'
import { signIn } from '../../harness/signIn'
import { createEchoResponse } from '../../loopback/startModelServer'
import { getTestCertificate } from '../support/getTestCertificate'
import { listAiStates, listMemoryIds, saveMemory } from './support/memoryRequests'
import { requireSetting } from './support/requireSetting'
import { saveDuringLongPoll } from './support/saveDuringLongPoll'
import { saveUntilFault } from './support/saveUntilFault'
import { POLL_OPTIONS, test } from './support/test'

const MAX_MAILS_PER_ADDRESS = 10

test.concurrent(
  'the API and the worker survive a PostgreSQL crash, and lose no acknowledged save',
  async ({ deployment, expect }) => {
    const DATABASE_URL = requireSetting('FAULT_DATABASE_URL')
    const pgCtl = requireSetting('FAULT_PG_CTL')
    const runPgCtl = (args: string) => promisify(exec)(`${pgCtl} ${args}`, { cwd: '/' })
    const getHealthStatus = async () => (await fetch(`${deployment.url}/health`)).status
    for (const PROCESS_ROLE of ['api', 'worker']) {
      await deployment.startProcess({ PROCESS_ROLE, DATABASE_URL, FREE_MAX_MEMORIES: 'unlimited' })
    }
    const user = await deployment.signIn(`${randomUUID()}@example.com`)
    // This opens the API's LISTEN connection.
    await saveDuringLongPoll(user, user)

    const load = await saveUntilFault(user, 20, () => runPgCtl('stop --mode=immediate'))
    const statusDuringOutage = await getHealthStatus().finally(() => runPgCtl('start'))

    expect(statusDuringOutage).toBe(503)
    expect(load.errorMessages).toEqual([expect.stringContaining('service_unavailable')])
    await expect.poll(getHealthStatus, POLL_OPTIONS).toBe(200)
    expect(await listMemoryIds(user)).toEqual(expect.arrayContaining(load.acknowledgedIds))
    await expect.poll(() => listAiStates(user), POLL_OPTIONS).toEqual(['done'])
    const { savedId, receivedIds } = await saveDuringLongPoll(user, user)
    expect(receivedIds).toContain(savedId)
  },
)

test.concurrent(
  'an SMTP outage affects only sign-in, and does not count towards the mail limit',
  async ({ deployment, expect, onTestFinished }) => {
    await deployment.startProcess({ PROCESS_ROLE: 'api' })
    const user = await deployment.signIn()

    await deployment.mail.close()

    for (let index = 0; index <= MAX_MAILS_PER_ADDRESS; index++) {
      await expect(deployment.signIn('ilse@example.com')).rejects.toThrow('mail_unavailable')
    }
    const id = await saveMemory(user)
    expect(await listMemoryIds(user)).toEqual([id])

    const smtpPort = Number(new URL(deployment.mail.smtpUrl).port)
    const mail = await startMailCatcher(await getTestCertificate(), smtpPort)
    onTestFinished(mail.close)
    const session = await signIn({ url: deployment.url, mail }, 'ilse@example.com')
    expect(session).toHaveProperty('accessToken')
  },
)

test.concurrent(
  'while the provider hangs Ask quotes without charge, and organizing resumes afterwards',
  async ({ deployment, expect }) => {
    const { model } = deployment
    model.setResponder(() => new Promise(() => {}))
    await deployment.startProcess()
    const user = await deployment.signIn()
    const id = await saveMemory(user, { text: 'Passport in the red suitcase' })
    const response = user.request('POST', '/v1/ask', { text: 'Where is the passport?' })
    await vi.waitUntil(() => model.requests.length >= 2, POLL_OPTIONS)

    model.setResponder(createEchoResponse)

    const answer = getSuccessBody(await response)
    expect(answer).toMatchObject({ answerType: 'quoted', citedMemoryIds: [id] })
    expect((await user.pullAll()).account.questionsToday).toBe(0)
    await expect.poll(() => listAiStates(user), POLL_OPTIONS).toEqual(['done'])
  },
)

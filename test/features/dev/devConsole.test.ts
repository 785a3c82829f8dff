import { once } from 'node:events'
import { get } from 'node:http'
import { startDevConsole } from '@memory-companion/dev/console/startDevConsole'
import { expect } from 'vitest'
import { test as harnessTest } from '../../harness/test'
import { createPushScenario } from '../reminders/reminderScenario'

const EMAIL = 'ilse@example.com'

const test = harnessTest.extend<{ consoleUrl: string }>({
  consoleUrl: async ({ harness }, use) => {
    const devConsole = await startDevConsole(harness, 0)
    await use(devConsole.url)
    await devConsole.close()
  },
})

function postForm(url: string, fields: Record<string, string>, origin = new URL(url).origin) {
  return fetch(url, { method: 'POST', headers: { origin }, body: new URLSearchParams(fields) })
}

async function fetchText(url: string) {
  return (await fetch(url)).text()
}

test('/mail.json lists the caught mail', async ({ harness, consoleUrl }) => {
  await harness.signIn(EMAIL)

  const response = await fetch(`${consoleUrl}/mail.json`)

  const text = expect.stringContaining(harness.readSignInMail(EMAIL).code)
  expect(await response.json()).toEqual([{ to: EMAIL, subject: expect.any(String), text }])
})

test('the page shows the sign-in link as a link', async ({ harness, consoleUrl }) => {
  await harness.signIn(EMAIL)

  expect(await fetchText(consoleUrl)).toContain(`<a href="${harness.readSignInMail(EMAIL).link}"`)
})

test('the page lists a push, with its title escaped', async ({ harness, consoleUrl }) => {
  await createPushScenario(harness, { title: 'Vet <b>' })

  await postForm(`${consoleUrl}/clock`, { seconds: '120' })

  expect(await fetchText(consoleUrl)).toContain('Vet &lt;b&gt;')
})

test('markup in a mail is escaped', async ({ harness, consoleUrl }) => {
  const markup = '"><img/src=x>'
  const text = `${markup}\nhttp://localhost/${markup}`
  await harness.services.mailer.sendMail({ to: EMAIL, subject: markup, text, html: markup })

  const html = await fetchText(consoleUrl)

  expect(html).toContain('&quot;&gt;&lt;img/src=x&gt;')
  expect(html).not.toContain('<img')
})

test('organizing fails after "Make it fail"', async ({ harness, consoleUrl }) => {
  const user = await harness.createUser()
  await user.saveMemory({ text: 'Garage remote in blue drawer' })

  await postForm(`${consoleUrl}/ai`, { isFailing: 'true' })
  await harness.runUntilIdle()
  for (const seconds of ['30', '120', '600']) await postForm(`${consoleUrl}/clock`, { seconds })

  expect((await user.pullAll()).memories).toMatchObject([{ aiState: 'failed' }])
})

test('organizing succeeds after "Make it recover"', async ({ harness, consoleUrl }) => {
  const user = await harness.createUser()
  await user.saveMemory({ text: 'Garage remote in blue drawer' })
  await postForm(`${consoleUrl}/ai`, { isFailing: 'true' })

  await postForm(`${consoleUrl}/ai`, { isFailing: 'false' })
  await harness.runUntilIdle()

  expect((await user.pullAll()).memories).toMatchObject([{ aiState: 'done' }])
})

test('organizing needs consent after "Make it external"', async ({ harness, consoleUrl }) => {
  const user = await harness.createUser()
  await user.saveMemory({ text: 'Garage remote in blue drawer' })

  await postForm(`${consoleUrl}/ai/external`, { isExternal: 'true' })
  await harness.runUntilIdle()

  expect((await user.pullAll()).memories).toMatchObject([{ aiState: 'done', aiSummary: null }])
})

test.for(['-30', 'soon', '1e300', ''])(
  'skipping "%s" seconds is rejected',
  async (seconds, { consoleUrl }) => {
    expect(await postForm(`${consoleUrl}/clock`, { seconds })).toMatchObject({ status: 400 })
  },
)

test('loading samples stops at the plan limit and reports it', async ({ harness, consoleUrl }) => {
  const user = await harness.createUser({ memoryCount: 99 })

  const response = await postForm(`${consoleUrl}/samples`, { email: user.email })

  expect(await response.text()).toContain('plan is full')
  expect((await user.pullAll()).memories).toHaveLength(100)
})

test('loading samples reports an unknown account', async ({ consoleUrl }) => {
  const response = await postForm(`${consoleUrl}/samples`, { email: EMAIL })

  expect(await response.text()).toContain('No account has that address')
})

test.for(['https://example.com', 'http://127.0.0.1:1', 'null'])(
  'a POST with Origin %s is rejected',
  async (origin, { harness, consoleUrl }) => {
    const startTime = harness.clock.now()

    const response = await postForm(`${consoleUrl}/clock`, { seconds: '30' }, origin)

    expect(response.status).toBe(403)
    expect(harness.clock.now()).toEqual(startTime)
  },
)

test('a request with a non-loopback Host header is rejected', async ({ consoleUrl }) => {
  const request = get(`${consoleUrl}/mail.json`, { headers: { host: 'example.com' } })

  const [response] = await once(request, 'response')

  expect(response.resume().statusCode).toBe(403)
})

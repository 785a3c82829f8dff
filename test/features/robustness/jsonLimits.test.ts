import { expect } from 'vitest'
import { test } from '../../harness/test'
import { readError } from '../server/support/readError'

const OVERSIZED_BODIES = {
  depth: '['.repeat(1_000_000) + ']'.repeat(1_000_000),
  'value count': JSON.stringify({ mutations: [{ args: { tags: Array(50_001).fill(0) } }] }),
}

for (const [limitName, body] of Object.entries(OVERSIZED_BODIES)) {
  test(`a body over the ${limitName} limit is rejected`, async ({ harness }) => {
    const { accessToken } = await harness.signIn('ada@example.com')
    const headers = { authorization: `Bearer ${accessToken}`, 'content-type': 'application/json' }

    const response = await fetch(`${harness.url}/v1/sync/push`, { method: 'POST', headers, body })

    expect(await readError(response)).toEqual({ status: 413, code: 'payload_too_large' })
  })
}

test('brackets and escapes inside a string do not count as nesting', async ({ harness }) => {
  const user = await harness.createUser()
  const text = `\\" ${'[{'.repeat(100)} \\`

  await user.saveMemory({ text, note: text })

  expect((await user.pullAll()).memories).toMatchObject([{ text, note: text }])
})

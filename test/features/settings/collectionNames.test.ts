import { expect } from 'vitest'
import { test } from '../../harness/test'
import { saveCollection } from '../server/support/syncRequests'

test.for([
  { length: 0, expectedError: 'invalid_input' },
  { length: 1, expectedError: undefined },
  { length: 60, expectedError: undefined },
  { length: 61, expectedError: 'invalid_input' },
])(
  'the server checks a collection name of length $length',
  async ({ length, expectedError }, { harness }) => {
    const user = await harness.createUser()
    const id = await saveCollection(user)

    const result = await user.pushMutation('collection.rename', { id, name: 'x'.repeat(length) })

    expect(result.error).toBe(expectedError)
  },
)

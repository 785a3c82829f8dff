import { execFile } from 'node:child_process'
import { fileURLToPath } from 'node:url'
import { promisify } from 'node:util'
import { expect } from 'vitest'
import { test } from '../../harness/test'

const ENTRY_PATH = fileURLToPath(
  new URL('../../../production/src/finishRestore.ts', import.meta.url),
)

test('the production command changes the epoch and revokes the sessions', async ({ harness }) => {
  const { epoch, email } = await harness.signIn('ada@example.com')

  const { stdout } = await promisify(execFile)(process.execPath, ['--import', 'tsx', ENTRY_PATH], {
    env: { ...process.env, DATABASE_URL: harness.databaseUrl },
  })

  expect(stdout).toContain('revoked 1 session(s)')
  expect((await harness.signIn(email)).epoch).not.toBe(epoch)
})

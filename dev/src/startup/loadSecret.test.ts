import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { expect, onTestFinished, test } from 'vitest'
import { loadSecret } from './loadSecret'

function createSecretPath() {
  const directory = mkdtempSync(join(tmpdir(), 'memory-companion-'))
  onTestFinished(() => rmSync(directory, { recursive: true }))
  return join(directory, '.data', 'token-secret')
}

test('a secret survives a restart', () => {
  const path = createSecretPath()
  const generatedSecret = loadSecret(path)

  expect(loadSecret(path)).toBe(generatedSecret)
})

test('each installation has its own secret', () => {
  expect(loadSecret(createSecretPath())).not.toBe(loadSecret(createSecretPath()))
})

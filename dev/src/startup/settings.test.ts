import { readFileSync } from 'node:fs'
import { join } from 'node:path'
import { parseEnv } from 'node:util'
import { expect, test } from 'vitest'
import { parseSettings, ROOT_DIRECTORY } from './settings'

test('an empty variable takes the default', () => {
  expect(parseSettings({ DATABASE_URL: '', PORT: '' })).toMatchObject({
    DATABASE_URL: 'postgres://localhost/memory_companion',
    PORT: 3000,
  })
})

test('a copy of .env.example gives the defaults', () => {
  const variables = parseEnv(readFileSync(join(ROOT_DIRECTORY, '.env.example'), 'utf8'))

  expect(parseSettings({ ...variables })).toEqual(parseSettings({}))
})

test('a relative directory is resolved from the repository root', () => {
  expect(parseSettings({ MEDIA_DIR: 'photos' }).MEDIA_DIR).toBe(join(ROOT_DIRECTORY, 'photos'))
})

test.for([
  ['DATABASE_URL', 'localhost:5432'],
  ['DATABASE_URL', 'not a URL'],
  ['DATABASE_URL', 'postgres://localhost'],
  ['PORT', 'http'],
  ['DEV_CONSOLE_PORT', '70000'],
  ['PUBLIC_URL', '192.168.1.20'],
  ['AI_PROVIDER', 'unknown'],
] as const)('%s=%s is rejected by name', ([name, value]) => {
  expect(() => parseSettings({ [name]: value })).toThrow(`${name} is invalid. Set it to `)
})

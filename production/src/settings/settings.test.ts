import { fileURLToPath } from 'node:url'
import { DEFAULT_PLAN_LIMITS } from '@memory-companion/domain/account'
import { expect, test } from 'vitest'
import { z } from 'zod'
import { createAiProvider } from '../services/ai'
import { parseSettingGroups } from './parseSettingGroups'
import { parseSettings } from './settings'
import { createOptionalGroupSchema } from './settingSchemas'

const READABLE_FILE = fileURLToPath(import.meta.url)
const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgres://memory@localhost/memory_companion',
  PUBLIC_URL: 'https://memories.example.com/',
  MEDIA_DIR: 'media',
  TOKEN_SECRET: 't'.repeat(32),
  MEDIA_SECRET: 'm'.repeat(32),
  SMTP_URL: 'smtp://smtp.example.com:587',
  MAIL_FROM: 'hello@example.com',
  AI_PROVIDER: 'openai-compatible',
  AI_BASE_URL: 'https://models.example.com/v1',
  AI_MODEL: 'model',
}
const ENVIRONMENT = { ...REQUIRED_VARIABLES, TRUSTED_PROXIES: '127.0.0.1, 10.0.0.0/8' }

test.for(Object.keys(REQUIRED_VARIABLES))('an empty environment is reported to lack %s', (name) => {
  expect(() => parseSettings({})).toThrow(`${name} is missing`)
})

test('an empty variable counts as unset', () => {
  expect(() => parseSettings({ ...ENVIRONMENT, AI_MODEL: '' })).toThrow('AI_MODEL is missing')
})

test.for([
  ['DATABASE_URL', 'localhost:5432'],
  ['PUBLIC_URL', 'http://memories.example.com'],
  ['PUBLIC_URL', 'https://example.com/memories'],
  ['TOKEN_SECRET', 'short'],
  ['SMTP_URL', 'smtp.example.com'],
  ['AI_PROVIDER', 'fake'],
  ['AI_BASE_URL', 'http://models.example.com/v1'],
  ['AI_BASE_URL', 'not a URL'],
  ['PORT', '70000'],
  ['PROCESS_ROLE', 'web'],
  ['TRUSTED_PROXIES', 'true'],
  ['TLS_CERT_FILE', `${READABLE_FILE}.missing`],
  ['FREE_MAX_MEMORIES', '-1'],
  ['SENTRY_DSN', 'https://sentry.example.com'],
  ['WEB_SENTRY_DSN', 'https://key@sentry.example.com/"/1'],
] as const)('%s=%s is rejected by name', ([name, value]) => {
  expect(() => parseSettings({ ...ENVIRONMENT, [name]: value })).toThrow(`${name} is invalid`)
})

test('the error does not contain the value', () => {
  const environment = { ...ENVIRONMENT, DATABASE_URL: 'mysql://memory:hunter2@localhost/memory' }

  expect(() => parseSettings(environment)).toThrow(
    expect.objectContaining({ message: expect.not.stringContaining('hunter2') }),
  )
})

test('the API needs TLS files or a trusted proxy', () => {
  expect(() => parseSettings(REQUIRED_VARIABLES)).toThrow(
    /TLS_CERT_FILE is missing.*TRUSTED_PROXIES/,
  )
})

test('a worker needs neither TLS files nor a trusted proxy', () => {
  expect(() => parseSettings({ ...REQUIRED_VARIABLES, PROCESS_ROLE: 'worker' })).not.toThrow()
})

test.for([
  ['TLS_CERT_FILE', 'TLS_KEY_FILE'],
  ['TLS_KEY_FILE', 'TLS_CERT_FILE'],
] as const)('%s needs %s', ([name, missingName]) => {
  expect(() => parseSettings({ ...ENVIRONMENT, [name]: READABLE_FILE })).toThrow(
    `${missingName} is missing`,
  )
})

test('plan limits can be lifted or changed, and otherwise keep their defaults', () => {
  const limits = { FREE_MAX_MEMORIES: 'unlimited', FREE_MAX_QUESTIONS_PER_DAY: '50' }

  expect(parseSettings({ ...ENVIRONMENT, ...limits }).planLimits).toEqual({
    free: { maxMemories: null, maxQuestionsPerDay: 50 },
    paid: DEFAULT_PLAN_LIMITS.paid,
  })
})

test.for([
  [{}, 'models.example.com'],
  [{ AI_PROVIDER_NAME: 'Example AI' }, 'Example AI'],
  [{ AI_SELF_HOSTED: 'true' }, null],
] as const)('with %j the name for AI consent is %s', async ([variables, expected]) => {
  const ai = await createAiProvider(parseSettings({ ...ENVIRONMENT, ...variables }).ai)

  expect(ai.externalName).toBe(expected)
})

const OPTIONAL_GROUPS = {
  store: createOptionalGroupSchema(z.object({ STORE_ID: z.string(), STORE_KEY: z.string() })),
}

test('an optional service with no variable set is null', () => {
  expect(parseSettingGroups(OPTIONAL_GROUPS, { PORT: '443' })).toEqual({ store: null })
})

test('a partly configured optional service names what it lacks', () => {
  expect(() => parseSettingGroups(OPTIONAL_GROUPS, { STORE_ID: '1' })).toThrow(
    'STORE_KEY is missing',
  )
})

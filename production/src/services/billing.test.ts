import { generateKeyPairSync, randomUUID } from 'node:crypto'
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { rootCertificates } from 'node:tls'
import { afterAll, expect, test } from 'vitest'
import { parseSettingGroups, type Environment } from '../settings/parseSettingGroups'
import { appStoreSettingsSchema, createBilling, googlePlaySettingsSchema } from './billing'

const directory = mkdtempSync(join(tmpdir(), 'billing-settings-'))
afterAll(() => rmSync(directory, { recursive: true }))

const PUBLIC_URL = 'https://memories.example.com'
const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' })
const PRIVATE_KEY_PEM = privateKey.export({ type: 'pkcs8', format: 'pem' }).toString()
const LEGAL_VARIABLES = {
  TERMS_URL: `${PUBLIC_URL}/terms`,
  PRIVACY_POLICY_URL: `${PUBLIC_URL}/privacy`,
}
const APP_STORE_VARIABLES = {
  APP_STORE_BUNDLE_ID: 'com.example.app',
  APP_STORE_APPLE_ID: '1234567890',
  APP_STORE_ISSUER_ID: randomUUID(),
  APP_STORE_KEY_ID: 'ABCDE12345',
  APP_STORE_KEY_FILE: createFile(PRIVATE_KEY_PEM),
  APP_STORE_ROOT_CERT_FILES: rootCertificates.slice(0, 2).map(createFile).join(),
  APP_STORE_PRODUCT_IDS: 'plus_monthly, plus_yearly',
}
const ENVIRONMENT = {
  ...LEGAL_VARIABLES,
  ...APP_STORE_VARIABLES,
  GOOGLE_PLAY_PACKAGE: 'com.example.app',
  GOOGLE_PLAY_KEY_FILE: createFile(
    JSON.stringify({ client_email: 'api@example.com', private_key: PRIVATE_KEY_PEM }),
  ),
  GOOGLE_PLAY_PUSH_ACCOUNT: 'push@example.com',
  GOOGLE_PLAY_PRODUCT_IDS: 'plus',
}

function createFile(content: string) {
  const path = join(directory, randomUUID())
  writeFileSync(path, content)
  return path
}

function parseBillingSettings(environment: Environment) {
  const groups = { appStore: appStoreSettingsSchema, googlePlay: googlePlaySettingsSchema }
  return parseSettingGroups(groups, environment)
}

test('billing is off without a store', async () => {
  expect(await createBilling(parseBillingSettings(LEGAL_VARIABLES), PUBLIC_URL)).toBeNull()
})

test('one store does not require the other', () => {
  expect(parseBillingSettings({ ...LEGAL_VARIABLES, ...APP_STORE_VARIABLES }).googlePlay).toBeNull()
})

test('each store gets its own products', async () => {
  const billing = await createBilling(parseBillingSettings(ENVIRONMENT), PUBLIC_URL)

  expect(billing?.stores).toMatchObject({
    appStore: { productIds: ['plus_monthly', 'plus_yearly'] },
    googlePlay: { productIds: ['plus'] },
  })
})

test.for(Object.keys(ENVIRONMENT))('a store requires %s', (name) => {
  expect(() => parseBillingSettings({ ...ENVIRONMENT, [name]: '' })).toThrow(`${name} is missing`)
})

test.for(['APP_STORE_KEY_FILE', 'APP_STORE_ROOT_CERT_FILES', 'GOOGLE_PLAY_KEY_FILE'])(
  '%s with other content is invalid',
  (name) => {
    const environment = { ...ENVIRONMENT, [name]: createFile('other content') }

    expect(() => parseBillingSettings(environment)).toThrow(`${name} is invalid`)
  },
)

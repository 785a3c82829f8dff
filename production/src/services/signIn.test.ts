import { generateKeyPairSync } from 'node:crypto'
import { mkdtemp, rm, writeFile } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { fileURLToPath } from 'node:url'
import { expect, test } from 'vitest'
import { androidLinkSettingsSchema, iosLinkSettingsSchema } from '../settings/appLinkSettings'
import { parseSettingGroups } from '../settings/parseSettingGroups'
import { appleSignInSettingsSchema, googleSignInSettingsSchema } from './signIn'

const GROUPS = {
  apple: appleSignInSettingsSchema,
  google: googleSignInSettingsSchema,
  iosLinks: iosLinkSettingsSchema,
  androidLinks: androidLinkSettingsSchema,
}

test('every group is optional', () => {
  expect(parseSettingGroups(GROUPS, {})).toEqual({
    apple: null,
    google: null,
    iosLinks: {},
    androidLinks: null,
  })
})

test.for([
  ['APPLE_SIGN_IN_TEAM_ID', 'team'],
  ['APPLE_SIGN_IN_KEY_FILE', fileURLToPath(import.meta.url)],
  ['GOOGLE_WEB_CLIENT_ID', 'client-secret'],
  ['APP_LINK_IOS_APP_ID', 'com.example.app'],
  ['APP_LINK_ANDROID_FINGERPRINTS', 'AB:CD'],
] as const)('an invalid %s is rejected by name', ([name, value]) => {
  expect(() => parseSettingGroups(GROUPS, { [name]: value })).toThrow(
    `${name} is invalid. Expected`,
  )
})

test("Apple's key is loaded from its .p8 file", async ({ onTestFinished }) => {
  const directory = await mkdtemp(join(tmpdir(), 'apple-key-'))
  onTestFinished(() => rm(directory, { recursive: true }))
  const keyPath = join(directory, 'AuthKey.p8')
  const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' })
  await writeFile(keyPath, privateKey.export({ type: 'pkcs8', format: 'pem' }))

  const { apple } = parseSettingGroups(GROUPS, {
    APPLE_SIGN_IN_CLIENT_ID: 'com.example.app',
    APPLE_SIGN_IN_TEAM_ID: 'TEAM123456',
    APPLE_SIGN_IN_KEY_ID: 'KEY1234567',
    APPLE_SIGN_IN_KEY_FILE: keyPath,
  })

  expect(apple?.APPLE_SIGN_IN_KEY_FILE.equals(privateKey)).toBe(true)
})

test('Android fingerprints are converted to upper case', () => {
  const fingerprint = Array(32).fill('ab').join(':')

  const { androidLinks } = parseSettingGroups(GROUPS, {
    APP_LINK_ANDROID_PACKAGE: 'com.example.app',
    APP_LINK_ANDROID_FINGERPRINTS: fingerprint,
  })

  expect(androidLinks?.certificateFingerprints).toEqual([fingerprint.toUpperCase()])
})

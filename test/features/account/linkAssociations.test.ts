import { expect } from 'vitest'
import { test } from '../../harness/test'

const IOS_PATH = '/.well-known/apple-app-site-association'
const ANDROID_PATH = '/.well-known/assetlinks.json'
const linkAssociations = {
  iosAppId: 'TEAM123456.com.example.app',
  android: { packageName: 'com.example.app', certificateFingerprints: ['AB:CD'] },
}

test('iOS may open only the sign-in link', async ({ createHarness }) => {
  const { url } = await createHarness({ config: { linkAssociations } })

  const response = await fetch(url + IOS_PATH)

  expect(response.headers.get('content-type')).toMatch(/^application\/json/)
  expect(await response.json()).toEqual({
    applinks: {
      details: [{ appIDs: ['TEAM123456.com.example.app'], components: [{ '/': '/sign-in/link' }] }],
    },
  })
})

test("Android receives the app's package and fingerprints", async ({ createHarness }) => {
  const { url } = await createHarness({ config: { linkAssociations } })

  const response = await fetch(url + ANDROID_PATH)

  expect(await response.json()).toEqual([
    {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: 'com.example.app',
        sha256_cert_fingerprints: ['AB:CD'],
      },
    },
  ])
})

test.for([IOS_PATH, ANDROID_PATH])('%s is absent by default', async (path, { harness }) => {
  expect((await fetch(harness.url + path)).status).toBe(404)
})

import { afterAll, beforeAll, describe, expect, test } from 'vitest'
import { listAndroidPermissions } from './support/listAndroidPermissions'
import { runPrebuild, type NativeProject } from './support/runPrebuild'

const IOS_APP_DIRECTORY = 'ios/MemoryCompanion'
const IOS_WIDGET_DIRECTORY = 'ios/ExpoWidgetsTarget'
const IOS_SHARE_DIRECTORY = 'ios/expo-sharing-extension'
const ANDROID_DIRECTORY = 'android/app/src/main'

let project: NativeProject

const readInfoPlist = () => project.readPlist(`${IOS_APP_DIRECTORY}/Info.plist`)
const readEntitlements = () =>
  project.readPlist(`${IOS_APP_DIRECTORY}/MemoryCompanion.entitlements`)
const readXcodeProject = () => project.readText(`${IOS_APP_DIRECTORY}.xcodeproj/project.pbxproj`)
const readManifest = () => project.readXml(`${ANDROID_DIRECTORY}/AndroidManifest.xml`)
const readMainActivity = () =>
  project.readText(`${ANDROID_DIRECTORY}/java/com/memorycompanion/app/MainActivity.kt`)

function listIosUrlSchemes() {
  return readInfoPlist().CFBundleURLTypes.flatMap((urlType: any) => urlType.CFBundleURLSchemes)
}

async function listAndroidLinks() {
  const [mainActivity] = (await readManifest()).application[0].activity
  return mainActivity['intent-filter'].flatMap((filter: any) =>
    (filter.data ?? []).map(({ $: attributes }: any) => ({
      scheme: attributes['android:scheme'],
      host: attributes['android:host'],
      path: attributes['android:path'],
      autoVerify: filter.$?.['android:autoVerify'],
    })),
  )
}

describe('with the default settings', () => {
  beforeAll(async () => {
    project = await runPrebuild({ EXPO_PUBLIC_API_URL: 'http://127.0.0.1:3000' })
  })
  afterAll(() => project.deleteDirectory())

  describe('iOS', () => {
    test('the app embeds the widget extension', () => {
      expect(readXcodeProject()).toContain('ExpoWidgetsTarget.appex in Embed Foundation Extensions')
    })

    test('the extension declares the widget in the medium size', () => {
      const source = project.readText(`${IOS_WIDGET_DIRECTORY}/CaptureWidget.swift`)

      expect(source).toContain('.supportedFamilies([.systemMedium])')
    })

    test('the app and the extension share an app group', () => {
      const expected = {
        'com.apple.security.application-groups': ['group.com.memorycompanion.app'],
      }

      expect(readEntitlements()).toMatchObject(expected)
      expect(project.readPlist(`${IOS_WIDGET_DIRECTORY}/ExpoWidgetsTarget.entitlements`)).toEqual(
        expected,
      )
    })

    test('the extension bundles its own privacy manifest and four string tables', () => {
      const target = /isa = PBXNativeTarget;[^}]+\bname = "?ExpoWidgetsTarget[^}]+/.exec(
        readXcodeProject(),
      )
      const phaseId = /(\w+) \/\* Resources/.exec(target?.[0] ?? '')?.[1]
      const phase = new RegExp(`${phaseId} /\\* Resources \\*/ = [^}]+`).exec(readXcodeProject())
      const extensionFileNames = phase?.[0].match(/\S+(?= in Resources)/g)

      expect(extensionFileNames).toEqual([
        'PrivacyInfo.xcprivacy',
        ...Array(4).fill('Localizable.strings'),
      ])
    })

    test('the widget description is translated', () => {
      const source = project.readText(`${IOS_WIDGET_DIRECTORY}/CaptureWidget.swift`)
      const key = /\.description\((".+")\)/.exec(source)?.[1]

      expect(project.readText(`${IOS_WIDGET_DIRECTORY}/de.lproj/Localizable.strings`)).toContain(
        `${key} = "Merk dir etwas`,
      )
    })

    test('the app registers the scheme of the widget links', () => {
      expect(listIosUrlSchemes()).toContain('memorycompanion')
    })

    test('the app embeds the share extension', () => {
      const phases = readXcodeProject().match(/isa = PBXCopyFilesBuildPhase;[^}]+/g) ?? []

      expect(phases.filter((phase) => phase.includes('expo-sharing-extension.appex'))).toHaveLength(
        1,
      )
    })

    test("the share extension has the app's name, and accepts text, a link and photos", () => {
      expect(project.readPlist(`${IOS_SHARE_DIRECTORY}/Info.plist`)).toMatchObject({
        CFBundleDisplayName: 'Memory Companion',
        MainTargetUrlScheme: 'memorycompanion',
        NSExtension: {
          NSExtensionAttributes: {
            NSExtensionActivationRule: {
              NSExtensionActivationSupportsText: true,
              NSExtensionActivationSupportsWebURLWithMaxCount: 1,
              NSExtensionActivationSupportsImageWithMaxCount: 500,
            },
          },
        },
      })
    })

    test('the app reads shares from the app group that the share extension writes', () => {
      const groupId = 'group.com.memorycompanion.app'

      expect(project.readPlist(`${IOS_SHARE_DIRECTORY}/Info.plist`).AppGroupId).toBe(groupId)
      expect(readInfoPlist().ExpoShareIntoAppGroupId).toBe(groupId)
    })

    test('the app may schedule the background task', () => {
      expect(readInfoPlist()).toMatchObject({
        UIBackgroundModes: expect.arrayContaining(['processing']),
        BGTaskSchedulerPermittedIdentifiers: ['com.expo.modules.backgroundtask.processing'],
      })
    })

    test('the app declares exactly the permissions that it uses', () => {
      const keys = Object.keys(readInfoPlist()).filter((key) => key.endsWith('UsageDescription'))

      expect(keys.sort()).toEqual([
        'NSCameraUsageDescription',
        // expo-dev-client adds this key, and a build phase that removes it from release builds.
        'NSLocalNetworkUsageDescription',
        'NSLocationWhenInUseUsageDescription',
        'NSPhotoLibraryUsageDescription',
      ])
    })

    test.each([
      'NSCameraUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ])('%s has a different text in each language', (key) => {
      const texts = ['en', 'es', 'de', 'fr'].flatMap((language) =>
        project
          .readText(`${IOS_APP_DIRECTORY}/Supporting/${language}.lproj/InfoPlist.strings`)
          .split('\n')
          .filter((line) => line.startsWith(`${key} = `)),
      )

      expect(new Set(texts).size).toBe(4)
    })

    test('the entitlements are push, Apple sign-in and the app group', () => {
      expect(Object.keys(readEntitlements()).sort()).toEqual([
        'aps-environment',
        'com.apple.developer.applesignin',
        'com.apple.security.application-groups',
      ])
    })

    test('the privacy manifest declares the collected data, the app group and no tracking', () => {
      expect(project.readPlist(`${IOS_APP_DIRECTORY}/PrivacyInfo.xcprivacy`)).toMatchObject({
        NSPrivacyTracking: false,
        NSPrivacyCollectedDataTypes: expect.arrayContaining([
          expect.objectContaining({
            NSPrivacyCollectedDataType: 'NSPrivacyCollectedDataTypePreciseLocation',
          }),
        ]),
        NSPrivacyAccessedAPITypes: expect.arrayContaining([
          {
            NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryUserDefaults',
            NSPrivacyAccessedAPITypeReasons: ['1C8F.1', 'CA92.1'],
          },
        ]),
      })
    })

    test('Google sign-in is not configured', () => {
      expect(listIosUrlSchemes()).not.toContainEqual(expect.stringContaining('google'))
    })
  })

  describe('Android', () => {
    test('the app declares the widget receiver', async () => {
      const [application] = (await readManifest()).application

      expect(application.receiver).toMatchObject([
        {
          $: { 'android:name': '.widget.CaptureWidget' },
          'meta-data': [{ $: { 'android:resource': '@xml/widgetprovider_capturewidget' } }],
        },
      ])
    })

    test.each([
      ['values', 'Save something'],
      ['values-b+de', 'Merk dir etwas'],
    ])('%s has the widget description', async (directoryName, expectedText) => {
      const strings = await project.readXml(`${ANDROID_DIRECTORY}/res/${directoryName}/strings.xml`)

      expect(strings.string).toContainEqual({
        $: { name: 'widget_description' },
        _: expect.stringContaining(expectedText),
      })
    })

    test('the app registers the scheme of the widget links', async () => {
      expect(await listAndroidLinks()).toContainEqual({ scheme: 'memorycompanion' })
    })

    test.each([
      ['android.intent.action.SEND', ['text/plain', 'image/*']],
      ['android.intent.action.SEND_MULTIPLE', ['image/*']],
    ])('the app receives %s', async (action, expectedTypes) => {
      const [mainActivity] = (await readManifest()).application[0].activity

      expect(mainActivity['intent-filter']).toContainEqual(
        expect.objectContaining({
          action: [{ $: { 'android:name': action } }],
          data: expectedTypes.map((type) => ({ $: { 'android:mimeType': type } })),
        }),
      )
    })

    test('the background task modules are linked', async () => {
      const args = ['resolve', '--platform', 'android', '--json']
      const { modules } = JSON.parse(await project.runCommand('expo-modules-autolinking', args))

      expect(modules.map((module: any) => module.packageName)).toEqual(
        expect.arrayContaining(['expo-background-task', 'expo-task-manager']),
      )
    })

    test('a server without HTTPS gets no app link', async () => {
      expect(await listAndroidLinks()).not.toContainEqual(
        expect.objectContaining({ host: expect.any(String) }),
      )
    })

    test('the app and its packages declare exactly the permissions that it uses', async () => {
      expect(await listAndroidPermissions(project)).toEqual([
        'android.permission.ACCESS_COARSE_LOCATION',
        'android.permission.ACCESS_FINE_LOCATION',
        'android.permission.ACCESS_NETWORK_STATE',
        'android.permission.CAMERA',
        'android.permission.INTERNET',
        'android.permission.POST_NOTIFICATIONS',
        'android.permission.RECEIVE_BOOT_COMPLETED',
        'android.permission.SCHEDULE_EXACT_ALARM',
        'android.permission.VIBRATE',
        'android.permission.WRITE_EXTERNAL_STORAGE',
        'com.android.vending.BILLING',
      ])
    })

    test('a restored activity discards its intent before the libraries read it', () => {
      expect(readMainActivity()).toMatch(/fun onCreate\(.+makeMainActivity.+super\.onCreate/s)
    })

    test("a new intent becomes the activity's intent", () => {
      expect(readMainActivity()).toMatch(/fun onNewIntent\(.+\) \{\s+setIntent\(intent\)/)
    })

    test('the app is excluded from cloud backups', async () => {
      expect((await readManifest()).application[0].$['android:allowBackup']).toBe('false')
    })

    test('the storage permission ends at Android 9', async () => {
      expect((await readManifest())['uses-permission']).toContainEqual({
        $: expect.objectContaining({
          'android:name': 'android.permission.WRITE_EXTERNAL_STORAGE',
          'android:maxSdkVersion': '28',
        }),
      })
    })
  })
})

describe('with release settings', () => {
  beforeAll(async () => {
    project = await runPrebuild({
      APPLICATION_ID: 'com.example.memories',
      EXPO_PUBLIC_API_URL: 'https://memories.example.com',
      EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: '1234-abcd.apps.googleusercontent.com',
    })
  })
  afterAll(() => project.deleteDirectory())

  test('the widget extension is named after APPLICATION_ID', () => {
    expect(readXcodeProject()).toContain(
      'PRODUCT_BUNDLE_IDENTIFIER = "com.example.memories.widgets"',
    )
  })

  test('iOS accepts universal links from the server host', () => {
    expect(readEntitlements()).toMatchObject({
      'com.apple.developer.associated-domains': ['applinks:memories.example.com'],
    })
  })

  test('Android verifies an app link for the sign-in path only', async () => {
    const webLinks = (await listAndroidLinks()).filter((link: any) => link.host)

    expect(webLinks).toEqual([
      { scheme: 'https', host: 'memories.example.com', path: '/sign-in/link', autoVerify: 'true' },
    ])
  })

  test('iOS registers the reversed Google client id as a scheme', () => {
    expect(listIosUrlSchemes()).toContain('com.googleusercontent.apps.1234-abcd')
  })
})

test('an invalid setting stops the prebuild and is named', async () => {
  await expect(runPrebuild({ EXPO_PUBLIC_API_URL: 'memories.example.com' })).rejects.toThrow(
    /Invalid build settings:.*EXPO_PUBLIC_API_URL/s,
  )
})

import { readFileSync, writeFileSync } from 'node:fs'
import path from 'node:path'
import { withFinalizedMod, type ConfigPlugin } from 'expo/config-plugins'
import plist, { type PlistObject } from 'plist'
import type { PluginList } from './pluginList'

/** The name that expo-sharing gives the extension's target and directory. */
const TARGET_NAME = 'expo-sharing-extension'
const MAX_SHARED_PHOTO_COUNT = 500

export function createSharingPlugins(applicationId: string): PluginList {
  const ios = {
    enabled: true,
    extensionBundleIdentifier: `${applicationId}.share`,
    appGroupId: `group.${applicationId}`,
    activationRule: {
      supportsText: true,
      supportsWebUrlWithMaxCount: 1,
      supportsImageWithMaxCount: MAX_SHARED_PHOTO_COUNT,
    },
  }
  const android = {
    enabled: true,
    singleShareMimeTypes: ['text/plain', 'image/*'],
    multipleShareMimeTypes: ['image/*'],
  }
  return [['expo-sharing', { ios, android }]]
}

/** expo-sharing has no option for the iOS extension's display name, and uses `TARGET_NAME`. */
export const withShareExtensionName: ConfigPlugin = (config) =>
  withFinalizedMod(config, [
    'ios',
    (modConfig) => {
      const filePath = path.join(
        modConfig.modRequest.platformProjectRoot,
        TARGET_NAME,
        'Info.plist',
      )
      const infoPlist = plist.parse(readFileSync(filePath, 'utf8')) as PlistObject
      writeFileSync(filePath, plist.build({ ...infoPlist, CFBundleDisplayName: config.name }))
      return modConfig
    },
  ])

import { mkdirSync, writeFileSync } from 'node:fs'
import path from 'node:path'
import plist from 'plist'
import { LANGUAGES } from '@memory-companion/domain/account'
import {
  AndroidConfig,
  IOSConfig,
  withStringsXml,
  withXcodeProject,
  type ConfigPlugin,
} from 'expo/config-plugins'
import { widgetMessages } from '../src/locales/widgetMessages'
import { privacyManifest } from './privacyManifest'
import { WIDGET_DESCRIPTION_RESOURCE } from './widgetPlugins'

/** The name that expo-widgets gives the extension's target, group and directory. */
const TARGET_NAME = 'ExpoWidgetsTarget'

/** The used part of the untyped `xcode` package. */
interface XcodeProject {
  findTargetKey(name: string): string | null
  buildPhase(name: string, targetUuid: string): string | undefined
  addBuildPhase(filePaths: string[], type: string, name: string, targetUuid: string): void
}

/**
 * Adds what the widget plugins have no option for: the translated description in the widget picker,
 * and the iOS extension's privacy manifest. Apply it before expo-widgets, as mods run in reverse.
 */
export const withWidgetResources: ConfigPlugin = (config) =>
  withIosExtensionResources(withAndroidDefaultDescription(config))

const withAndroidDefaultDescription: ConfigPlugin = (config) =>
  withStringsXml(config, (modConfig) => {
    const description = AndroidConfig.Resources.buildResourceItem({
      name: WIDGET_DESCRIPTION_RESOURCE,
      value: widgetMessages.en.description,
    })
    modConfig.modResults = AndroidConfig.Strings.setStringItem([description], modConfig.modResults)
    return modConfig
  })

const withIosExtensionResources: ConfigPlugin = (config) =>
  withXcodeProject(config, (modConfig) => {
    const project = modConfig.modResults as XcodeProject
    const targetUuid = project.findTargetKey(TARGET_NAME)
    if (!targetUuid) throw new Error(`Xcode target ${TARGET_NAME} does not exist`)
    if (!project.buildPhase('Resources', targetUuid)) {
      project.addBuildPhase([], 'PBXResourcesBuildPhase', 'Resources', targetUuid)
    }

    for (const { relativePath, content } of listExtensionResources()) {
      const filePath = path.join(
        modConfig.modRequest.platformProjectRoot,
        TARGET_NAME,
        relativePath,
      )
      mkdirSync(path.dirname(filePath), { recursive: true })
      writeFileSync(filePath, content)

      const groupName = path.posix.dirname(`${TARGET_NAME}/${relativePath}`)
      IOSConfig.XcodeUtils.ensureGroupRecursively(project, groupName)
      IOSConfig.XcodeUtils.addResourceFileToGroup({
        project,
        targetUuid,
        groupName,
        filepath: relativePath,
        isBuildFile: true,
      })
    }
    return modConfig
  })

function listExtensionResources(): { relativePath: string; content: string }[] {
  const { NSPrivacyAccessedAPITypes } = privacyManifest
  return [
    { relativePath: 'PrivacyInfo.xcprivacy', content: plist.build({ NSPrivacyAccessedAPITypes }) },
    // SwiftUI uses the English literal in the generated source as the lookup key.
    ...LANGUAGES.map((language) => ({
      relativePath: `${language}.lproj/Localizable.strings`,
      content: `"${widgetMessages.en.description}" = "${widgetMessages[language].description}";\n`,
    })),
  ]
}

import { existsSync } from 'node:fs'
import path from 'node:path'
import type { NativeProject } from './runPrebuild'

const MANIFEST_PATH = 'src/main/AndroidManifest.xml'

/** Merges the app's and the linked packages' permissions as Gradle does. Maven artifacts are omitted. */
export async function listAndroidPermissions(project: NativeProject) {
  const libraryManifestPaths = (await listLibraryDirectories(project))
    .map((directory) => path.join(directory, MANIFEST_PATH))
    .filter((manifestPath) => existsSync(manifestPath))

  const names = new Set<string>()
  for (const manifestPath of [...libraryManifestPaths, `android/app/${MANIFEST_PATH}`]) {
    const manifest = await project.readXml(manifestPath)
    for (const { $: attributes } of manifest['uses-permission'] ?? []) {
      if (attributes['tools:node'] === 'remove') names.delete(attributes['android:name'])
      else names.add(attributes['android:name'])
    }
  }
  return [...names].sort()
}

async function listLibraryDirectories(project: NativeProject): Promise<string[]> {
  async function runAutolinking(command: string) {
    const args = [command, '--platform', 'android', '--json']
    return JSON.parse(await project.runCommand('expo-modules-autolinking', args))
  }

  const { modules } = await runAutolinking('resolve')
  const { dependencies } = await runAutolinking('react-native-config')
  return [
    ...modules.flatMap((expoModule: any) => expoModule.projects ?? []),
    ...Object.values(dependencies).map((dependency: any) => dependency.platforms.android),
  ].map((library) => library.sourceDir)
}

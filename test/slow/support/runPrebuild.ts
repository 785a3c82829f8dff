import { execFile } from 'node:child_process'
import { readFileSync } from 'node:fs'
import { cp, mkdtemp, rm, symlink } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { promisify } from 'node:util'
import plist from 'plist'
import { parseStringPromise } from 'xml2js'

const REPOSITORY_DIRECTORY = path.join(import.meta.dirname, '../../..')
const APP_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'app')

export type NativeProject = Awaited<ReturnType<typeof runPrebuild>>

/** Generates the iOS and Android projects from a scratch copy of the app. It needs no SDK. */
export async function runPrebuild(buildSettings: Record<string, string> = {}) {
  const directory = await mkdtemp(path.join(tmpdir(), 'memory-companion-prebuild-'))
  const deleteDirectory = () => rm(directory, { recursive: true, force: true })
  const readText = (filePath: string) => readFileSync(path.resolve(directory, filePath), 'utf8')

  async function runCommand(name: string, args: string[]) {
    const { PATH, HOME } = process.env
    // The developer's own build settings are not inherited.
    const env = { PATH, HOME, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...buildSettings }
    const commandPath = path.join(REPOSITORY_DIRECTORY, 'node_modules/.bin', name)
    return (await promisify(execFile)(commandPath, args, { cwd: directory, env })).stdout
  }

  try {
    await copyApp(directory)
    await runCommand('expo', ['prebuild', '--no-install', '--platform', 'all'])
  } catch (error) {
    await deleteDirectory()
    throw error
  }

  return {
    readText,
    readPlist: (filePath: string): any => plist.parse(readText(filePath)),
    readXml: (filePath: string) => parseStringPromise(readText(filePath), { explicitRoot: false }),
    runCommand,
    deleteDirectory,
  }
}

async function copyApp(directory: string) {
  for (const name of ['app.config.ts', 'package.json', 'assets', 'config', 'src']) {
    await cp(path.join(APP_DIRECTORY, name), path.join(directory, name), { recursive: true })
  }
  await symlink(
    path.join(REPOSITORY_DIRECTORY, 'node_modules'),
    path.join(directory, 'node_modules'),
  )
}

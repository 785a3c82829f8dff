import { execFileSync } from 'node:child_process'
import { createRequire } from 'node:module'
import { EXPO_OFFLINE_ENVIRONMENT } from './expoOfflineEnvironment'

const APP_DIRECTORY_URL = new URL('../../../app/', import.meta.url)

export function exportWebApp(outputDirectory: string): void {
  const cliPath = createRequire(APP_DIRECTORY_URL).resolve('expo/bin/cli')
  const args = [cliPath, 'export', '--platform', 'web', '--output-dir', outputDirectory]
  execFileSync(process.execPath, args, {
    cwd: APP_DIRECTORY_URL,
    stdio: 'inherit',
    env: { ...process.env, ...EXPO_OFFLINE_ENVIRONMENT, NODE_ENV: 'production' },
  })
}

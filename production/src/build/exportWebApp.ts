import { execFileSync } from 'node:child_process'
import { createRequire } from 'node:module'

const APP_DIRECTORY_URL = new URL('../../../app/', import.meta.url)

export function exportWebApp(outputDirectory: string): void {
  const cliPath = createRequire(APP_DIRECTORY_URL).resolve('expo/bin/cli')
  const args = [cliPath, 'export', '--platform', 'web', '--output-dir', outputDirectory]
  execFileSync(process.execPath, args, {
    cwd: APP_DIRECTORY_URL,
    stdio: 'inherit',
    env: {
      ...process.env,
      NODE_ENV: 'production',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
    },
  })
}

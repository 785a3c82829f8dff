import { SetupError } from '@memory-companion/dev/startup/setupError'
import which from 'which'

const DEFAULT_CANDIDATES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  'google-chrome-stable',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
]

/** Returns the path of the executable. A candidate without a directory is searched on PATH. */
export function findChromium(
  configuredPath: string | undefined,
  candidates = DEFAULT_CANDIDATES,
): string {
  for (const candidate of configuredPath ? [configuredPath] : candidates) {
    const executablePath = which.sync(candidate, { nothrow: true })
    if (executablePath) return executablePath
  }
  const location = configuredPath ? `at ${configuredPath}` : 'on PATH or in /Applications'
  throw new SetupError(
    `Chromium was not found ${location}. Install Chromium or Chrome, or set CHROMIUM_PATH to its executable.`,
  )
}

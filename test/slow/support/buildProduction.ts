import { execFile } from 'node:child_process'
import { join } from 'node:path'
import { promisify } from 'node:util'
import { ROOT_DIRECTORY } from '@memory-companion/dev/startup/settings'

export const BUILD_DIRECTORY = join(ROOT_DIRECTORY, 'production/dist')

/** Runs `npm run build`, unless REUSE_BUILD is set. */
export async function buildProduction(): Promise<void> {
  if (process.env.REUSE_BUILD) return
  console.log('Building for production. This takes minutes while the Metro cache is empty.')
  await promisify(execFile)('npm', ['run', 'build'], { cwd: ROOT_DIRECTORY })
}

import { existsSync } from 'node:fs'
import type { Environment } from './parseSettingGroups'

const ENV_FILE_PATH = '.env'

export function loadEnvironment(): Environment {
  if (existsSync(ENV_FILE_PATH)) process.loadEnvFile(ENV_FILE_PATH)
  return process.env
}

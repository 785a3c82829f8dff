import { loadSettings } from '@memory-companion/dev/startup/settings'

const SETTING_DESCRIPTIONS = {
  FAULT_DATABASE_URL: 'a database on a disposable PostgreSQL server',
  FAULT_PG_CTL: 'the pg_ctl command, with -D and -l, of the server at FAULT_DATABASE_URL',
  FAULT_TMPFS_DIR: 'the mount point of an empty tmpfs of 8 to 64 MB',
  TEST_S3_ENDPOINT: 'the URL of a disposable S3-compatible server',
  TEST_S3_BUCKET: 'an existing bucket at TEST_S3_ENDPOINT',
  TEST_S3_ACCESS_KEY_ID: 'an access key of TEST_S3_BUCKET',
  TEST_S3_SECRET_ACCESS_KEY: 'the secret of TEST_S3_ACCESS_KEY_ID',
}

/** These settings have no defaults, because the tests crash or fill what they name. */
export function requireSetting(name: keyof typeof SETTING_DESCRIPTIONS): string {
  // This adds the variables of `.env` to the environment.
  loadSettings()
  const value = process.env[name]
  if (value) return value
  throw new Error(
    `${name} is missing. Set it to ${SETTING_DESCRIPTIONS[name]}, or use .ci/run slow.`,
  )
}

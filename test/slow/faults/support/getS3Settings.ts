import { requireSetting } from './requireSetting'

/** Returns the production settings that select the test bucket. */
export function getS3Settings() {
  return {
    MEDIA_STORE: 's3',
    MEDIA_DIR: '',
    S3_ENDPOINT: requireSetting('TEST_S3_ENDPOINT'),
    S3_BUCKET: requireSetting('TEST_S3_BUCKET'),
    S3_ACCESS_KEY_ID: requireSetting('TEST_S3_ACCESS_KEY_ID'),
    S3_SECRET_ACCESS_KEY: requireSetting('TEST_S3_SECRET_ACCESS_KEY'),
  }
}

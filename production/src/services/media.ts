import { access, constants, mkdir } from 'node:fs/promises'
import { createDiskMediaStore } from '@memory-companion/adapters/media/diskMediaStore'
import type { MediaStore } from '@memory-companion/server/interfaces/mediaStore'
import { z } from 'zod'
import { secureUrlSchema } from '../settings/settingSchemas'

const diskSettingsSchema = z.object({
  MEDIA_STORE: z.literal('disk').optional(),
  MEDIA_DIR: z.string('Expected the path of a directory for photos'),
})

const s3SettingsSchema = z.object({
  MEDIA_STORE: z.literal('s3'),
  S3_ENDPOINT: secureUrlSchema,
  S3_REGION: z.string().default('us-east-1'),
  S3_BUCKET: z.string('Expected the name of an existing private bucket'),
  S3_ACCESS_KEY_ID: z.string('Expected the id of an access key'),
  S3_SECRET_ACCESS_KEY: z.string('Expected the secret of S3_ACCESS_KEY_ID'),
  S3_FORCE_PATH_STYLE: z.stringbool('Expected true or false').default(true),
})

export const mediaSettingsSchema = z.discriminatedUnion(
  'MEDIA_STORE',
  [diskSettingsSchema, s3SettingsSchema],
  'Expected disk or s3',
)

export function createMediaStore(
  settings: z.infer<typeof mediaSettingsSchema>,
): Promise<MediaStore> {
  return settings.MEDIA_STORE === 's3' ? openS3Store(settings) : openDiskStore(settings.MEDIA_DIR)
}

async function openDiskStore(directory: string): Promise<MediaStore> {
  try {
    await mkdir(directory, { recursive: true, mode: 0o700 })
    await access(directory, constants.W_OK)
  } catch (cause) {
    throw new Error('MEDIA_DIR is not a writable directory', { cause })
  }
  return createDiskMediaStore(directory)
}

async function openS3Store(settings: z.infer<typeof s3SettingsSchema>): Promise<MediaStore> {
  const { createS3MediaStore } = await import('@memory-companion/adapters/media/s3MediaStore')
  const store = createS3MediaStore({
    endpoint: settings.S3_ENDPOINT,
    region: settings.S3_REGION,
    bucket: settings.S3_BUCKET,
    accessKeyId: settings.S3_ACCESS_KEY_ID,
    secretAccessKey: settings.S3_SECRET_ACCESS_KEY,
    forcePathStyle: settings.S3_FORCE_PATH_STYLE,
  })
  await store.checkBucket().catch((cause: unknown) => {
    throw new Error('Cannot access S3_BUCKET at S3_ENDPOINT with S3_ACCESS_KEY_ID', { cause })
  })
  return store
}

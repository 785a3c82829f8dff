import { access, constants, mkdir } from 'node:fs/promises'
import type { MediaStore } from '@memory-companion/server/interfaces/mediaStore'
import { createDiskMediaStore } from '@memory-companion/server/media/diskMediaStore'
import { z } from 'zod'

export const mediaSettingsSchema = z.object({
  MEDIA_DIR: z.string('Expected the path of a directory for photos'),
})

export async function createMediaStore({
  MEDIA_DIR,
}: z.infer<typeof mediaSettingsSchema>): Promise<MediaStore> {
  try {
    await mkdir(MEDIA_DIR, { recursive: true, mode: 0o700 })
    await access(MEDIA_DIR, constants.W_OK)
  } catch (cause) {
    throw new Error('MEDIA_DIR is not a writable directory', { cause })
  }
  return createDiskMediaStore(MEDIA_DIR)
}

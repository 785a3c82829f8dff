import { z } from 'zod'
import { idSchema } from './fieldSchemas'
import type { Memory } from './memory'

export const PHOTO_VARIANTS = ['full', 'thumb'] as const
export type PhotoVariant = (typeof PHOTO_VARIANTS)[number]

/** Longest side of each variant, in pixels. */
export const PHOTO_MAX_SIDE: Record<PhotoVariant, number> = { full: 2048, thumb: 400 }
export const PHOTO_JPEG_QUALITY = 0.8
export const MAX_UPLOAD_BYTES = 10 * 1024 * 1024
export const MAX_MEDIA_LINKS_PER_REQUEST = 100

/** Body of `POST /v1/media/upload-links` and `POST /v1/media/download-links`. */
export const mediaLinksRequestSchema = z.object({
  memoryIds: z.array(idSchema).min(1).max(MAX_MEDIA_LINKS_PER_REQUEST),
})

export const mediaLinksResponseSchema = z.object({
  links: z
    .array(z.object({ memoryId: z.uuid(), full: z.url(), thumb: z.url() }))
    .describe('Valid for one hour. Unknown and deleted memories are omitted'),
})

/** Body of `POST /v1/media/confirm`, sent after both variants are uploaded with `PUT`. */
export const mediaConfirmRequestSchema = z.object({
  memoryId: idSchema,
  isThumbnailOnly: z.boolean().optional().describe('Accepts a missing `full` file'),
})
export const mediaConfirmResponseSchema = z.object({ photoKey: z.string(), thumbKey: z.string() })

/** True while the server has only the thumbnail, and serves it as both variants. */
export function hasThumbnailOnly({
  photoKey,
  thumbKey,
}: Pick<Memory, 'photoKey' | 'thumbKey'>): boolean {
  return photoKey !== null && photoKey === thumbKey
}

export function isVariantConfirmed(memory: Memory, variant: PhotoVariant): boolean {
  return memory.photoKey !== null && (variant === 'thumb' || !hasThumbnailOnly(memory))
}

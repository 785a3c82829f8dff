import {
  mediaConfirmRequestSchema,
  mediaConfirmResponseSchema,
  mediaLinksRequestSchema,
  mediaLinksResponseSchema,
} from '@memory-companion/domain/photo'
import type { SignedInApi } from '../http/api'
import { createMediaLinks } from './mediaLinks'
import { confirmUpload, type MediaServices } from './photoFiles'

export function registerMediaRoutes(api: SignedInApi, services: MediaServices): void {
  const linksSchema = { body: mediaLinksRequestSchema, response: { 200: mediaLinksResponseSchema } }

  api.post(
    '/media/upload-links',
    { schema: { ...linksSchema, summary: 'Get signed links for uploading photos' } },
    async ({ userId, body }) => ({
      links: await createMediaLinks(services, 'upload', userId, body.memoryIds),
    }),
  )

  api.post(
    '/media/download-links',
    { schema: { ...linksSchema, summary: 'Get signed links for downloading confirmed photos' } },
    async ({ userId, body }) => ({
      links: await createMediaLinks(services, 'download', userId, body.memoryIds),
    }),
  )

  api.post(
    '/media/confirm',
    {
      schema: {
        summary: 'Confirm that both files of a photo are uploaded',
        body: mediaConfirmRequestSchema,
        response: { 200: mediaConfirmResponseSchema },
      },
    },
    ({ userId, body }) => confirmUpload(services, userId, body),
  )
}

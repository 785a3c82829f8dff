import { z } from 'zod'

export const exportLinkSchema = z.object({
  url: z.url().describe('Valid for one minute, and only while the session lasts'),
  fileName: z.string().regex(/^[\w-]+\.zip$/),
})
export type ExportLink = z.infer<typeof exportLinkSchema>

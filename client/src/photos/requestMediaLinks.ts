import { mediaLinksResponseSchema, type PhotoVariant } from '@memory-companion/domain/photo'
import type { ApiClient } from '../api/apiClient'

export type MediaLinks = Record<PhotoVariant, string>

/** Returns signed links by memory id. The server omits unknown and deleted memories. */
export async function requestMediaLinks(
  api: ApiClient,
  direction: 'upload' | 'download',
  memoryIds: string[],
  signal: AbortSignal,
): Promise<Map<string, MediaLinks>> {
  const { links } = await api.sendRequest({
    method: 'POST',
    path: `/v1/media/${direction}-links`,
    body: { memoryIds },
    responseSchema: mediaLinksResponseSchema,
    signal,
  })
  return new Map(links.map((link) => [link.memoryId, link]))
}

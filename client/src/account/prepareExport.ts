import { exportLinkSchema } from '@memory-companion/domain/exportLink'
import type { ApiClient } from '../api/apiClient'
import type { LibrarySync, PreparedExport } from '../library'

export async function prepareExport(api: ApiClient, sync: LibrarySync): Promise<PreparedExport> {
  await sync.pushPending()
  await sync.uploadPendingPhotos()
  const omittedItemCount = await sync.countUnsyncedItems()
  const link = await api.sendRequest({
    method: 'GET',
    path: '/v1/account/export-link',
    responseSchema: exportLinkSchema,
  })
  return { ...link, omittedItemCount }
}

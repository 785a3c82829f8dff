import type { ExportLink } from '@memory-companion/domain/exportLink'

/** Starts a download. The browser streams it to disk and shows its progress. */
export async function saveExport({ url, fileName }: ExportLink): Promise<void> {
  const anchor = document.createElement('a')
  anchor.href = url
  anchor.download = fileName
  anchor.click()
}

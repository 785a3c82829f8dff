import type { Library } from '@memory-companion/client/library'
import { clearSharedPayloads, getSharedPayloads, type SharePayload } from 'expo-sharing'
import { openIncomingContent } from './openIncomingContent'
import { readSharedContent } from './readSharedContent'
import { recoverPickerResult } from './recoverPickerResult'

/** Stores and opens the pending share, if any, and only then clears it. Calls must not overlap. */
export async function receiveShare(library: Library): Promise<void> {
  const payloads = getSharedPayloads()
  if (payloads.length === 0) return

  // A pending picker result belongs to the latest draft, and must not reach the shared one.
  const [latestDraft] = await library.drafts.listDrafts()
  if (latestDraft) await recoverPickerResult(library, latestDraft.id)

  const content = await readSharedContent(payloads).catch((error: unknown) => {
    // Android throws for a `content:` URI whose permission has expired, and would on every retry.
    clearIfUnchanged(payloads)
    throw error
  })
  await openIncomingContent(library, content)
  clearIfUnchanged(payloads)
}

/** A share that arrived in the meantime stays for the next call. */
function clearIfUnchanged(payloads: SharePayload[]): void {
  if (
    JSON.stringify(getSharedPayloads().map(getValue)) === JSON.stringify(payloads.map(getValue))
  ) {
    clearSharedPayloads()
  }
}

function getValue({ value }: SharePayload): string {
  return value
}

import type { ApiSession } from '@memory-companion/dev/api/apiSession'
import { saveMemory } from './memoryRequests'

const WRITER_COUNT = 4
const MAX_SAVE_COUNT = 1000

/**
 * Saves notes on several connections, and calls `causeFault` at the acknowledgement with number
 * `saveCount`, while the other connections have requests in flight. No request is retried.
 */
export async function saveUntilFault(
  user: ApiSession,
  saveCount: number,
  causeFault: () => Promise<unknown>,
) {
  const acknowledgedIds: string[] = []
  const errorMessages: string[] = []
  let fault: Promise<unknown> | undefined

  async function saveUntilError() {
    try {
      while (acknowledgedIds.length < MAX_SAVE_COUNT) {
        acknowledgedIds.push(await saveMemory(user))
        if (acknowledgedIds.length === saveCount) fault = causeFault()
      }
    } catch (error) {
      errorMessages.push((error as Error).message)
    }
  }

  await Promise.all(Array.from({ length: WRITER_COUNT }, saveUntilError))
  if (!fault) throw new Error(`Every writer failed before the fault: ${errorMessages.join(', ')}`)
  await fault
  return { acknowledgedIds, errorMessages: [...new Set(errorMessages)] }
}

import type { PullResponse } from '@memory-companion/domain/sync'
import type { ChangeListener } from './changeListener'
import type { Cursor } from './cursor'
import { pullChanges, type PullServices } from './pullChanges'

/**
 * A long poll: resolves once the user's version has passed `cursor`, or with an empty page when
 * `signal` aborts. It holds no pool connection while it waits.
 */
export async function waitForChanges(
  services: PullServices,
  listener: ChangeListener,
  { userId, cursor, signal }: { userId: string; cursor: Cursor; signal: AbortSignal },
): Promise<PullResponse> {
  while (true) {
    let resolveWakeup = (): void => {}
    const wakeup = new Promise<void>((resolve) => (resolveWakeup = resolve))
    // Subscribing precedes the read, so that no commit can fall between the two.
    const unsubscribe = await listener.subscribe(userId, resolveWakeup)
    signal.addEventListener('abort', resolveWakeup)
    try {
      const page = await pullChanges(services, userId, cursor)
      const hasChanges = cursor.lastRow !== null || page.version > cursor.version
      if (hasChanges || signal.aborted) return page
      await wakeup
      if (signal.aborted) return page
    } finally {
      signal.removeEventListener('abort', resolveWakeup)
      unsubscribe()
    }
  }
}

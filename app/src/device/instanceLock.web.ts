import type { InstanceLockOptions } from './instanceLock'
import { waitForFileRelease } from './waitForFileRelease'

const LOCK_NAME = 'memory-companion.database'
const TAKEOVER_TIMEOUT_MS = 10_000
/** After a reload, the previous page of this tab may not have released the lock yet. */
const UNLOAD_TIMEOUT_MS = 1000

const takeoverChannel = new BroadcastChannel(LOCK_NAME)

/** Set only while this tab holds the lock. */
let lossListener: InstanceLockOptions['onLost'] | null = null
/** Once it is true, any lock on the database's files is this page's own. */
let hasFileAccess = false

/** Resolves to whether this tab may open the database, which only one tab can have open. */
export async function acquireInstanceLock(options: InstanceLockOptions): Promise<boolean> {
  let isOwner = lossListener !== null || (await requestLock({ ifAvailable: true }))
  if (!isOwner) isOwner = await (options.shouldTakeOver ? takeOverLock() : waitForUnload())
  if (!isOwner) return false

  lossListener = options.onLost
  takeoverChannel.onmessage = releaseLock
  if (!hasFileAccess) await waitForFileRelease()
  hasFileAccess = true
  return true
}

function waitForUnload(): Promise<boolean> {
  return requestLock({ signal: AbortSignal.timeout(UNLOAD_TIMEOUT_MS) })
}

async function takeOverLock(): Promise<boolean> {
  const queuedRequest = requestLock({ signal: AbortSignal.timeout(TAKEOVER_TIMEOUT_MS) })
  takeoverChannel.postMessage('takeover')
  // A mobile browser suspends background tabs, so the owner may never receive the message.
  return (await queuedRequest) || (await requestLock({ steal: true }))
}

/** Resolves to whether the lock was granted. A granted lock is held until the page unloads. */
function requestLock(options: LockOptions): Promise<boolean> {
  return new Promise((resolve) => {
    let isGranted = false
    navigator.locks
      .request(LOCK_NAME, options, async (lock) => {
        isGranted = lock !== null
        resolve(isGranted)
        if (isGranted) await new Promise<never>(() => undefined)
      })
      // The request rejects if it times out in the queue, or if another tab steals the lock.
      .catch(() => (isGranted ? releaseLock() : resolve(false)))
  })
}

async function releaseLock(): Promise<void> {
  const onLost = lossListener
  if (!onLost) return
  lossListener = null
  try {
    await onLost()
  } finally {
    // expo-sqlite's worker keeps its exclusive file handles after the database is closed.
    // Unloading the page is the only way to end that worker, and it also releases the lock.
    // A reload is not safe, because a tab that is on a sign-in link would take the lock back.
    window.location.replace('/')
  }
}

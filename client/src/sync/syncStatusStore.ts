import { isServerUnreachable } from '../api/apiErrors'
import type { SyncStatus } from '../library'

interface StatusInputs {
  hasNetwork: boolean
  isServerReachable: boolean
  activeRequestCount: number
  hasPulled: boolean
  firstPullProgress: SyncStatus['firstPullProgress']
}

export interface SyncStatusStore {
  getStatus(): SyncStatus
  hasNetwork(): boolean
  updateInputs(changes: Partial<StatusInputs>): void
  /** Updates `isOnline` from the outcome of `request`, unless `signal` aborted it. */
  trackReachability<Result>(request: Promise<Result>, signal: AbortSignal): Promise<Result>
  /** Sets `isSyncing` until `operation` ends. */
  trackActivity<Result>(operation: Promise<Result>): Promise<Result>
}

export function createSyncStatusStore(
  initialInputs: Pick<StatusInputs, 'hasNetwork' | 'hasPulled'>,
  onChange: (status: SyncStatus, previousStatus: SyncStatus) => void,
): SyncStatusStore {
  let inputs: StatusInputs = {
    ...initialInputs,
    isServerReachable: true,
    activeRequestCount: 0,
    firstPullProgress: null,
  }
  let status = computeStatus(inputs)

  function updateInputs(changes: Partial<StatusInputs>): void {
    inputs = { ...inputs, ...changes }
    const previousStatus = status
    const nextStatus = computeStatus(inputs)
    if (JSON.stringify(nextStatus) === JSON.stringify(previousStatus)) return
    status = nextStatus
    onChange(status, previousStatus)
  }

  return {
    getStatus: () => status,
    hasNetwork: () => inputs.hasNetwork,
    updateInputs,
    async trackReachability(request, signal) {
      try {
        const result = await request
        updateInputs({ isServerReachable: true })
        return result
      } catch (error) {
        if (!signal.aborted) updateInputs({ isServerReachable: !isServerUnreachable(error) })
        throw error
      }
    },
    async trackActivity(operation) {
      updateInputs({ activeRequestCount: inputs.activeRequestCount + 1 })
      try {
        return await operation
      } finally {
        updateInputs({ activeRequestCount: inputs.activeRequestCount - 1 })
      }
    },
  }
}

function computeStatus(inputs: StatusInputs): SyncStatus {
  return {
    isOnline: inputs.hasNetwork && inputs.isServerReachable,
    isSyncing: inputs.activeRequestCount > 0,
    hasPulled: inputs.hasPulled,
    firstPullProgress: inputs.hasPulled ? null : inputs.firstPullProgress,
  }
}

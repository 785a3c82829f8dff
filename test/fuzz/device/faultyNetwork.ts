import { incrementCounter, type Counters } from '../counters'
import type { FuzzRequest, FuzzResponse, Transport } from '../startFuzzServer'

export const NETWORK_FAULTS = [
  'lostRequest',
  'lostResponse',
  'duplicatedRequest',
  'delayedRequest',
] as const
export type NetworkFault = (typeof NETWORK_FAULTS)[number]

// Downloads are excluded because they run in parallel, and closing a library waits for them.
const INTERLEAVING_PATH_PATTERN = /\/(push|pull|confirm|upload-links)\b/

export function createFaultyNetwork(transport: Transport, counters: Counters) {
  const delayedRequests: FuzzRequest[] = []

  const network = {
    isOnline: true,
    /** One entry for each of the next requests. */
    faults: [] as (NetworkFault | null)[],
    /** Runs after the server has handled a request, and before the device has the response. */
    onResponseInFlight: null as (() => Promise<void>) | null,

    async sendRequest(request: FuzzRequest): Promise<FuzzResponse> {
      if (!network.isOnline) throw new TypeError('The device is offline')
      const fault = network.faults.shift()
      if (fault) incrementCounter(counters, `fault ${fault}`)
      if (fault === 'delayedRequest') delayedRequests.push(request)
      if (fault === 'delayedRequest' || fault === 'lostRequest') throw new TypeError(fault)
      if (fault === 'duplicatedRequest') await transport(request)

      const response = await transport(request)
      if (INTERLEAVING_PATH_PATTERN.test(request.url)) await network.onResponseInFlight?.()
      if (fault === 'lostResponse') throw new TypeError(fault)
      return response
    },

    /** The server receives the requests that the device has already given up on. */
    async deliverDelayedRequests() {
      for (const request of delayedRequests.splice(0)) await transport(request)
    },
  }
  return network
}

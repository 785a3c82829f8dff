import type { NetworkState } from 'expo-network'

const listeners = new Set<(state: NetworkState) => void>()
let currentState: NetworkState = { isConnected: true }

export async function getNetworkStateAsync() {
  return currentState
}

export function addNetworkStateListener(listener: (state: NetworkState) => void) {
  listeners.add(listener)
  return { remove: () => listeners.delete(listener) }
}

export function setNetworkState(state: NetworkState) {
  currentState = state
  for (const listener of listeners) listener(state)
}

export function resetNetwork() {
  listeners.clear()
  currentState = { isConnected: true }
}

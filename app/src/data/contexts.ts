import type { Client } from '@memory-companion/client/client'
import type { Library } from '@memory-companion/client/library'
import { createContext, useContext, useSyncExternalStore, type Context } from 'react'
import type { Device } from '../device/createDevice'

export const DeviceContext = createContext<Device | null>(null)
export const ClientContext = createContext<Client | null>(null)
export const LibraryContext = createContext<Library | null>(null)

export function useDevice(): Device {
  return useRequiredContext(DeviceContext, 'DeviceContext')
}

export function useClient(): Client {
  return useRequiredContext(ClientContext, 'ClientContext')
}

export function useClientState(): ReturnType<Client['getState']> {
  const client = useClient()
  return useSyncExternalStore(client.subscribe, client.getState)
}

/** The signed-in account's library. Available below the `(app)` route group. */
export function useLibrary(): Library {
  return useRequiredContext(LibraryContext, 'LibraryContext')
}

function useRequiredContext<Value>(context: Context<Value | null>, contextName: string): Value {
  const value = useContext(context)
  if (value === null) throw new Error(`No ${contextName} provider above this component`)
  return value
}

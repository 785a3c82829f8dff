import { createContext } from 'react'

/** Opens the list of keyboard shortcuts. It is null on a phone, which has none. */
export const OpenShortcutsContext = createContext<(() => void) | null>(null)

import { QueryClientProvider } from '@tanstack/react-query'
import { useState, type PropsWithChildren, type ReactElement } from 'react'
import { useDevice } from './contexts'
import { createQueryClient } from './createQueryClient'

/** Provides a query cache that lives as long as this component. */
export function QueryProvider({ children }: PropsWithChildren): ReactElement {
  const { platform } = useDevice()
  const [queryClient] = useState(() => createQueryClient(platform.reportError))
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
}

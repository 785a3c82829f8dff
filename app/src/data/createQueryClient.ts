import type { ChangeTopic } from '@memory-companion/client/changeTopic'
import { AppError } from '@memory-companion/domain/appError'
import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query'
import { ZodError } from 'zod'
import { getErrorMessage } from '../locales/getErrorMessage'
import { showToast } from '../ui/toast'

declare module '@tanstack/react-query' {
  interface Register {
    /** The query reloads whenever the library reports a change to one of `topics`. */
    queryMeta: { topics?: ChangeTopic[] }
    /** A failed mutation shows a toast unless `showsErrorInline` is set. */
    mutationMeta: { showsErrorInline?: boolean }
  }
}

export function createQueryClient(reportError: (error: unknown) => void): QueryClient {
  function reportUnexpectedError(error: unknown): void {
    if (!(error instanceof AppError || error instanceof ZodError)) reportError(error)
  }

  return new QueryClient({
    // Queries and mutations use the local library, so the network state must never pause them.
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, gcTime: 30_000, retry: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
    queryCache: new QueryCache({ onError: reportUnexpectedError }),
    mutationCache: new MutationCache({
      onError(error, _variables, _result, mutation) {
        reportUnexpectedError(error)
        if (!mutation.meta?.showsErrorInline) showToast(getErrorMessage(error))
      },
    }),
  })
}

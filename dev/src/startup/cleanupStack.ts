export interface CleanupStack {
  addCleanup(cleanup: () => unknown): void
  /** Runs each cleanup once, newest first. Continues after a failure and throws at the end. */
  runCleanups(): Promise<void>
}

/** The subset of `AsyncDisposableStack` that is needed here. Node 20 does not have that class. */
export function createCleanupStack(): CleanupStack {
  const cleanups: (() => unknown)[] = []
  return {
    addCleanup: (cleanup) => void cleanups.push(cleanup),
    async runCleanups() {
      const errors: unknown[] = []
      for (const cleanup of cleanups.splice(0).reverse()) {
        try {
          await cleanup()
        } catch (error) {
          errors.push(error)
        }
      }
      if (errors.length === 1) throw errors[0]
      if (errors.length > 1) throw new AggregateError(errors, `${errors.length} cleanups failed`)
    },
  }
}

export interface Emitter<Payload> {
  emit(payload: Payload): void
  /** Returns a function that removes the listener. */
  subscribe(listener: (payload: Payload) => void): () => void
}

/** A listener's exception goes to `onError`, so that it cannot fail a write that has committed. */
export function createEmitter<Payload = void>(onError: (error: unknown) => void): Emitter<Payload> {
  const listeners = new Set<(payload: Payload) => void>()
  return {
    emit(payload) {
      for (const listener of [...listeners]) {
        try {
          listener(payload)
        } catch (error) {
          onError(error)
        }
      }
    },
    subscribe(listener) {
      listeners.add(listener)
      return () => void listeners.delete(listener)
    },
  }
}

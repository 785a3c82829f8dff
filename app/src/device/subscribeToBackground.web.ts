/** A hidden tab keeps running, because it has no push and shows its own alerts. */
export function subscribeToBackground(_listener: () => void): () => void {
  return () => undefined
}

export interface InstanceLockOptions {
  /** Takes the lock from the instance that holds it, instead of resolving to false. */
  shouldTakeOver: boolean
  /** Called when another instance takes over. Resolves once the database is closed. */
  onLost: () => Promise<void>
}

/** Resolves to whether this instance may open the database. A phone runs only one instance. */
export function acquireInstanceLock(_options: InstanceLockOptions): Promise<boolean> {
  return Promise.resolve(true)
}

/** A fault in the developer's environment. `message` is one line with the setting and the remedy. */
export class SetupError extends Error {
  override name = 'SetupError'
}

/** Prints a `SetupError` without a stack trace and exits. Rethrows any other error. */
export function exitOnSetupError(error: unknown): never {
  if (!(error instanceof SetupError)) throw error
  console.error(error.message)
  process.exit(1)
}

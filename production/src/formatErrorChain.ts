/** Prints error messages, so it is only for code that handles no user content, such as start-up. */
export function formatErrorChain(error: unknown): string {
  if (!(error instanceof Error)) return String(error)
  if (error instanceof AggregateError) return error.errors.map(formatErrorChain).join(', ')
  return error.cause ? `${error.message}: ${formatErrorChain(error.cause)}` : error.message
}

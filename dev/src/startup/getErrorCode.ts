/** Returns the SQLSTATE of a PostgreSQL error or the code of a system error. */
export function getErrorCode(error: unknown): string | undefined {
  return error instanceof Error && 'code' in error ? String(error.code) : undefined
}
